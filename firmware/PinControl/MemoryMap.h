// Where everything lies in the EEPROM. A change here needs a new version of that part, and a migration.
#pragma once
#include "Journal.h"

namespace memoryMap {
constexpr uint8_t RUN_SIZE = 3;
constexpr uint8_t RUN_SLOTS = 16;
constexpr uint8_t OWNER_SIZE = 15;
constexpr uint8_t OWNER_SLOTS = 2;
constexpr uint8_t MARK_COUNT = 16;
constexpr uint8_t SET_UPS_SIZE = 3 * DIGITAL_COUNT;
constexpr uint8_t SET_UPS_SLOTS = 2;
constexpr uint8_t SET_UPS_VERSION = 2;
constexpr uint8_t ENTRY_SIZE = 4;
constexpr uint8_t OLD_PINS_SIZE = 2 * DIGITAL_COUNT;
constexpr uint8_t OLD_PINS_SLOTS = 16;

constexpr uint16_t RUN_AT = 0;
constexpr uint16_t OWNER_AT = RUN_AT + RUN_SLOTS * (RUN_SIZE + Journal::OVERHEAD);
constexpr uint16_t MARKS_AT = OWNER_AT + OWNER_SLOTS * (OWNER_SIZE + Journal::OVERHEAD);
constexpr uint16_t PINS_AT = MARKS_AT + MARK_COUNT;
constexpr uint16_t RINGS_AT = PINS_AT + SET_UPS_SLOTS * (SET_UPS_SIZE + Journal::OVERHEAD);
// Where version 1 ended. What follows belongs to own code.
constexpr uint16_t END = PINS_AT + OLD_PINS_SLOTS * (OLD_PINS_SIZE + Journal::OVERHEAD);
constexpr uint8_t RING_SLOTS = (END - RINGS_AT) / (DIGITAL_COUNT * ENTRY_SIZE);
static_assert(END <= E2END + 1, "The record must fit");
}
