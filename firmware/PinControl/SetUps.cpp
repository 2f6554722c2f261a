#include "SetUps.h"

#include "MemoryMap.h"
#include "Radio.h"

namespace setUps {
namespace {
SetUp all[DIGITAL_COUNT];
static_assert(sizeof all == memoryMap::SET_UPS_SIZE, "The map must match");
Journal journal(memoryMap::PINS_AT, memoryMap::SET_UPS_SLOTS, all, sizeof all, memoryMap::SET_UPS_VERSION);
// Every change goes to both slots, so that one bad cell brings back no older set-up.
uint8_t copiesLeft;

void save(uint8_t copies) {
  copiesLeft = copies;
  journal.save();
}
}

bool load() {
  const bool isFound = journal.load();
  // Slot 0 may hold the only copy of a version 1 record.
  if (!isFound) journal.skipTo(1);
  // The power failed between the two copies, or one has gone bad.
  else if (!journal.nextSlotMatches()) save(1);
  return isFound;
}

bool isEmpty() {
  for (const SetUp &setUp : all) {
    if (setUp.exists()) return false;
  }
  return true;
}

// The sketch may have been uploaded again for another module.
SetUp of(uint8_t pin) { return radio::owns(pin) ? SetUp{} : all[pin - FIRST_DIGITAL]; }

void put(uint8_t pin, SetUp setUp) {
  all[pin - FIRST_DIGITAL] = setUp;
  save(memoryMap::SET_UPS_SLOTS);
}

void clear() {
  memset(all, 0, sizeof all);
  save(memoryMap::SET_UPS_SLOTS);
}

bool isSaving() { return copiesLeft; }

void advance() {
  if (!journal.advance() && copiesLeft && --copiesLeft) journal.save();
}
}
