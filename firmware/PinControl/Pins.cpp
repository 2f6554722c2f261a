#include "Pins.h"

#include "Board.h"
#include "Inputs.h"
#include "Pulses.h"

namespace pins {
namespace {
PinState states[DIGITAL_COUNT];

PinState &at(uint8_t pin) { return states[pin - FIRST_DIGITAL]; }

uint8_t optionsAllowedIn(Mode mode) {
  switch (mode) {
    case Mode::Input: return OPTION_PULL_UP | OPTION_MUTED;
    case Mode::Output: return OPTION_FAIL_SAFE | OPTION_OFF_IS_HIGH;
    case Mode::Pwm:
    case Mode::Servo: return OPTION_FAIL_SAFE;
    default: return 0;
  }
}

uint8_t largestValueIn(Mode mode) { return mode == Mode::Output ? 1 : mode == Mode::Servo ? 180 : 255; }

void release(uint8_t pin) {
  const PinState &state = at(pin);
  if (state.mode == Mode::Servo) return pulses::releaseServo(pin);
  if (state.mode == Mode::Pwm) pulses::writePwm(pin, state.value, 0);
  // Direction first: lowering a high output before letting go would click an active-low relay.
  pinMode(pin, INPUT);
}
}

const PinState &stateOf(uint8_t pin) { return at(pin); }

Refusal setMode(uint8_t pin, Mode mode) {
  const bool needsTimer = mode == Mode::Pwm || mode == Mode::Servo;
  if (mode == Mode::Analog || (needsTimer && !digitalPinHasPWM(pin))) return Refusal::ModeNotOnPin;
  if (at(pin).mode == mode) return Refusal::None;
  release(pin);
  at(pin) = {mode, 0, false, 0};
  inputs::watch(pin, mode == Mode::Input);
  return Refusal::None;
}

Refusal setOptions(uint8_t pin, uint8_t options) {
  PinState &state = at(pin);
  if (options & ~optionsAllowedIn(state.mode)) return Refusal::OptionNotInMode;
  state.options = options;
  if (state.mode == Mode::Input) {
    pinMode(pin, options & OPTION_PULL_UP ? INPUT_PULLUP : INPUT);
    inputs::watch(pin, !(options & OPTION_MUTED));
  }
  return Refusal::None;
}

Refusal write(uint8_t pin, uint8_t value) {
  PinState &state = at(pin);
  if (!state.isOutput()) return Refusal::NotAnOutput;
  if (value > largestValueIn(state.mode)) return Refusal::OutOfRange;
  if (state.mode == Mode::Output) digitalWrite(pin, value);
  // Level before direction, so that the pin never shows the other level on its way.
  pinMode(pin, OUTPUT);
  if (state.mode == Mode::Pwm) pulses::writePwm(pin, state.value, value);
  if (state.mode == Mode::Servo) pulses::writeServo(pin, value);
  state.isDriven = true;
  state.value = value;
  return Refusal::None;
}

void tripFailSafes() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    PinState &state = at(pin);
    if (!state.isDriven || !(state.options & OPTION_FAIL_SAFE)) continue;
    if (state.mode == Mode::Servo) {
      // No angle is off: 0 is full speed to a continuous servo. Without pulses it stops.
      release(pin);
      state = {Mode::Servo, state.options, false, 0};
    } else {
      write(pin, state.options & OPTION_OFF_IS_HIGH ? HIGH : LOW);
    }
  }
}
}
