// A pin's whole set-up: a 24-bit code, the same on the wire and in the EEPROM.
#pragma once
#include "Pins.h"

constexpr int16_t NO_VALUE = -1;

enum class Kind : uint8_t { None, Input, Switch, Hold, PulseInMs, Pwm, Servo, PulseInSeconds };

struct SetUp {
  static constexpr uint8_t KIND = 7;
  static constexpr uint8_t ACTIVE_LOW = 8;
  static constexpr uint8_t PULL_UP = 16;
  static constexpr uint8_t FAIL_SAFE = 16;
  static constexpr uint8_t STAYS_OFF = 32;
  static constexpr uint8_t STARTS_AT_LAST = 64;
  // A Pulse's length begins in this bit instead.
  static constexpr uint8_t PARTIAL = 128;

  uint8_t low;
  uint16_t high;

  static SetUp fromCode(uint32_t code) { return {uint8_t(code), uint16_t(code >> 8)}; }
  // As much as a mode and its options tell, which for a servo is nothing.
  static SetUp partial(Mode mode, uint8_t options);

  uint32_t code() const { return uint32_t(high) << 8 | low; }
  Kind kind() const { return Kind(low & KIND); }
  bool exists() const { return kind() != Kind::None; }
  bool isPulse() const { return kind() == Kind::PulseInMs || kind() == Kind::PulseInSeconds; }
  uint32_t pulseLength() const;
  bool startsAtLast() const { return low & STARTS_AT_LAST; }
  bool makesSense() const;
  Mode mode() const;
  uint8_t options() const;

  // Values are kept as their distance from off, so that 0 is safe under every set-up.
  // This is 0 if the pin's values are not kept.
  uint8_t largestDistance() const;
  uint8_t distanceOf(const PinState &state) const;
  // NO_VALUE for a servo that has no angle.
  int16_t valueAt(uint8_t distance) const;
  bool sharesOffWith(SetUp other) const;
  // True if a value kept under one set-up means the same under the other.
  bool sharesValuesWith(SetUp other) const { return sharesOffWith(other) && !((low ^ other.low) & FAIL_SAFE); }
};
