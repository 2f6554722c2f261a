#include "Pins.h"

#include "Board.h"
#include "Inputs.h"
#include "Pulses.h"
#include "Radio.h"
#include "Recorder.h"
#include "Records.h"
#include "Urgent.h"

namespace pins {
namespace {
PinState states[DIGITAL_COUNT];
bool isAnyPulsing;
uint8_t followedPin = FIRST_DIGITAL;

PinState &at(uint8_t pin) { return states[pin - FIRST_DIGITAL]; }

uint8_t optionsAllowedIn(Mode mode) {
  switch (mode) {
    case Mode::Input: return OPTION_PULL_UP | OPTION_MUTED;
    case Mode::Output: return OPTION_FAIL_SAFE | OPTION_OFF_IS_HIGH | OPTION_LAST_VALUE;
    case Mode::Pwm: return OPTION_FAIL_SAFE | OPTION_LAST_VALUE;
    case Mode::Servo: return OPTION_FAIL_SAFE;
    default: return 0;
  }
}

uint8_t largestValueIn(Mode mode) { return mode == Mode::Output ? 1 : mode == Mode::Servo ? LARGEST_ANGLE : 255; }

void release(uint8_t pin) {
  const PinState &state = at(pin);
  if (state.mode == Mode::Servo) return pulses::releaseServo(pin);
  if (state.mode == Mode::Pwm) pulses::writePwm(pin, state.value, 0);
  // Direction first: lowering a high output before letting go would click an active-low relay.
  pinMode(pin, INPUT);
}

void drive(uint8_t pin, uint8_t value) {
  PinState &state = at(pin);
  const bool startsFull = state.mode == Mode::Pwm && !state.isDriven && value == UINT8_MAX;
  if (state.mode == Mode::Output || startsFull) digitalWrite(pin, value);
  // Level before direction, so that the pin never shows the other level on its way.
  pinMode(pin, OUTPUT);
  if (state.mode == Mode::Pwm) pulses::writePwm(pin, state.value, value);
  if (state.mode == Mode::Servo) pulses::writeServo(pin, value);
  state.isDriven = true;
  state.isPulsing = false;
  state.value = value;
}

void stop(uint8_t pin) {
  PinState &state = at(pin);
  if (state.mode != Mode::Servo) return drive(pin, offLevelOf(pin));
  // No angle is off: 0 is full speed to a continuous servo. Without pulses it stops.
  release(pin);
  state.isDriven = false;
  state.value = 0;
}

void enterMode(uint8_t pin, Mode mode, uint8_t options) {
  release(pin);
  at(pin) = {mode, options, false, false, false, 0};
  if (options & OPTION_PULL_UP) {
    // The end of a servo's last pulse would take the pull-up away again.
    while (pulses::isFinishing()) urgent::mindPins();
    pinMode(pin, INPUT_PULLUP);
  }
  inputs::watch(pin, mode == Mode::Input);
}

bool isOverwritten(uint8_t pin) {
  const PinState &state = at(pin);
  return state.mode == Mode::Output && state.isDriven && isSetHigh(pin) != state.value;
}

bool isForeign(uint8_t pin) {
  if (bit_is_set(SPCR, SPE) && (pin == SCK || pin == MOSI || pin == MISO || pin == SS)) return true;
  if (isOutput(pin)) return !at(pin).isDriven || isOverwritten(pin);
  return isSetHigh(pin) && !(at(pin).options & OPTION_PULL_UP);
}

int32_t timeLeft(const TimedPulse &pulse) { return pulse.endsAt - (pulse.isLong ? millis() : micros()); }
}

const PinState &stateOf(uint8_t pin) { return at(pin); }

bool offers(uint8_t pin, Mode mode) {
  const bool needsTimer = mode == Mode::Pwm || mode == Mode::Servo;
  return needsTimer ? digitalPinHasPWM(pin) : mode != Mode::Analog;
}

uint8_t offLevelOf(uint8_t pin) { return at(pin).options & OPTION_OFF_IS_HIGH ? HIGH : LOW; }

void noteTaken() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (!isForeign(pin) || radio::owns(pin)) continue;
    at(pin) = {Mode::Taken, 0, false, false, false, 0};
    inputs::watch(pin, false);
  }
}

bool isTaken(uint8_t pin) { return at(pin).mode == Mode::Taken; }

void followNextPort() {
  const uint8_t pin = followedPin = followedPin == LAST_DIGITAL ? FIRST_DIGITAL : followedPin + 1;
  if (isOverwritten(pin)) writeAsOwnCode(pin, isSetHigh(pin));
}

void configure(uint8_t pin, Mode mode, uint8_t options) {
  if (isTaken(pin)) return;
  PinState &state = at(pin);
  if (state.mode != mode) return enterMode(pin, mode, options);
  const uint8_t changed = state.options ^ options;
  state.options = options;
  if (changed & OPTION_OFF_IS_HIGH) {
    if (state.isPulsing) stop(pin);
    state.hasPulse = false;
  }
  if (changed & OPTION_PULL_UP) {
    pinMode(pin, options & OPTION_PULL_UP ? INPUT_PULLUP : INPUT);
    inputs::restartCount(pin);
  }
  if (changed & OPTION_MUTED) inputs::mute(pin, options & OPTION_MUTED);
}

void preset(uint8_t pin, uint8_t value) {
  drive(pin, value);
  at(pin).hasPulse = false;
}

Refusal setMode(uint8_t pin, Mode mode) {
  if (!offers(pin, mode)) return Refusal::ModeNotOnPin;
  const bool isChange = at(pin).mode != mode;
  if (isChange) configure(pin, mode, 0);
  recorder::noteSetUp(pin, isChange);
  return Refusal::None;
}

Refusal setOptions(uint8_t pin, uint8_t options) {
  const PinState &state = at(pin);
  if (options & ~optionsAllowedIn(state.mode)) return Refusal::OptionNotInMode;
  const bool isChange = (state.options ^ options) & ~OPTION_MUTED;
  configure(pin, state.mode, options);
  recorder::noteSetUp(pin, isChange);
  return Refusal::None;
}

Refusal write(uint8_t pin, uint8_t value, uint16_t writer) {
  const PinState &state = at(pin);
  if (!state.isOutput()) return Refusal::NotAnOutput;
  if (value > largestValueIn(state.mode)) return Refusal::OutOfRange;
  const bool isChange = !state.isDriven || state.value != value;
  preset(pin, value);
  recorder::noteWrite(pin, writer, isChange);
  return Refusal::None;
}

Refusal startPulse(uint8_t pin, uint32_t ms, uint8_t serial, uint16_t writer) {
  PinState &state = at(pin);
  if (state.mode != Mode::Output) return Refusal::NotPlainOutput;
  TimedPulse &pulse = records::of(pin).pulse;
  if (state.isPulsing || (state.hasPulse && pulse.serial == serial)) return Refusal::None;
  drive(pin, !offLevelOf(pin));
  const bool isLong = ms > LONGEST_PULSE_MS;
  pulse = {isLong ? millis() + ms : micros() + ms * 1000, isLong, serial};
  state.hasPulse = state.isPulsing = isAnyPulsing = true;
  recorder::noteWrite(pin, writer, true);
  return Refusal::None;
}

void endDuePulses() {
  if (!isAnyPulsing) return;
  isAnyPulsing = false;
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (!at(pin).isPulsing) continue;
    if (timeLeft(records::of(pin).pulse) > 0) isAnyPulsing = true;
    else stop(pin);
  }
}

void writeAsOwnCode(uint8_t pin, uint8_t value) {
  if (at(pin).hasPulse && value == offLevelOf(pin)) stop(pin);
  else write(pin, value, NO_PHONE);
}

uint32_t pulseMsLeft(uint8_t pin) {
  if (!at(pin).isPulsing) return 0;
  const TimedPulse &pulse = records::of(pin).pulse;
  const int32_t left = timeLeft(pulse);
  return left <= 0 ? 1 : pulse.isLong ? left : (left + 999) / 1000;
}

void turnOff(uint8_t pin, uint16_t writer) {
  const PinState &state = at(pin);
  if (state.mode != Mode::Servo) {
    write(pin, offLevelOf(pin), writer);
  } else if (state.options & OPTION_FAIL_SAFE) {
    const bool isChange = state.isDriven;
    stop(pin);
    recorder::noteWrite(pin, writer, isChange);
  }
}

void turnAllOff(uint16_t writer) {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) turnOff(pin, writer);
}

// A pulse that is cut short keeps its serial, so that a retry cannot start it again.
void tripFailSafes() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (at(pin).isDriven && at(pin).options & OPTION_FAIL_SAFE) stop(pin);
  }
}

void forgetPhone() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    PinState &state = at(pin);
    if (state.options & OPTION_MUTED) inputs::mute(pin, false);
    state.options &= ~OPTION_MUTED;
    state.hasPulse = state.isPulsing;
    if (state.isPulsing) records::of(pin).pulse.serial = NO_SERIAL;
  }
}
}
