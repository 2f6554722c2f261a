// The calls for the owner's code, which are declared beside it.
#include "Board.h"
#include "Pins.h"
#include "Session.h"
#include "SetUps.h"
#include "Work.h"

namespace pins {
namespace {
bool isDigital(long pin) { return pin >= FIRST_DIGITAL && pin <= LAST_DIGITAL; }
}

void turnOn(long pin) {
  if (!isDigital(pin)) return;
  const work::Busy busy;
  const PinState &state = stateOf(pin);
  const SetUp setUp = setUps::of(pin);
  if (setUp.kind() == Kind::Hold || setUp.isPulse() || state.hasPulse) return;
  if (state.options & OPTION_FAIL_SAFE && !session::isOpen()) return;
  if (state.mode == Mode::Output) write(pin, !offLevelOf(pin), NO_PHONE);
  if (state.mode == Mode::Pwm) write(pin, UINT8_MAX, NO_PHONE);
}

void turnOff(long pin) {
  if (!isDigital(pin)) return;
  const work::Busy busy;
  if (stateOf(pin).mode == Mode::Servo) turnOff(pin, NO_PHONE);
  else writeAsOwnCode(pin, offLevelOf(pin));
}

void write(long pin, long value) {
  if (!isDigital(pin) || value < 0 || value > UINT8_MAX) return;
  const work::Busy busy;
  writeAsOwnCode(pin, value);
}
}

bool levelOf(long pin) { return pin >= 0 && pin < NUM_DIGITAL_PINS && readLevel(pin); }
