#include "Memory.h"

#include <avr/eeprom.h>

#include "MemoryMap.h"

namespace memory {
namespace {
struct Owner {
  bool isLocked;
  uint8_t key[10];
  uint8_t id[4];
};
static_assert(sizeof(Owner) == memoryMap::OWNER_SIZE, "The map must match");

Owner owner;
// Its low three bytes come first, and only they are saved.
uint32_t run;
bool hasClaimed;
Journal ownerJournal(memoryMap::OWNER_AT, memoryMap::OWNER_SLOTS, &owner, sizeof owner);
Journal runJournal(memoryMap::RUN_AT, memoryMap::RUN_SLOTS, &run, memoryMap::RUN_SIZE);
}

void begin() {
  if (ownerJournal.load()) ownerJournal.mendCopy();
  runJournal.load();
}

void service() {
  if (!isSaved() && eeprom_is_ready() && !ownerJournal.advance()) runJournal.advance();
}

void clear() {
  memset(owner.id, 0, sizeof owner.id);
  setKey(nullptr);
}

bool isLocked() { return owner.isLocked; }

void readKey(uint8_t into[10]) { memcpy(into, owner.key, sizeof owner.key); }

void setKey(const uint8_t key[10]) {
  owner.isLocked = key;
  if (key) memcpy(owner.key, key, sizeof owner.key);
  else memset(owner.key, 0, sizeof owner.key);
  ownerJournal.save();
}

void readId(uint8_t into[4]) { memcpy(into, owner.id, sizeof owner.id); }

void setId(const uint8_t id[4]) {
  memcpy(owner.id, id, sizeof owner.id);
  ownerJournal.save();
}

uint32_t claimRun() { return hasClaimed ? run : claimAnotherRun(); }

uint32_t claimAnotherRun() {
  hasClaimed = true;
  run = (run + 1) & 0xFFFFFF;
  runJournal.save();
  return run;
}

bool isSaved() { return !ownerJournal.isSaving() && !runJournal.isSaving(); }
}
