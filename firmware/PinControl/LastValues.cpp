#include "LastValues.h"

#include "MemoryMap.h"
#include "Writers.h"

namespace lastValues {
namespace {
constexpr uint8_t TICK_MS = 20;
// The first tick may come at once.
constexpr uint8_t REST_TICKS = 500 / TICK_MS + 1;
constexpr uint8_t MINUTES_PER_CREDIT = 15;
constexpr uint16_t TICKS_PER_CREDIT = MINUTES_PER_CREDIT * 60000UL / TICK_MS;
// Each save costs one. An on leaves enough for a phone's off, and that for an off by no phone.
constexpr uint8_t CREDIT_FOR_ON = 3;
constexpr uint8_t CREDIT_FOR_PHONE = 2;

constexpr uint32_t CREDIT_IN_TEN_YEARS = rings::FULL_CREDIT + 3653UL * (50 + 24 * 60 / MINUTES_PER_CREDIT);
static_assert(CREDIT_IN_TEN_YEARS / memoryMap::RING_SLOTS < 100000, "A cell must last, at 50 starts a day");

struct Last {
  uint8_t distance;
  uint16_t writer : 12;
  bool isWritten : 1;
  // The ring may hold something else.
  bool isDue : 1;
  bool precedesSetUps : 1;
  bool awaitsSetUps : 1;
  uint8_t credit;
  uint8_t restLeft;
};

Last all[DIGITAL_COUNT];
bool isAnyDue;
uint8_t servedPin = LAST_DIGITAL;
// The set-ups wait for the save that is under way.
bool isAheadOfSetUps;
uint16_t tickedAt;
uint16_t ticksSinceCredit;

Last &at(uint8_t pin) { return all[pin - FIRST_DIGITAL]; }

void makeDue(Last &last) { last.isDue = isAnyDue = true; }

void grantCredit(uint8_t amount) {
  for (Last &last : all) {
    if (last.credit < CREDIT_FOR_ON) makeDue(last);
    last.credit = min(last.credit + amount, rings::FULL_CREDIT);
  }
}

void tick() {
  for (Last &last : all) {
    if (last.restLeft && !--last.restLeft) makeDue(last);
  }
  if (++ticksSinceCredit < TICKS_PER_CREDIT) return;
  ticksSinceCredit = 0;
  grantCredit(1);
}

// Saves as much as is allowed for now, unless the ring already holds it.
void save(uint8_t pin) {
  Last &last = at(pin);
  const rings::Entry saved = rings::newestOf(pin);
  uint8_t distance = last.awaitsSetUps ? 0 : last.distance;
  if (distance == saved.distance && last.writer == saved.writer) return;
  if (last.restLeft || last.credit < CREDIT_FOR_ON) distance = 0;
  const uint16_t writer = last.credit < CREDIT_FOR_PHONE ? NO_PHONE : last.writer;
  if (distance == saved.distance && (saved.writer == writer || saved.writer == last.writer)) return;
  if (last.credit) last.credit--;
  rings::append(pin, {distance, writer, last.credit});
}
}

void begin(uint8_t pin, rings::Entry entry) {
  Last &last = at(pin);
  last.distance = entry.distance;
  last.writer = entry.writer;
  last.credit = entry.credit;
}

void inherit(uint8_t pin, uint8_t distance, uint16_t writer) {
  begin(pin, {distance, writer, rings::FULL_CREDIT});
  at(pin).precedesSetUps = true;
  makeDue(at(pin));
}

// Credit is stored only by a save. At one a start, a spent pin whose runs are brief would never afford an on.
void creditStart(uint32_t run) {
  if (run % CREDIT_FOR_ON == 0) grantCredit(CREDIT_FOR_ON);
}

uint8_t distanceOf(uint8_t pin) { return at(pin).distance; }

uint16_t writerOf(uint8_t pin) { return at(pin).writer; }

bool isWritten(uint8_t pin) { return at(pin).isWritten; }

void markWritten(uint8_t pin) { at(pin).isWritten = true; }

void replace(uint8_t pin, uint8_t distance, uint16_t writer, bool mustRest) {
  Last &last = at(pin);
  last.distance = distance;
  last.writer = writer;
  last.restLeft = mustRest ? REST_TICKS : 0;
  makeDue(last);
}

void redefine(uint8_t pin, uint8_t distance) {
  Last &last = at(pin);
  // A phone that fills in a migrated set-up may still have its value to restore.
  const bool isUnclaimed = last.writer == ANY_PHONE && !last.isWritten && !distance;
  replace(pin, distance, isUnclaimed ? ANY_PHONE : NO_PHONE, false);
  last.precedesSetUps = last.awaitsSetUps = true;
}

bool holdsUpSetUps() {
  if (!isAnyDue) return false;
  for (const Last &last : all) {
    if (last.precedesSetUps) return true;
  }
  return isAheadOfSetUps;
}

void noteSetUpsSaved() {
  for (Last &last : all) {
    if (last.awaitsSetUps) makeDue(last);
    last.awaitsSetUps = false;
  }
}

void keepTime() {
  for (const uint16_t now = millis(); uint16_t(now - tickedAt) >= TICK_MS; tickedAt += TICK_MS) tick();
}

void advance() {
  if (!isAnyDue || rings::advance()) return;
  isAheadOfSetUps = false;
  // Pins take turns, so that one that never rests holds up no other.
  for (uint8_t passed = 0; passed < DIGITAL_COUNT; passed++) {
    servedPin = servedPin == LAST_DIGITAL ? FIRST_DIGITAL : servedPin + 1;
    Last &last = at(servedPin);
    if (!last.isDue) continue;
    // A save is not read back, or a cell that takes no write would be tried for ever.
    isAheadOfSetUps = last.precedesSetUps;
    last.isDue = last.precedesSetUps = false;
    return save(servedPin);
  }
  isAnyDue = false;
}
}
