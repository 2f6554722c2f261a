#include "Journal.h"

#include <avr/eeprom.h>
#include <util/crc16.h>

namespace {
constexpr uint8_t JOURNAL_SIGNATURE = 0xA7;
constexpr uint8_t JOURNAL_VERSION = 1;
constexpr uint8_t JOURNAL_HEADER = 2;
}

uint8_t *Journal::slotOf(uint8_t number) const {
  return reinterpret_cast<uint8_t *>(start + (number & (slots - 1)) * (size + OVERHEAD));
}

uint8_t Journal::byteAt(uint8_t offset) const {
  const uint8_t *bytes = static_cast<uint8_t *>(content);
  if (offset < JOURNAL_HEADER) return offset ? JOURNAL_VERSION : JOURNAL_SIGNATURE;
  const uint8_t index = offset - JOURNAL_HEADER;
  if (index < size) return bytes[index];
  uint16_t crc = _crc_ccitt_update(UINT16_MAX, nextNumber);
  for (uint8_t i = 0; i < size; i++) crc = _crc_ccitt_update(crc, bytes[i]);
  return index == size ? lowByte(crc) : highByte(crc);
}

bool Journal::isWhole(const uint8_t *slot) const {
  if (eeprom_read_byte(slot) != JOURNAL_SIGNATURE || eeprom_read_byte(slot + 1) != JOURNAL_VERSION) return false;
  const uint8_t *last = slot + size + OVERHEAD - 1;
  uint16_t crc = _crc_ccitt_update(UINT16_MAX, eeprom_read_byte(last));
  // Run on over itself, a right CRC leaves zero.
  for (slot += JOURNAL_HEADER; slot < last; slot++) crc = _crc_ccitt_update(crc, eeprom_read_byte(slot));
  return crc == 0;
}

void Journal::load() {
  const uint8_t *newest = nullptr;
  for (uint8_t index = 0; index < slots; index++) {
    const uint8_t *slot = slotOf(index);
    const uint8_t number = eeprom_read_byte(slot + size + OVERHEAD - 1);
    if (slotOf(number) != slot || (newest && int8_t(number - nextNumber) < 0) || !isWhole(slot)) continue;
    newest = slot;
    nextNumber = number + 1;
  }
  if (newest) eeprom_read_block(content, newest + JOURNAL_HEADER, size);
}

bool Journal::advance() {
  if (!isSaving()) return false;
  uint8_t *slot = slotOf(nextNumber);
  const uint8_t numberOffset = size + OVERHEAD - 1;
  if (step == 0) {
    // A torn number could make the half-filled slot look newest, with only its CRC in the way.
    const uint8_t found = eeprom_read_byte(slot + numberOffset);
    const bool isHarmless = slotOf(found) != slot || found == uint8_t(nextNumber - slots);
    if (!isHarmless) eeprom_update_byte(slot + numberOffset, ~nextNumber);
  } else if (step <= numberOffset) {
    eeprom_update_byte(slot + step - 1, byteAt(step - 1));
  } else if (step == numberOffset + 1) {
    eeprom_update_byte(slot + numberOffset, nextNumber++);
  } else {
    step = IDLE;
    return true;
  }
  step++;
  return true;
}
