// Where everything lies in the EEPROM. A change here needs a new version in Journal.cpp.
#pragma once
#include "Journal.h"

namespace memoryMap {
constexpr uint8_t RUN_SIZE = 3;
constexpr uint8_t RUN_SLOTS = 16;
constexpr uint8_t OWNER_SIZE = 15;
constexpr uint8_t OWNER_SLOTS = 2;
constexpr uint8_t MARK_COUNT = 16;
constexpr uint8_t PINS_SIZE = 2 * DIGITAL_COUNT;
constexpr uint8_t PINS_SLOTS = 16;

constexpr uint16_t RUN_AT = 0;
constexpr uint16_t OWNER_AT = RUN_AT + RUN_SLOTS * (RUN_SIZE + Journal::OVERHEAD);
constexpr uint16_t MARKS_AT = OWNER_AT + OWNER_SLOTS * (OWNER_SIZE + Journal::OVERHEAD);
constexpr uint16_t PINS_AT = MARKS_AT + MARK_COUNT;
static_assert(PINS_AT + PINS_SLOTS * (PINS_SIZE + Journal::OVERHEAD) <= E2END + 1, "The record must fit");
}
