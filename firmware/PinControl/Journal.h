// Keeps a block of RAM in a ring of EEPROM slots. Each save fills the oldest slot and numbers it
// last, so a power cut leaves the previous save whole, and the slots share the wear.
#pragma once
#include "Board.h"

class Journal {
 public:
  // A signature and a version in front of the content; a CRC and the save's number behind it.
  static constexpr uint8_t OVERHEAD = 5;

  // The number of slots is a power of two, from 2 to 64.
  constexpr Journal(uint16_t start, uint8_t slots, void *content, uint8_t size)
      : start(start), content(content), slots(slots), size(size) {}

  // Leaves the content alone if no slot is whole.
  void load();
  // Call it again if the content changes while it is being saved.
  void save() { step = 0; }
  bool isSaving() const { return step != IDLE; }
  // Deals with one byte, and only while the EEPROM is ready. False if there was nothing to do.
  bool advance();

 private:
  static constexpr uint8_t IDLE = UINT8_MAX;

  const uint16_t start;
  void *const content;
  const uint8_t slots;
  const uint8_t size;
  uint8_t nextNumber = 0;
  uint8_t step = IDLE;

  uint16_t slotOf(uint8_t number) const;
  uint8_t byteAt(uint8_t offset) const;
  bool isWhole(uint16_t slot) const;
};
