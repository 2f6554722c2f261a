#include "Inputs.h"

#include "Records.h"
#include "Uptime.h"

namespace inputs {
namespace {
// A new level is an edge once it has lasted this long. Spikes of 200 us are shorter.
constexpr uint8_t STEADY_US = 216;
constexpr uint16_t LONGEST_PAUSE_US = 2000 - STEADY_US;
constexpr uint8_t BOUNCE_MS = 20;
// A pull-up takes this long to charge a long cable or a 100 nF capacitor.
constexpr uint8_t SETTLE_MS = 10;
// A pulse that ended longer ago would show a level that the pin has not just had.
constexpr uint8_t LATCH_MS = 230;
// Each edge heats a pin by one and each interval cools it by one, so up to 15 edges a second
// stay calm: faster than a finger, slower than mains hum on a floating pin.
constexpr uint8_t COOLING_MS = 64;
constexpr uint8_t CHATTER_HEAT = 6;
constexpr uint8_t QUIET_INTERVALS = 512 / COOLING_MS;

struct Watch {
  bool isWatched : 1;
  bool level : 1;
  bool reportedLevel : 1;
  bool hasUnreportedEdge : 1;
  bool isBouncing : 1;
  bool isChattering : 1;
  bool isPushed : 1;
  bool isSettling : 1;
  bool mayHaveEdge : 1;
  uint8_t heat : 6;
  bool hasChattered : 1;
  uint8_t edgeAt;
  uint8_t quietIntervals;
  uint8_t restarts;
};

Watch watches[DIGITAL_COUNT];
uint32_t scannedAtUs;
uint16_t gapCount;
uint8_t cooledAt;
bool isListening;

void dropNews(Watch &watch) {
  watch.reportedLevel = watch.level;
  watch.hasUnreportedEdge = false;
  watch.quietIntervals = UINT8_MAX;
}

void countEdge(Tally &tally, bool isChattering) {
  tally.edges++;
  tally.changedAt = uptime::ticks();
  if (isChattering) tally.edgesSinceChatter = 0;
  else if (tally.edgesSinceChatter < UINT16_MAX) tally.edgesSinceChatter++;
}

bool hasChanged(Watch &watch, uint8_t pin, uint8_t now) {
  const uint8_t age = now - watch.edgeAt;
  if (watch.isSettling) {
    watch.level = readLevel(pin);
    watch.isSettling = age <= SETTLE_MS;
    return false;
  }
  if (watch.isBouncing && age <= BOUNCE_MS) return false;
  watch.isBouncing = false;
  if (age > LATCH_MS) watch.hasUnreportedEdge = false;
  return readLevel(pin) != watch.level;
}

void takeEdge(Watch &watch, uint8_t pin, uint8_t now) {
  watch.mayHaveEdge = false;
  watch.isBouncing = true;
  watch.level = !watch.level;
  watch.edgeAt = now;
  if (watch.heat < CHATTER_HEAT) watch.heat++;
  if (watch.heat == CHATTER_HEAT) watch.isChattering = watch.hasChattered = true;
  // A chattering pin's turn may be seconds away, and by then a latched edge would be a lie.
  watch.hasUnreportedEdge = !watch.isChattering;
  countEdge(records::of(pin).tally, watch.isChattering);
}

// Watches all the pins that have changed together, and drops each one that falls back.
void takeSteadyEdges(uint8_t now) {
  const uint16_t startedAt = micros();
  for (bool isOver = false; !isOver;) {
    isOver = uint16_t(uint16_t(micros()) - startedAt) >= STEADY_US;
    uint8_t pin = FIRST_DIGITAL;
    for (Watch &watch : watches) {
      if (watch.mayHaveEdge) watch.mayHaveEdge = readLevel(pin) != watch.level;
      if (watch.mayHaveEdge && isOver) takeEdge(watch, pin, now);
      pin++;
    }
  }
}

void cool(Watch &watch) {
  if (watch.heat > 0) watch.heat--;
  if (watch.heat == 0) watch.isChattering = false;
  if (watch.quietIntervals < UINT8_MAX) watch.quietIntervals++;
}
}

void begin() { scannedAtUs = micros(); }

void watch(uint8_t pin, bool isWatched) {
  Watch &watch = watches[pin - FIRST_DIGITAL];
  watch.isWatched = watch.isPushed = isWatched;
  if (!isWatched) return;
  restartCount(pin);
  dropNews(watch);
}

void mute(uint8_t pin, bool isMuted) {
  Watch &watch = watches[pin - FIRST_DIGITAL];
  watch.isPushed = !isMuted;
  dropNews(watch);
}

void restartCount(uint8_t pin) {
  Watch &watch = watches[pin - FIRST_DIGITAL];
  watch.level = readLevel(pin);
  watch.hasUnreportedEdge = watch.isBouncing = watch.isChattering = watch.hasChattered = false;
  watch.heat = 0;
  watch.isSettling = true;
  watch.edgeAt = millis();
  records::of(pin).tally = {0, uptime::ticks(), 0};
  watch.restarts++;
}

uint8_t restartsOf(uint8_t pin) { return watches[pin - FIRST_DIGITAL].restarts; }

void forgetRestarts() {
  for (Watch &watch : watches) watch.restarts = 0;
}

void scan(bool hasListener) {
  const bool isNewListener = hasListener && !isListening;
  isListening = hasListener;
  const uint8_t now = millis();
  const bool isCoolingDue = uint8_t(now - cooledAt) >= COOLING_MS;
  if (isCoolingDue) cooledAt = now;
  const uint32_t pauseUs = micros() - scannedAtUs;
  scannedAtUs += pauseUs;
  if (pauseUs > LONGEST_PAUSE_US) gapCount++;
  bool hasAnyChanged = false;
  uint8_t pin = FIRST_DIGITAL;
  for (Watch &watch : watches) {
    if (watch.isWatched) {
      if (isNewListener) dropNews(watch);
      if (hasChanged(watch, pin, now)) hasAnyChanged = watch.mayHaveEdge = true;
      if (isCoolingDue) cool(watch);
    }
    pin++;
  }
  if (hasAnyChanged) takeSteadyEdges(now);
}

uint8_t nextWithNews(bool chattering) {
  // Until the first scan of a session, what is latched belongs to the last one.
  if (!isListening) return NO_PIN;
  const Watch *best = nullptr;
  for (const Watch &watch : watches) {
    if (!watch.isPushed || watch.isChattering != chattering) continue;
    const bool hasNews = watch.hasUnreportedEdge || watch.level != watch.reportedLevel;
    if (hasNews && (!best || watch.quietIntervals > best->quietIntervals)) best = &watch;
  }
  return best ? FIRST_DIGITAL + (best - watches) : NO_PIN;
}

bool isQuiet(uint8_t pin) { return watches[pin - FIRST_DIGITAL].quietIntervals >= QUIET_INTERVALS; }

bool takeLevel(uint8_t pin) {
  Watch &watch = watches[pin - FIRST_DIGITAL];
  if (!watch.isPushed || !isListening) return readLevel(pin);
  const bool level = watch.hasUnreportedEdge ? !watch.reportedLevel : watch.level;
  // A read that only double-checks must not put a button's next edge behind the busy pins.
  if (level != watch.reportedLevel) watch.quietIntervals = 0;
  watch.reportedLevel = level;
  watch.hasUnreportedEdge = false;
  return level;
}

bool debouncedLevel(uint8_t pin) { return watches[pin - FIRST_DIGITAL].level; }

bool hasChattered(uint8_t pin) { return watches[pin - FIRST_DIGITAL].hasChattered; }

uint16_t gaps() { return gapCount; }
}
