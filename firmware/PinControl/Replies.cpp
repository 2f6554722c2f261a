#include "Replies.h"

#include "Board.h"
#include "Check.h"
#include "Inputs.h"
#include "Lock.h"
#include "Memory.h"
#include "Pins.h"
#include "Radio.h"
#include "Records.h"
#include "Refusal.h"
#include "Rows.h"
#include "Session.h"
#include "ShortStarts.h"
#include "Uptime.h"
#include "Urgent.h"

namespace {
constexpr uint8_t FLAG_FRESH = 1;
constexpr uint8_t FLAG_LOW_VOLTAGE = 2;
constexpr uint8_t FLAG_SERVO_FAIL_SAFE = 4;
constexpr uint8_t FLAG_PULSE = 8;
constexpr uint8_t FLAG_ALL_OFF = 16;
constexpr uint8_t FLAG_COUNTS = 32;
constexpr uint8_t FLAG_IDENTITY = 64;
constexpr uint8_t FLAG_LOCKABLE = 128;
constexpr uint16_t FLAG_LOCKED = 256;
constexpr uint16_t FLAG_SET_UPS = 512;
constexpr uint16_t ABILITY_FLAGS = FLAG_SERVO_FAIL_SAFE | FLAG_PULSE | FLAG_ALL_OFF | FLAG_COUNTS | FLAG_IDENTITY |
                                   FLAG_SET_UPS | (IS_LOW_VOLTAGE ? FLAG_LOW_VOLTAGE : 0);
constexpr uint8_t LONGEST_PAGE = 49;

struct Writer {
  char *end;

  Writer &text(PGM_P flashText) {
    end += strlen(strcpy_P(end, flashText));
    return *this;
  }

  Writer &number(uint32_t value) {
    end += strlen(ultoa(value, end, 10));
    return *this;
  }

  Writer &field(uint32_t value) { return text(PSTR(",")).number(value); }

  void hexNumberField(uint32_t value, uint8_t leastDigits) {
    uint8_t digits = 0;
    for (uint32_t rest = value; rest || digits < leastDigits; rest >>= 4) digits++;
    *end++ = ',';
    for (uint8_t i = digits; i > 0; i--, value >>= 4) end[i - 1] = check::hexDigit(value);
    end += digits;
  }

  void hexField(const uint8_t *bytes, uint8_t count) {
    *end++ = ',';
    for (uint8_t i = 0; i < count; i++) {
      *end++ = check::hexDigit(bytes[i] >> 4);
      *end++ = check::hexDigit(bytes[i]);
    }
  }
};

uint16_t sampleAnalog(uint8_t channel) {
  // The first conversion after a change of channel still holds charge from the last pin.
  analogRead(channel);
  return analogRead(channel);
}

// One hex digit for every four pins, without the zeros at its end.
void writeTakenPins(Writer &out) {
  Writer field = out;
  field.text(PSTR(",T"));
  for (uint8_t first = FIRST_DIGITAL; first <= LAST_DIGITAL; first += 4) {
    uint8_t bits = 0;
    for (uint8_t i = 0; i < 4; i++) bits |= pins::isTaken(first + i) << i;
    *field.end++ = check::hexDigit(bits);
    if (bits) out = field;
  }
}

void writeAbilities(Writer &out, bool isFresh) {
  const uint16_t lockFlags = (lock::isAllowed() ? FLAG_LOCKABLE : 0) | (lock::isLocked() ? FLAG_LOCKED : 0);
  out.text(PSTR("V," BOARD_NAME)).field(ABILITY_FLAGS | lockFlags | (isFresh ? FLAG_FRESH : 0));
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (radio::owns(pin)) out.text(PSTR(",D")).number(pin);
  }
  writeTakenPins(out);
}

void writeError(Writer &out, Refusal refusal) { out.text(PSTR("E,")).text(describe(refusal)); }

void writeCount(Writer &out, uint8_t pin) {
  // The mode may have changed while this reply was queued.
  if (pins::stateOf(pin).mode != Mode::Input) return writeError(out, Refusal::NotAnInput);
  const Tally &tally = records::of(pin).tally;
  out.text(PSTR("Y")).field(2 * tally.edges + inputs::debouncedLevel(pin));
  out.field(uptime::secondsSince(tally.changedAt));
  if (inputs::hasChattered(pin)) out.field(tally.edgesSinceChatter);
  if (session::phone() == NO_PHONE) return;
  if (inputs::restartsOf(pin)) out.text(PSTR(",R")).number(inputs::restartsOf(pin));
  if (inputs::gaps()) out.text(PSTR(",G")).number(inputs::gaps());
}

void writeDigests(Writer &out) {
  const rows::Digests digests = rows::digest();
  out.text(PSTR("J")).field(session::epoch()).field(shortStarts::isHeldOff());
  out.hexNumberField(digests.ofPins, 8);
  out.hexNumberField(digests.ofLastValues, 8);
  urgent::mindPins();
}

void writeRow(Writer &out, const rows::Row &row) {
  out.hexNumberField(row.setUp.code(), 1);
  if (row.value != NO_VALUE) out.text(PSTR(":")).number(row.value);
  if (row.isUnwritten) out.text(PSTR("/"));
  if (row.last != NO_VALUE) out.number(row.last);
  if (row.isByThisPhone) out.text(PSTR("*"));
}

void writeRows(Writer &out, uint8_t pin) {
  const char *limit = out.end + LONGEST_PAGE;
  out.text(PSTR("C,D")).number(pin);
  for (; pin <= LAST_DIGITAL; pin++) {
    char text[sizeof ",FFFFFF:255/255*"];
    Writer row = {text};
    writeRow(row, rows::of(pin));
    urgent::mindPins();
    const uint8_t length = row.end - text;
    if (length > limit - out.end) return;
    memcpy(out.end, text, length);
    out.end += length;
  }
}

void writePulse(Writer &out, uint8_t pin, uint8_t serial) {
  const uint8_t latest = records::of(pin).pulse.serial;
  const bool isLatest = latest == serial || latest == NO_SERIAL;
  out.text(PSTR("T,D")).number(pin).field(serial).field(isLatest ? pins::pulseMsLeft(pin) : 0);
}

void writeIdentity(Writer &out, bool hasChallenge) {
  uint8_t id[lock::ID_BYTES];
  memory::readId(id);
  out.text(PSTR("S")).hexField(id, sizeof id);
  if (hasChallenge) out.hexField(lock::challenge(), lock::CHALLENGE_BYTES);
}

void writeMaskedInput(Writer &out, uint8_t pin, uint8_t pushNumber) {
  const uint8_t masked = (2 * pin + inputs::takeLevel(pin)) ^ lock::padFor(pushNumber);
  out.text(PSTR("X")).hexField(&masked, 1);
}

void writeLine(Writer &out, const Message &message) {
  const uint8_t pin = message.pin;
  switch (message.reply) {
    case Reply::Hello: out.text(PSTR("OK," BOARD_NAME)); break;
    case Reply::Abilities: writeAbilities(out, message.value); break;
    case Reply::Saved:
    case Reply::Done:
      out.text(PSTR("K"));
      if (message.value) out.field(message.value);
      break;
    case Reply::Beat: out.text(PSTR("B")).field(session::pushTag() - '0'); break;
    case Reply::Closed: out.text(PSTR("Z")).field(message.value); break;
    case Reply::Error: writeError(out, Refusal(message.value)); break;
    case Reply::DigitalInput: out.text(PSTR("D,D")).number(pin).field(inputs::takeLevel(pin)); break;
    case Reply::AnalogInput: out.text(PSTR("A,A")).number(pin).field(sampleAnalog(pin)); break;
    case Reply::Count: writeCount(out, pin); break;
    case Reply::WrittenLevel: out.text(PSTR("D,D")).number(pin).field(message.value); break;
    case Reply::WrittenValue: out.text(PSTR("A,D")).number(pin).field(message.value); break;
    case Reply::Undriven: out.text(PSTR("U,D")).number(pin); break;
    case Reply::Pulse: writePulse(out, pin, message.value); break;
    case Reply::Epoch: out.text(PSTR("J")).field(session::epoch()); break;
    case Reply::Digests: writeDigests(out); break;
    case Reply::Rows: writeRows(out, pin); break;
    case Reply::MaskedInput: writeMaskedInput(out, pin, message.tag - '0'); break;
    case Reply::Identity: writeIdentity(out, message.value); break;
  }
}
}

uint8_t composeFrame(char *frame, const Message &message) {
  char *line = message.tag == NO_TAG ? frame : frame + CHECK_LENGTH + 1;
  Writer out = {line};
  writeLine(out, message);
  if (message.tag != NO_TAG) {
    const bool isKeyed = message.isKeyed && message.reply != Reply::Closed;
    check::compose(frame, message.tag, line, out.end - line, isKeyed ? lock::checkStartFromBoard() : check::PLAIN);
    frame[CHECK_LENGTH] = '\n';
  }
  *out.end++ = '\n';
  return out.end - frame;
}
