// Single bytes of the EEPROM. Each call first waits for any write that is under way.
#pragma once
#include "Board.h"

#include <avr/eeprom.h>

// Addresses stay numbers, since the first would be a null pointer.
namespace cells {
constexpr uint8_t BLANK = 0xFF;

inline uint8_t read(uint16_t address) { return eeprom_read_byte(reinterpret_cast<uint8_t *>(address)); }

inline void update(uint16_t address, uint8_t value) { eeprom_update_byte(reinterpret_cast<uint8_t *>(address), value); }
}
