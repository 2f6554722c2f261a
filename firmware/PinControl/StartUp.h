// What each pin does as the board starts: keeps that record up to date, and applies it.
#pragma once
#include "Board.h"

namespace startUp {
// Sets the pins up as recorded, or with `clears` forgets the record.
void begin(bool clears);
// Never waits.
void service();
// Whether changes enter the record. If not, a pin whose mode or options change leaves it.
void follow(bool follows);
// A pin was given a mode or options, which may be those that it had.
void noteSetUp(uint8_t pin, bool hasChanged);
void noteWrite(uint8_t pin);
}
