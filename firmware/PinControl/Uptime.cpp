#include "Uptime.h"

namespace uptime {
namespace {
constexpr uint8_t TICKS_PER_SECOND = 8;
constexpr uint8_t TICK_MS = 1000 / TICKS_PER_SECOND;

uint32_t count;
uint8_t tickedAt;
}

void advance() {
  if (uint8_t(uint8_t(millis()) - tickedAt) < TICK_MS) return;
  tickedAt += TICK_MS;
  count++;
}

uint32_t ticks() { return count; }

uint32_t secondsSince(uint32_t then) { return (count - then) / TICKS_PER_SECOND; }
}
