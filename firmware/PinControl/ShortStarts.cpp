#include "ShortStarts.h"

#include "Cells.h"
#include "Memory.h"
#include "MemoryMap.h"

// Any cell that is not blank is a mark. So a start costs one write, and a torn one harms no other.
namespace shortStarts {
namespace {
using memoryMap::MARK_COUNT;
constexpr uint8_t MOST_MARKS = 3;
constexpr uint16_t LASTING_MS = 2000;

uint8_t wiped;
bool heldOff;

uint16_t cell(uint8_t index) { return memoryMap::MARKS_AT + index % MARK_COUNT; }

bool isMarked(uint8_t index) { return cells::read(cell(index)) != cells::BLANK; }
}

void count() {
  uint8_t marks = 0;
  for (uint8_t index = 0; index < MARK_COUNT; index++) marks += isMarked(index);
  heldOff = marks >= MOST_MARKS;
  if (heldOff) return;
  // The run number moves the mark along, to spread the wear. It is then also ready for the first challenge.
  uint8_t index = memory::claimRun();
  while (isMarked(index)) index++;
  cells::update(cell(index), 0);
  eeprom_busy_wait();
}

bool isHeldOff() { return heldOff; }

bool hasLasted() { return wiped > 0; }

bool advance() {
  if (wiped == MARK_COUNT || millis() < LASTING_MS) return false;
  cells::update(cell(wiped++), cells::BLANK);
  return true;
}
}
