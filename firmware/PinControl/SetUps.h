// The recorded set-up of each pin. They are read from RAM, and saved in the background.
#pragma once
#include "Board.h"
#include "SetUp.h"

namespace setUps {
// False if the EEPROM holds none of this version.
bool load();
bool isEmpty();
SetUp of(uint8_t pin);
void put(uint8_t pin, SetUp setUp);
void clear();
bool isSaving();
// Deals with one byte, and only while the EEPROM is ready.
void advance();
}
