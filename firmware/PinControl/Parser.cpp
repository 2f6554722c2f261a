#include "Parser.h"

#include "Board.h"
#include "Pins.h"
#include "Radio.h"

namespace {
constexpr uint16_t NOT_A_NUMBER = UINT16_MAX;
// Larger and negative numbers stop here, so that none wraps around to a valid one.
constexpr uint16_t TOO_LARGE = UINT16_MAX - 1;
constexpr uint32_t NOT_A_CODE = UINT32_MAX;
constexpr uint32_t LAST_CODE = 0xFFFFFF;
constexpr uint16_t LAST_SERIAL = 9;
constexpr uint16_t LAST_EPOCH = 9999;

uint8_t valueOfHex(char digit) { return digit <= '9' ? digit - '0' : digit - 'A' + 10; }

class Cursor {
 public:
  explicit Cursor(const char *text) : at(text) {}

  // The next character after any spaces, in upper case; 0 at the end.
  char next() {
    skipSpaces();
    return *at ? toupper(*at++) : 0;
  }

  uint16_t number() {
    skipSpaces();
    const bool isNegative = *at == '-';
    if (isNegative) at++;
    if (!isdigit(*at)) return NOT_A_NUMBER;
    uint16_t value = 0;
    for (; isdigit(*at); at++) value = value < TOO_LARGE / 10 ? value * 10 + (*at - '0') : TOO_LARGE;
    return isNegative ? TOO_LARGE : value;
  }

  uint16_t field() { return next() == ',' ? number() : NOT_A_NUMBER; }

  // A code that is too large stays so, and does not wrap around.
  uint32_t codeField() {
    if (next() != ',' || isAtEnd() || !isxdigit(*at)) return NOT_A_CODE;
    uint32_t code = 0;
    for (; isxdigit(*at); at++) {
      if (code <= LAST_CODE) code = code << 4 | valueOfHex(toupper(*at));
    }
    return code;
  }

  // Passes a field that is that letter, and nothing else.
  bool takesField(char letter) {
    Cursor ahead = *this;
    if (ahead.next() != ',' || ahead.next() != letter) return false;
    *this = ahead;
    return true;
  }

  bool isAtEnd() {
    skipSpaces();
    return !*at;
  }

 private:
  const char *at;

  void skipSpaces() {
    while (*at == ' ' || *at == '\t') at++;
  }
};

bool isWithin(uint16_t value, uint16_t least, uint16_t most) { return value >= least && value <= most; }

Refusal parseEpoch(Cursor &cursor, Command &command) {
  command.argument = cursor.number();
  const bool hasPhone = !cursor.isAtEnd();
  if (hasPhone) command.phone = cursor.field();
  if (command.argument == NOT_A_NUMBER || command.phone == NOT_A_NUMBER || cursor.next()) return Refusal::Malformed;
  if (hasPhone && !isWithin(command.phone, NO_PHONE + 1, ANY_PHONE - 1)) return Refusal::OutOfRange;
  return isWithin(command.argument, 1, LAST_EPOCH) ? Refusal::None : Refusal::OutOfRange;
}

Refusal parseBytes(Cursor cursor, uint8_t count, Command &command) {
  for (uint8_t i = 0; i < 2 * count; i++) {
    const char digit = cursor.next();
    if (!isxdigit(digit)) return Refusal::Malformed;
    command.bytes[i / 2] = command.bytes[i / 2] << 4 | valueOfHex(digit);
  }
  command.byteCount = count;
  return cursor.next() ? Refusal::Malformed : Refusal::None;
}

Refusal resolvePin(char family, uint16_t number, Command &command) {
  command.isAnalog = family == 'A';
  command.pin = number;
  // T pages through the digital pins, the radio's among them.
  const bool isPage = command.verb == 'T';
  if (command.isAnalog && !isPage) return number < ANALOG_COUNT ? Refusal::None : Refusal::UnknownPin;
  if (family != 'D' || number > LAST_DIGITAL) return Refusal::UnknownPin;
  if (number < FIRST_DIGITAL) return Refusal::SerialPin;
  if (isPage) return Refusal::None;
  return radio::owns(number) ? Refusal::RadioPin : pins::isTaken(number) ? Refusal::TakenPin : Refusal::None;
}
}

Refusal parse(const char *text, bool isChecked, Command &command) {
  Cursor cursor(text);
  const char verb = command.verb = cursor.next();
  const char afterVerb = cursor.next();
  const bool isKnown = strchr_P(isChecked ? PSTR("MWROVCBXPQNGIFLUTY") : PSTR("MWRH"), verb);
  if (!verb) return Refusal::Malformed;
  if (!isKnown || isalpha(afterVerb)) return Refusal::UnknownCommand;
  if (strchr_P(PSTR("HVCBX"), verb)) return afterVerb ? Refusal::Malformed : Refusal::None;
  if (strchr_P(PSTR("QILY"), verb) && !afterVerb) return Refusal::None;
  if (afterVerb != ',') return Refusal::Malformed;
  if (verb == 'G') return parseEpoch(cursor, command);
  if (verb == 'I') return parseBytes(cursor, lock::ID_BYTES, command);
  if (verb == 'L' && parseBytes(cursor, lock::KEY_BYTES, command) == Refusal::None) return Refusal::None;
  if (strchr_P(PSTR("FLY"), verb)) return parseBytes(cursor, lock::PROOF_BYTES, command);

  const char family = cursor.next();
  const uint16_t number = cursor.number();
  if (number == NOT_A_NUMBER) return family ? Refusal::UnknownPin : Refusal::Malformed;

  uint16_t argument = 0;
  if (verb == 'M') argument = cursor.next() == ',' ? uint8_t(cursor.next()) : NOT_A_NUMBER;
  command.isLong = verb == 'P' && cursor.takesField('S');
  if (verb == 'W' || verb == 'O' || (verb == 'P' && !command.isLong)) argument = cursor.field();
  if (verb == 'U') command.code = cursor.codeField();
  if (command.code == NOT_A_CODE) return Refusal::Malformed;
  const uint16_t serial = verb == 'P' ? cursor.field() : 0;
  if (argument == NOT_A_NUMBER || serial == NOT_A_NUMBER || cursor.next()) return Refusal::Malformed;
  command.argument = argument;
  command.serial = serial;

  const Refusal refusal = resolvePin(family, number, command);
  const bool hasLength = command.isLong || isWithin(argument, SHORTEST_PULSE_MS, LONGEST_PULSE_MS);
  const bool isInRange =
      verb == 'P' ? hasLength && isWithin(serial, 1, LAST_SERIAL) : argument <= UINT8_MAX && command.code <= LAST_CODE;
  return refusal == Refusal::None && !isInRange ? Refusal::OutOfRange : refusal;
}
