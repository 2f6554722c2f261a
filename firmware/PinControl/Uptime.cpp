#include "Uptime.h"

namespace uptime {
namespace {
constexpr uint8_t TICKS_PER_SECOND = 8;
constexpr uint8_t TICK_MS = 1000 / TICKS_PER_SECOND;

uint32_t count;
uint32_t tickedAt;
}

void advance() {
  const uint32_t passedMs = millis() - tickedAt;
  if (passedMs < TICK_MS) return;
  count += passedMs / TICK_MS;
  tickedAt += passedMs - passedMs % TICK_MS;
}

uint32_t ticks() { return count; }

uint32_t secondsSince(uint32_t then) { return (count - then) / TICKS_PER_SECOND; }
}
