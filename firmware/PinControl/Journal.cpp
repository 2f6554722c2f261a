#include "Journal.h"

#include "Cells.h"
#include <util/crc16.h>

namespace {
constexpr uint8_t JOURNAL_SIGNATURE = 0xA7;
constexpr uint8_t JOURNAL_HEADER = 2;
}

uint16_t Journal::slotOf(uint8_t number) const {
  return start + (number & (slots - 1)) * (size + OVERHEAD);
}

uint8_t Journal::byteAt(uint8_t offset) const {
  const uint8_t *bytes = static_cast<uint8_t *>(content);
  if (offset < JOURNAL_HEADER) return offset ? version : JOURNAL_SIGNATURE;
  const uint8_t index = offset - JOURNAL_HEADER;
  if (index < size) return bytes[index];
  uint16_t crc = _crc_ccitt_update(UINT16_MAX, nextNumber);
  for (uint8_t i = 0; i < size; i++) crc = _crc_ccitt_update(crc, bytes[i]);
  return index == size ? lowByte(crc) : highByte(crc);
}

bool Journal::isWhole(uint16_t slot) const {
  if (cells::read(slot) != JOURNAL_SIGNATURE || cells::read(slot + 1) != version) return false;
  const uint16_t last = slot + size + OVERHEAD - 1;
  uint16_t crc = _crc_ccitt_update(UINT16_MAX, cells::read(last));
  // Run on over itself, a right CRC leaves zero.
  for (slot += JOURNAL_HEADER; slot < last; slot++) crc = _crc_ccitt_update(crc, cells::read(slot));
  return crc == 0;
}

bool Journal::load() {
  bool isFound = false;
  for (uint8_t index = 0; index < slots; index++) {
    const uint16_t slot = slotOf(index);
    const uint8_t number = cells::read(slot + size + OVERHEAD - 1);
    if (slotOf(number) != slot || (isFound && int8_t(number - nextNumber) < 0) || !isWhole(slot)) continue;
    isFound = true;
    nextNumber = number + 1;
  }
  if (isFound) eeprom_read_block(content, reinterpret_cast<void *>(slotOf(nextNumber - 1) + JOURNAL_HEADER), size);
  return isFound;
}

void Journal::mendCopy() {
  const uint16_t slot = slotOf(nextNumber);
  const uint8_t *bytes = static_cast<uint8_t *>(content);
  for (uint8_t index = 0; index < size; index++) {
    if (cells::read(slot + JOURNAL_HEADER + index) != bytes[index]) return save(1);
  }
  if (!isWhole(slot)) save(1);
}

void Journal::shrinkToFirstSlot() {
  if (slotOf(nextNumber - 1) != start) {
    skipTo(0);
    save(1);
    while (advance()) continue;
  }
  for (uint8_t index = 1; index < slots; index++) {
    if (isWhole(slotOf(index))) cells::update(slotOf(index), cells::BLANK);
  }
}

bool Journal::advance() {
  if (!isSaving()) return false;
  const uint16_t slot = slotOf(nextNumber);
  const uint8_t numberOffset = size + OVERHEAD - 1;
  if (step == 0) {
    // A torn number could make the half-filled slot look newest, with only its CRC in the way.
    const uint8_t found = cells::read(slot + numberOffset);
    const bool isHarmless = slotOf(found) != slot || found == uint8_t(nextNumber - slots);
    if (!isHarmless) cells::update(slot + numberOffset, ~nextNumber);
  } else if (step <= numberOffset) {
    cells::update(slot + step - 1, byteAt(step - 1));
  } else if (step == numberOffset + 1) {
    cells::update(slot + numberOffset, nextNumber++);
  } else {
    save(copiesLeft - 1);
    return true;
  }
  step++;
  return true;
}
