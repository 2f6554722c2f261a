#include "LineReader.h"

#include "Lock.h"
#include "Radio.h"

namespace lineReader {
namespace {
constexpr uint8_t LINE_SIZE = 32;
constexpr uint16_t HALF_LINE_TIMEOUT_MS = 2000;
constexpr uint8_t NOTICE_LENGTH = 7;

char text[LINE_SIZE + 1];
uint8_t length;
bool isTooLong;
char heldCheck[CHECK_LENGTH];
uint16_t lastByteAt;

void clearLine() {
  length = 0;
  isTooLong = false;
}

// An HM-10 announces the phone's coming and going with no line end.
bool endsWithModuleNotice() {
  if (length < NOTICE_LENGTH) return false;
  const char *tail = text + length - NOTICE_LENGTH;
  return !memcmp_P(tail, PSTR("OK+CONN"), NOTICE_LENGTH) || !memcmp_P(tail, PSTR("OK+LOST"), NOTICE_LENGTH);
}

// Whole lines of the same kind: "+CONNECTED", "DISCONNECTED", "OK+WAKE", or the ":address" after a notice.
bool isModuleChatter() {
  return text[0] == '+' || text[0] == ':' || !strncmp_P(text, PSTR("OK"), 2) || strstr_P(text, PSTR("CONNECTED"));
}

void append(char byte) {
  if (length == LINE_SIZE) {
    isTooLong = true;
    return;
  }
  // A NUL would hide the rest of the line from the parser.
  text[length++] = byte ? byte : '?';
  if (!endsWithModuleNotice()) return;
  clearLine();
  // Whoever is there now has not answered a challenge.
  lock::endSession();
}

bool passesCheck(uint16_t start) {
  char expected[CHECK_LENGTH];
  check::compose(expected, heldCheck[0], text, length, start);
  return !isTooLong && !memcmp(expected, heldCheck, CHECK_LENGTH);
}

bool finishLine(Line &line) {
  text[length] = '\0';
  if (check::isCheckLine(text, length)) {
    memcpy(heldCheck, text, CHECK_LENGTH);
    return false;
  }
  line = {text, heldCheck[0], isTooLong, false, false};
  if (line.tag == NO_TAG) return !isModuleChatter();

  line.isPlain = passesCheck(check::PLAIN);
  line.isKeyed = lock::isInSession() && passesCheck(lock::checkStartToBoard());
  heldCheck[0] = NO_TAG;
  return line.isPlain || lock::isLocked();
}
}

bool poll(Line &line) {
  const uint16_t now = millis();
  if (uint16_t(now - lastByteAt) > HALF_LINE_TIMEOUT_MS) {
    clearLine();
    heldCheck[0] = NO_TAG;
  }
  for (int byte = radio::read(); byte >= 0; byte = radio::read()) {
    lastByteAt = now;
    if (byte != '\n' && byte != '\r') {
      append(byte);
    } else if (length > 0) {
      const bool isForCaller = finishLine(line);
      clearLine();
      return isForCaller;
    }
  }
  return false;
}
}
