// The mode, options and value of each digital pin, and the only code that starts or stops driving one.
#pragma once
#include "Refusal.h"
#include "Writers.h"

enum class Mode : uint8_t { None = 0, Output = 'O', Pwm = 'P', Servo = 'S', Input = 'I', Analog = 'A', Taken };

inline bool isMode(char letter) { return letter && strchr_P(PSTR("OPSIA"), letter); }

constexpr uint8_t OPTION_PULL_UP = 1;
constexpr uint8_t OPTION_MUTED = 2;
constexpr uint8_t OPTION_FAIL_SAFE = 4;
constexpr uint8_t OPTION_OFF_IS_HIGH = 8;
constexpr uint8_t OPTION_LAST_VALUE = 16;

constexpr uint8_t LARGEST_ANGLE = 180;
constexpr uint16_t SHORTEST_PULSE_MS = 50;
constexpr uint16_t LONGEST_PULSE_MS = 60000;

struct PinState {
  Mode mode;
  uint8_t options : 5;
  bool isDriven : 1;
  // A timed pulse was the last thing asked of the pin, so its record holds that pulse.
  bool hasPulse : 1;
  bool isPulsing : 1;
  uint8_t value;

  bool isOutput() const { return mode == Mode::Output || mode == Mode::Pwm || mode == Mode::Servo; }
};

namespace pins {
const PinState &stateOf(uint8_t pin);
bool offers(uint8_t pin, Mode mode);
uint8_t offLevelOf(uint8_t pin);
// Gives up every pin that other code has made an output or pulled up.
void noteTaken();
bool isTaken(uint8_t pin);
// Takes a digitalWrite() on an Output for a write by own code. Each call looks at one pin.
void followNextPort();

// These two carry out what the record says, so they check nothing and do not report back to it.
void configure(uint8_t pin, Mode mode, uint8_t options);
void preset(uint8_t pin, uint8_t value);

Refusal setMode(uint8_t pin, Mode mode);
Refusal setOptions(uint8_t pin, uint8_t options);
Refusal write(uint8_t pin, uint8_t value, uint16_t writer);
// Does nothing while a pulse runs, or for the serial of the last one.
Refusal startPulse(uint8_t pin, uint32_t ms, uint8_t serial, uint16_t writer);
void endDuePulses();
// An off keeps a pulse's serial, so that a retry cannot start it again.
void writeAsOwnCode(uint8_t pin, uint8_t value);
// Rounded up, and 0 only once the pin is off.
uint32_t pulseMsLeft(uint8_t pin);
void turnOff(uint8_t pin, uint16_t writer);
void turnAllOff(uint16_t writer);
void tripFailSafes();
// Drops what only the last phone knew of: its mutes, and the serials of its pulses.
void forgetPhone();
}
