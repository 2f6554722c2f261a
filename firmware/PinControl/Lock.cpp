#include "Lock.h"

#include "Cipher.h"
#include "Memory.h"
#include "Session.h"
#include "Uptime.h"
#include "Urgent.h"

namespace lock {
namespace {
constexpr uint8_t COUNTER_BYTES = 5;
constexpr uint8_t RUN_BYTES = 3;
constexpr uint8_t FOR_CHALLENGE = 1;
constexpr uint8_t FOR_SESSION = 2;
constexpr uint8_t FOR_REMOVAL = 3;
// The slowest radio takes under half of this to bring the proof.
constexpr uint8_t CHALLENGE_SECONDS = 4;
constexpr uint8_t PAD_COUNT = 5;
constexpr uint8_t MOST_FAILURES = 8;

struct Secrets {
  uint8_t toBoard[2];
  uint8_t fromBoard[2];
  uint8_t pads[PAD_COUNT];
};

// The run, the count within it, and a seal by which the app knows its key for this board's.
uint8_t lastChallenge[CHALLENGE_BYTES];
uint32_t challengedAt;
Secrets secrets;
uint8_t failures;
bool hasRun;
bool awaitsProof;
bool awaitsMemory;

void signCounter(uint8_t purpose, uint8_t *mac) {
  uint8_t key[cipher::BLOCK_SIZE] = {};
  uint8_t message[1 + ID_BYTES + COUNTER_BYTES] = {purpose};
  memory::readKey(key);
  memory::readId(message + 1);
  memcpy(message + 1 + ID_BYTES, lastChallenge, COUNTER_BYTES);
  cipher::sign(key, message, sizeof message, mac, urgent::mindPins);
}

void advanceCounter() {
  uint8_t *count = lastChallenge + RUN_BYTES;
  if (hasRun && (++count[1] || ++count[0])) return;
  uint32_t run = hasRun ? memory::claimAnotherRun() : memory::claimRun();
  for (uint8_t i = RUN_BYTES; i > 0; i--, run >>= 8) lastChallenge[i - 1] = run;
  hasRun = awaitsMemory = true;
}

// Every byte is compared, so that the time taken does not tell how many were right.
bool isSameProof(const uint8_t *mac, const uint8_t *proof) {
  uint8_t difference = 0;
  for (uint8_t i = 0; i < PROOF_BYTES; i++) difference |= mac[i] ^ proof[i];
  return !difference;
}

bool isZero(const uint8_t *id) { return !(id[0] | id[1] | id[2] | id[3]); }
}

bool isLocked() { return isAllowed() && memory::isLocked(); }

bool hasId() {
  uint8_t id[ID_BYTES];
  memory::readId(id);
  return !isZero(id);
}

void offerId(const uint8_t *id) {
  if (isZero(id) || hasId()) return;
  memory::setId(id);
  awaitsMemory = true;
}

void setKey(const uint8_t *key) {
  memory::setKey(key);
  awaitsProof = false;
  awaitsMemory = true;
}

bool isSaving() { return awaitsMemory = awaitsMemory && !memory::isSaved(); }

void makeChallenge() {
  advanceCounter();
  uint8_t mac[cipher::BLOCK_SIZE];
  signCounter(FOR_CHALLENGE, mac);
  memcpy(lastChallenge + COUNTER_BYTES, mac, CHALLENGE_BYTES - COUNTER_BYTES);
  challengedAt = uptime::ticks();
  awaitsProof = true;
}

const uint8_t *challenge() { return lastChallenge; }

bool acceptsProof(const uint8_t *proof) {
  if (!awaitsProof || uptime::secondsSince(challengedAt) >= CHALLENGE_SECONDS) return false;
  awaitsProof = false;
  uint8_t mac[cipher::BLOCK_SIZE];
  signCounter(FOR_SESSION, mac);
  if (!isSameProof(mac, proof)) return false;
  memcpy(&secrets, mac + PROOF_BYTES, sizeof secrets);
  failures = 0;
  return true;
}

bool acceptsRemoval(const uint8_t *proof) {
  uint8_t mac[cipher::BLOCK_SIZE];
  signCounter(FOR_REMOVAL, mac);
  return isSameProof(mac, proof);
}

bool isInSession() { return session::isOpen() && isLocked(); }

void endSession() {
  if (isInSession()) session::close();
}

uint16_t checkStartToBoard() { return uint16_t(secrets.toBoard[0]) << 8 | secrets.toBoard[1]; }

uint16_t checkStartFromBoard() { return uint16_t(secrets.fromBoard[0]) << 8 | secrets.fromBoard[1]; }

uint8_t padFor(uint8_t pushNumber) { return secrets.pads[pushNumber % PAD_COUNT]; }

void noteFailedCheck() {
  if (++failures >= MOST_FAILURES) endSession();
}

void noteGoodCommand() { failures = 0; }
}
