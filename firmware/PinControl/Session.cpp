#include "Session.h"

#include "Pins.h"

namespace session {
namespace {
constexpr uint16_t SILENCE_MS = 900;
constexpr uint8_t COMMAND_TAGS = 26;
constexpr uint8_t PUSH_TAGS = 10;
constexpr uint8_t MAX_CREDITS = 4;

bool opened;
bool used;
char lastTag;
uint8_t pushCount;
uint8_t credits;
uint16_t heardAt;
uint16_t keptEpoch;
uint16_t introduced;

void hear(char tag) {
  lastTag = tag;
  heardAt = millis();
  if (credits < MAX_CREDITS) credits++;
}
}

void open(char tag) {
  if (!opened) {
    pushCount = 0;
    credits = MAX_CREDITS;
  }
  opened = used = true;
  hear(tag);
}

void close() {
  opened = false;
  pins::tripFailSafes();
}

void closeIfSilent() {
  if (opened && uint16_t(uint16_t(millis()) - heardAt) > SILENCE_MS) close();
}

bool isOpen() { return opened; }

bool isFresh() { return !used; }

uint16_t epoch() { return keptEpoch; }

void offerEpoch(uint16_t number) {
  if (!keptEpoch) keptEpoch = number;
}

uint16_t phone() { return introduced; }

void introduce(uint16_t phone) { introduced = phone; }

bool advance(char tag) {
  const uint8_t ahead = uint8_t(tag + COMMAND_TAGS - lastTag) % COMMAND_TAGS;
  if (ahead == 0 || ahead > COMMAND_TAGS / 2) return false;
  hear(tag);
  return true;
}

char pushTag() { return '0' + pushCount; }

uint8_t pushCredits() { return opened ? credits : 0; }

void countPush() {
  pushCount = (pushCount + 1) % PUSH_TAGS;
  credits--;
}
}
