#include "Jumper.h"

#include "Board.h"

#include <util/atomic.h>
#include <util/delay.h>

namespace jumper {
namespace {
constexpr uint8_t RECEIVE_PIN = 0;
constexpr uint8_t SEND_PIN = 1;
constexpr uint8_t ROUNDS = 32;

// Pin 0 must follow both edges within a microsecond or so, which no module's echo can. An empty
// hold is under half a bit at 115200 baud, so a module's UART discards it.
bool followsPulse(uint8_t holdUs) {
  volatile uint8_t *out = portOutputRegister(digitalPinToPort(SEND_PIN));
  const volatile uint8_t *in = portInputRegister(digitalPinToPort(RECEIVE_PIN));
  const uint8_t outMask = digitalPinToBitMask(SEND_PIN);
  const uint8_t inMask = digitalPinToBitMask(RECEIVE_PIN);
  uint8_t whileHigh, whileLow;
  ATOMIC_BLOCK(ATOMIC_RESTORESTATE) {
    whileHigh = *in;
    *out &= ~outMask;
    _delay_us(1);
    whileLow = *in;
    for (; holdUs; holdUs--) {
      _delay_us(1);
      whileLow |= *in;
    }
    *out |= outMask;
    _delay_us(1);
    whileHigh &= *in;
  }
  return whileHigh & ~whileLow & inMask;
}
}

bool isFitted() {
  pinMode(RECEIVE_PIN, INPUT_PULLUP);
  digitalWrite(SEND_PIN, HIGH);
  pinMode(SEND_PIN, OUTPUT);
  delayMicroseconds(20);
  // Ever longer holds: no steady noise keeps step, and crosstalk fades against the pull-up.
  uint8_t passed = 0;
  while (passed < ROUNDS && followsPulse(passed * 3)) passed++;
  pinMode(SEND_PIN, INPUT);
  pinMode(RECEIVE_PIN, INPUT);
  return passed == ROUNDS;
}
}
