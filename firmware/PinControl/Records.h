// What the board keeps about a pin's past. A pin has one mode at a time, so the two share RAM.
#pragma once
#include "Board.h"

struct Tally {
  uint32_t edges;
  // In the ticks of Uptime.h.
  uint32_t changedAt;
  uint16_t edgesSinceChatter;
};

// Of a pulse that began before the phone was introduced.
constexpr uint8_t NO_SERIAL = 0;

struct TimedPulse {
  // By micros(), or for a long one by millis().
  uint32_t endsAt;
  bool isLong;
  uint8_t serial;
};

union Record {
  Tally tally;
  TimedPulse pulse;
};

namespace records {
Record &of(uint8_t pin);
}
