// Tells when a library has called delay() in the middle of an SPI transfer of its own.
#pragma once
#include "Board.h"

namespace sharedBus {
namespace {
// A pin that stays low for longer selects no chip: it may work a relay.
constexpr uint16_t LONGEST_TRANSFER_MS = 500;

// The outputs that own set-up code has left high. Any of them may select a chip.
uint8_t selects[NUM_DIGITAL_PINS];
uint8_t selectCount;
// The place among them of one that is low, or their count.
uint8_t holder;
uint16_t heldSince;
}

void begin() {
  for (uint8_t pin = 0; pin < A0 + ANALOG_COUNT && pin < NUM_DIGITAL_PINS; pin++) {
    if (pin != MOSI && pin != SCK && isOutput(pin) && isSetHigh(pin)) selects[selectCount++] = pin;
  }
  holder = selectCount;
}

bool isFree() {
  const uint16_t now = millis();
  if (holder < selectCount && !isSetHigh(selects[holder])) {
    if (uint16_t(now - heldSince) <= LONGEST_TRANSFER_MS) return false;
    selects[holder] = selects[--selectCount];
  }
  heldSince = now;
  for (holder = 0; holder < selectCount; holder++) {
    if (!isSetHigh(selects[holder])) return false;
  }
  return true;
}
}
