// The board's key, identity and run number. They are read from RAM, and saved in the background.
#pragma once
#include "Board.h"

namespace memory {
void begin();
// Never waits. Call it before any other writer, which then gets the EEPROM only when this is done.
void service();
// Forgets the key and the identity. The run number goes on.
void clear();

bool isLocked();
void readKey(uint8_t into[10]);
// nullptr unlocks.
void setKey(const uint8_t key[10]);
// Zeros if the board has none.
void readId(uint8_t into[4]);
void setId(const uint8_t id[4]);
// 24 bits that no earlier run has used, provided that nobody uses them before isSaved().
// Every call gives the same number until the next reset or claimAnotherRun().
uint32_t claimRun();
uint32_t claimAnotherRun();
// True once the key, the identity and the run number would outlast a power cut.
bool isSaved();
}
