// The board's identity, its challenges, and the secrets of a session that a right answer opened.
#pragma once
#include <Arduino.h>

namespace lock {
constexpr uint8_t KEY_BYTES = 10;
constexpr uint8_t ID_BYTES = 4;
constexpr uint8_t CHALLENGE_BYTES = 8;
constexpr uint8_t PROOF_BYTES = 5;

// Defined beside the settings.
bool isAllowed();
bool isLocked();
bool hasId();
// A board that has an identity keeps it.
void offerId(const uint8_t *id);
// Null unlocks.
void setKey(const uint8_t *key);
// True until the EEPROM holds the last new id, key or run of challenges.
bool isSaving();

void makeChallenge();
const uint8_t *challenge();
// Right or wrong, this uses the challenge up.
bool acceptsProof(const uint8_t *proof);
// A listener can learn a session's check, so removing the key takes a second answer to its challenge.
bool acceptsRemoval(const uint8_t *proof);

// True during a locked board's session, which alone has the secrets below.
bool isInSession();
void endSession();
uint16_t checkStartToBoard();
uint16_t checkStartFromBoard();
uint8_t padFor(uint8_t pushNumber);
// Too many failures in a row end the session, so that its checks cannot be found by trying.
void noteFailedCheck();
void noteGoodCommand();
}
