#include "StartUp.h"

#include <avr/eeprom.h>

#include "Inputs.h"
#include "LastValues.h"
#include "Memory.h"
#include "Migration.h"
#include "Recorder.h"
#include "Session.h"
#include "SetUps.h"
#include "ShortStarts.h"

namespace startUp {
namespace {
void forgetValues() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    lastValues::begin(pin, {0, NO_PHONE, rings::FULL_CREDIT});
  }
}

void loadValues() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    const SetUp setUp = setUps::of(pin);
    if (!setUp.exists()) continue;
    const rings::Entry entry = rings::newestOf(pin);
    if (entry.distance <= setUp.largestDistance()) lastValues::begin(pin, entry);
  }
}

bool startsOn(uint8_t pin) { return lastValues::distanceOf(pin) && setUps::of(pin).startsAtLast(); }

void start(uint8_t pin, uint8_t distance) {
  const SetUp setUp = setUps::of(pin);
  const Mode mode = setUp.mode();
  pins::configure(pin, mode, setUp.options());
  if (mode == Mode::Output || mode == Mode::Pwm) pins::preset(pin, setUp.valueAt(distance));
}

// The mark is written after the offs, which must not wait, and before any load can brown the board out.
void startPins() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (!startsOn(pin)) start(pin, 0);
  }
  shortStarts::count();
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (startsOn(pin)) start(pin, shortStarts::isHeldOff() ? 0 : lastValues::distanceOf(pin));
  }
  inputs::forgetRestarts();
  if (!shortStarts::isHeldOff()) lastValues::creditStart(memory::claimRun());
}
}

void begin(bool clears) {
  forgetValues();
  const bool isCurrent = setUps::load();
  if (isCurrent) loadValues();
  const bool migrates = !isCurrent && migration::load();
  if (clears) {
    setUps::clear();
    forgetValues();
  }
  if (!setUps::isEmpty()) startPins();
  if (migrates) migration::finish();
}

void service() {
  lastValues::keepTime();
  if (!memory::isSaved() || !eeprom_is_ready() || shortStarts::advance()) return;
  // Own code must not wear out a board that keeps resetting. What a phone asks for is still saved.
  if (shortStarts::isHeldOff() && !shortStarts::hasLasted() && session::isFresh()) return;
  recorder::advance();
}
}
