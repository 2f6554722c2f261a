#include "ShortStarts.h"

#include "Memory.h"
#include "MemoryMap.h"

#include <avr/eeprom.h>

// Any cell that is not blank is a mark. So a start costs one write, and a torn one harms no other.
namespace shortStarts {
namespace {
using memoryMap::MARK_COUNT;
constexpr uint8_t MOST_MARKS = 3;
constexpr uint16_t LASTING_MS = 2000;
constexpr uint8_t BLANK = 0xFF;

uint8_t wiped;

uint8_t *cell(uint8_t index) { return reinterpret_cast<uint8_t *>(memoryMap::MARKS_AT + index % MARK_COUNT); }

bool isMarked(uint8_t index) { return eeprom_read_byte(cell(index)) != BLANK; }
}

bool admit() {
  uint8_t marks = 0;
  for (uint8_t index = 0; index < MARK_COUNT; index++) marks += isMarked(index);
  if (marks >= MOST_MARKS) return false;
  // The run number moves the mark along, to spread the wear.
  uint8_t index = memory::claimRun();
  while (isMarked(index)) index++;
  eeprom_update_byte(cell(index), 0);
  eeprom_busy_wait();
  return true;
}

bool advance() {
  if (wiped == MARK_COUNT || millis() < LASTING_MS) return false;
  eeprom_update_byte(cell(wiped++), BLANK);
  return true;
}
}
