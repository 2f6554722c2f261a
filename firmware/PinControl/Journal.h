// Keeps a block of RAM in a ring of EEPROM slots. Each save fills the oldest slot and numbers it
// last, so a power cut leaves the previous save whole, and the slots share the wear. Every change
// is saved twice, so that one bad cell brings back nothing older.
#pragma once
#include "Board.h"

class Journal {
 public:
  // A signature and a version in front of the content; a CRC and the save's number behind it.
  static constexpr uint8_t OVERHEAD = 5;

  // The number of slots is a power of two, from 2 to 64.
  constexpr Journal(uint16_t start, uint8_t slots, void *content, uint8_t size, uint8_t version = 1)
      : start(start), content(content), slots(slots), size(size), version(version) {}

  // False if no slot is whole, which leaves the content alone.
  bool load();
  // Call it again if the content changes while it is being saved.
  void save(uint8_t copies = 2) {
    copiesLeft = copies;
    step = 0;
  }
  bool isSaving() const { return copiesLeft; }
  // Deals with one byte, and only while the EEPROM is ready. False if there was nothing to do.
  bool advance();
  // For a loaded ring of two: saves again if the other slot is torn, bad or older.
  void mendCopy();
  // Chooses the slot of the next save.
  void skipTo(uint8_t index) { nextNumber += (index - nextNumber) & (slots - 1); }
  // Moves the loaded content to slot 0 and frees the others for another use. It waits for the writes.
  void shrinkToFirstSlot();

 private:
  const uint16_t start;
  void *const content;
  const uint8_t slots;
  const uint8_t size;
  const uint8_t version;
  uint8_t nextNumber = 0;
  uint8_t copiesLeft = 0;
  uint8_t step = 0;

  uint16_t slotOf(uint8_t number) const;
  uint8_t byteAt(uint8_t offset) const;
  bool isWhole(uint16_t slot) const;
};
