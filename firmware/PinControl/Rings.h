// Each pin's ring of last values in the EEPROM. Call these only while the EEPROM is ready.
#pragma once
#include "Board.h"

namespace rings {
constexpr uint8_t FULL_CREDIT = UINT8_MAX;

struct Entry {
  uint8_t distance;
  uint16_t writer;
  uint8_t credit;
};

// A blank or damaged entry is off, by no phone.
Entry newestOf(uint8_t pin);
// One entry is written at a time.
void append(uint8_t pin, Entry entry);
// Deals with one byte. False if there was nothing to do.
bool advance();
}
