#include "SetUps.h"

#include "MemoryMap.h"
#include "Radio.h"

namespace setUps {
namespace {
SetUp all[DIGITAL_COUNT];
static_assert(sizeof all == memoryMap::SET_UPS_SIZE, "The map must match");
Journal journal(memoryMap::PINS_AT, memoryMap::SET_UPS_SLOTS, all, sizeof all, memoryMap::SET_UPS_VERSION);
}

bool load() {
  const bool isFound = journal.load();
  // Slot 0 may hold the only copy of a version 1 record.
  if (!isFound) journal.skipTo(1);
  else journal.mendCopy();
  return isFound;
}

bool isEmpty() {
  for (const SetUp &setUp : all) {
    if (setUp.exists()) return false;
  }
  return true;
}

// The sketch may have been uploaded again, with another module or other code.
SetUp of(uint8_t pin) { return radio::owns(pin) || pins::isTaken(pin) ? SetUp{} : all[pin - FIRST_DIGITAL]; }

void put(uint8_t pin, SetUp setUp) {
  all[pin - FIRST_DIGITAL] = setUp;
  journal.save();
}

void clear() {
  memset(all, 0, sizeof all);
  journal.save();
}

bool isSaving() { return journal.isSaving(); }

void advance() { journal.advance(); }
}
