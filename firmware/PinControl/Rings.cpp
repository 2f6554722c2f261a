#include "Rings.h"

#include "Cells.h"
#include "MemoryMap.h"
#include "Writers.h"

// The newest entry is the last of the leading run of equal lap bits. Any bytes at all have such a
// run, so a ring needs no formatting.
namespace rings {
namespace {
using memoryMap::ENTRY_SIZE;
using memoryMap::RING_SLOTS;
constexpr uint8_t LAP_BYTE = ENTRY_SIZE - 1;
constexpr uint8_t LAP_BIT = 0x80;

// The last byte commits the entry. It holds only credit beside the lap, so a torn one changes no value.
union Packed {
  struct {
    uint8_t distance;
    uint16_t writer : 12;
    uint16_t check : 3;
    uint16_t credit : 8;
    uint16_t lap : 1;
  };
  uint8_t bytes[ENTRY_SIZE];
};
static_assert(sizeof(Packed) == ENTRY_SIZE, "The map must match");

Packed pending;
uint16_t pendingAt;
uint8_t bytesLeft;

uint16_t addressOf(uint8_t pin, uint8_t slot) {
  return memoryMap::RINGS_AT + ((pin - FIRST_DIGITAL) * RING_SLOTS + slot) * ENTRY_SIZE;
}

bool lapAt(uint16_t address) { return cells::read(address + LAP_BYTE) & LAP_BIT; }

uint8_t newestSlot(uint8_t pin) {
  uint16_t address = addressOf(pin, 0);
  const bool lap = lapAt(address);
  uint8_t slot = 0;
  while (slot < RING_SLOTS - 1 && lapAt(address += ENTRY_SIZE) == lap) slot++;
  return slot;
}

// One more than the count of set bits, so that neither all zeros nor all ones pass.
uint8_t checkOf(uint8_t distance, uint16_t writer) {
  return (__builtin_popcount(distance) + __builtin_popcount(writer) + 1) & 7;
}
}

Entry newestOf(uint8_t pin) {
  Packed found;
  uint16_t address = addressOf(pin, newestSlot(pin));
  for (uint8_t &byte : found.bytes) byte = cells::read(address++);
  if (found.check != checkOf(found.distance, found.writer)) return {0, NO_PHONE, FULL_CREDIT};
  const uint8_t credit = found.credit;
  return {found.distance, found.writer, credit};
}

void append(uint8_t pin, Entry entry) {
  const uint8_t slot = (newestSlot(pin) + 1) % RING_SLOTS;
  pendingAt = addressOf(pin, slot);
  const bool lap = !lapAt(pendingAt);
  pending = {{entry.distance, entry.writer, checkOf(entry.distance, entry.writer), entry.credit, lap}};
  bytesLeft = ENTRY_SIZE;
  // Garbage with this lap in the next slot would lengthen the run, and pass for the newest entry.
  const uint16_t next = pendingAt + ENTRY_SIZE;
  if (slot < RING_SLOTS - 1 && lapAt(next) == lap) cells::update(next + LAP_BYTE, lap ? 0 : LAP_BIT);
}

bool advance() {
  if (!bytesLeft) return false;
  const uint8_t offset = ENTRY_SIZE - bytesLeft--;
  cells::update(pendingAt + offset, pending.bytes[offset]);
  return true;
}
}
