// What a phone is told of each pin, and the digests by which it knows that nothing has changed.
#pragma once
#include "Board.h"
#include "SetUp.h"

namespace rows {
struct Row {
  SetUp setUp;
  // NO_VALUE unless the pin is recorded and driven.
  int16_t value;
  // A recorded output that nobody has written since the start. Only then are the two below told.
  bool isUnwritten;
  int16_t last;
  bool isByThisPhone;
};

struct Digests {
  uint32_t ofPins;
  uint32_t ofLastValues;
};

Row of(uint8_t pin);
Digests digest();
}
