// Keeps the record of set-ups and last values in step with the pins.
#pragma once
#include "Board.h"
#include "SetUp.h"

namespace recorder {
// Gives a pin its whole set-up, and records it.
Refusal assign(uint8_t pin, SetUp setUp);
// Releases every pin, and forgets its set-up.
void clear();
// Whether the app has asked for the identity. Release 1.1.0 shows so that it sends every off level.
void follow(bool follows);
// A pin was given a mode or options, which may be those that it had.
void noteSetUp(uint8_t pin, bool hasChanged);
void noteWrite(uint8_t pin, uint16_t writer, bool hasChanged);
// Deals with one byte, and only while the EEPROM is ready.
void advance();
}
