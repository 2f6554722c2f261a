#include "StartUp.h"

#include <avr/eeprom.h>

#include "Memory.h"
#include "MemoryMap.h"
#include "Pins.h"
#include "Radio.h"
#include "ShortStarts.h"

namespace startUp {
namespace {
// A dragged slider is saved when it comes to rest, but a pin that never rests must not hold up the others.
constexpr uint16_t REST_MS = 500;
constexpr uint16_t LONGEST_WAIT_MS = 30000;

enum Kind : uint8_t { ABSENT, AS_INPUT, AS_OUTPUT, AS_PWM };

struct Entry {
  uint8_t options : 6;
  uint8_t kind : 2;
  uint8_t value;

  Mode mode() const { return kind == AS_INPUT ? Mode::Input : kind == AS_OUTPUT ? Mode::Output : Mode::Pwm; }
  uint8_t offValue() const { return options & OPTION_OFF_IS_HIGH ? HIGH : LOW; }
  bool isOn() const { return value != offValue(); }
};

Entry entries[DIGITAL_COUNT];
static_assert(sizeof entries == memoryMap::PINS_SIZE, "The map must match");
Journal journal(memoryMap::PINS_AT, memoryMap::PINS_SLOTS, entries, sizeof entries);
bool hasBegun;
bool isFollowing;
bool isWaiting;
uint16_t changedAt;
uint16_t waitingSince;

Entry &entryOf(uint8_t pin) { return entries[pin - FIRST_DIGITAL]; }

Entry entryFor(const PinState &state) {
  if (state.mode == Mode::Input) return {uint8_t(state.options & OPTION_PULL_UP), AS_INPUT, 0};
  if (state.mode != Mode::Output && state.mode != Mode::Pwm) return {};
  Entry entry = {state.options, state.mode == Mode::Output ? AS_OUTPUT : AS_PWM, 0};
  const bool keepsValue = (state.options & (OPTION_LAST_VALUE | OPTION_FAIL_SAFE)) == OPTION_LAST_VALUE;
  entry.value = keepsValue && !state.hasPulse ? state.value : entry.offValue();
  return entry;
}

void record(uint8_t pin, Entry entry) {
  if (!hasBegun || !memcmp(&entryOf(pin), &entry, sizeof entry)) return;
  // An off does not wait, or a power cut would switch the load back on.
  const bool isStop = entryOf(pin).isOn() && !entry.isOn();
  entryOf(pin) = entry;
  changedAt = millis();
  if (isStop || journal.isSaving()) {
    isWaiting = false;
    return journal.save();
  }
  if (!isWaiting) waitingSince = changedAt;
  isWaiting = true;
}

// Sets up the pins that start on, or the others. True if it passed any over.
bool apply(bool thoseOn, bool mayBeOn) {
  bool hasOthers = false;
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    const Entry entry = entryOf(pin);
    // The sketch may have been uploaded again for another module.
    if (entry.kind == ABSENT || radio::owns(pin)) continue;
    if (entry.isOn() != thoseOn) {
      hasOthers = true;
      continue;
    }
    pins::setMode(pin, entry.mode());
    pins::setOptions(pin, entry.options);
    if (entry.kind != AS_INPUT) pins::write(pin, mayBeOn ? entry.value : entry.offValue());
  }
  return hasOthers;
}
}

void begin(bool clears) {
  journal.load();
  if (clears) {
    memset(entries, 0, sizeof entries);
    journal.save();
  }
  if (apply(false, false)) apply(true, shortStarts::admit());
  hasBegun = true;
}

void service() {
  if (isWaiting) {
    const uint16_t now = millis();
    isWaiting = uint16_t(now - changedAt) < REST_MS && uint16_t(now - waitingSince) < LONGEST_WAIT_MS;
    if (!isWaiting) journal.save();
  }
  if (memory::isSaved() && eeprom_is_ready() && !shortStarts::advance()) journal.advance();
}

void follow(bool follows) { isFollowing = follows; }

void noteSetUp(uint8_t pin, bool hasChanged) {
  const PinState &state = pins::stateOf(pin);
  if (!hasChanged && !(isFollowing && state.mode == Mode::Input)) return;
  // Until an output is written, its off level may be still to come.
  const bool isKnown = state.mode == Mode::Input || (state.isDriven && entryOf(pin).kind != ABSENT);
  record(pin, isFollowing && isKnown ? entryFor(state) : Entry{});
}

void noteWrite(uint8_t pin) {
  if (isFollowing) record(pin, entryFor(pins::stateOf(pin)));
}
}
