#include "SetUp.h"

namespace {
constexpr uint8_t LENGTH_SHIFT = 7;
constexpr uint32_t LONGEST_PULSE_SECONDS = 86400;
}

SetUp SetUp::partial(Mode mode, uint8_t options) {
  if (mode != Mode::Input && mode != Mode::Output && mode != Mode::Pwm) return {};
  uint8_t low = PARTIAL | uint8_t(mode == Mode::Input ? Kind::Input : mode == Mode::Pwm ? Kind::Pwm : Kind::Switch);
  if (options & OPTION_PULL_UP) low |= PULL_UP;
  if (options & OPTION_FAIL_SAFE) low |= FAIL_SAFE;
  if (options & OPTION_OFF_IS_HIGH) low |= ACTIVE_LOW;
  if (options & OPTION_LAST_VALUE) low |= STARTS_AT_LAST;
  return {low, 0};
}

uint32_t SetUp::pulseLength() const { return code() >> LENGTH_SHIFT; }

bool SetUp::sharesOffWith(SetUp other) const {
  return (kind() == other.kind() || (isPulse() && other.isPulse())) && !((low ^ other.low) & ACTIVE_LOW);
}

bool SetUp::makesSense() const {
  if (low & STAYS_OFF && low & STARTS_AT_LAST) return false;
  const uint32_t length = pulseLength();
  switch (kind()) {
    case Kind::None: return code() == 0;
    case Kind::PulseInMs: return length >= SHORTEST_PULSE_MS && length <= LONGEST_PULSE_MS;
    case Kind::PulseInSeconds: return length >= 1 && length <= LONGEST_PULSE_SECONDS;
    case Kind::Hold: return !high && low & FAIL_SAFE;
    case Kind::Pwm:
    case Kind::Servo: return !high && !(low & ACTIVE_LOW);
    default: return !high;
  }
}

Mode SetUp::mode() const {
  // A switch would become a table in RAM.
  static const Mode MODE_OF_KIND[] PROGMEM = {Mode::None,   Mode::Input, Mode::Output, Mode::Output,
                                              Mode::Output, Mode::Pwm,   Mode::Servo,  Mode::Output};
  return Mode(pgm_read_byte(MODE_OF_KIND + (low & KIND)));
}

uint8_t SetUp::options() const {
  if (kind() == Kind::Input) return low & PULL_UP ? OPTION_PULL_UP : 0;
  return (low & FAIL_SAFE ? OPTION_FAIL_SAFE : 0) | (low & ACTIVE_LOW ? OPTION_OFF_IS_HIGH : 0) |
         (startsAtLast() && kind() != Kind::Servo ? OPTION_LAST_VALUE : 0);
}

uint8_t SetUp::largestDistance() const {
  if (low & FAIL_SAFE) return 0;
  if (kind() == Kind::Servo) return LARGEST_ANGLE + 1;
  return kind() == Kind::Pwm ? UINT8_MAX : kind() == Kind::Switch;
}

uint8_t SetUp::distanceOf(const PinState &state) const {
  if (!state.isDriven || state.isPulsing || !largestDistance()) return 0;
  return kind() == Kind::Servo ? state.value + 1 : state.value ^ bool(low & ACTIVE_LOW);
}

int16_t SetUp::valueAt(uint8_t distance) const {
  return kind() == Kind::Servo ? distance - 1 : distance ^ bool(low & ACTIVE_LOW);
}
