#include "Parser.h"

#include "Board.h"
#include "Radio.h"

namespace {
constexpr int16_t NOT_A_NUMBER = -1;
// Larger and negative numbers stop here, so that none wraps around to a valid one.
constexpr int16_t TOO_LARGE = 256;

class Cursor {
 public:
  explicit Cursor(const char *text) : at(text) {}

  // The next character after any spaces, in upper case; 0 at the end.
  char next() {
    skipSpaces();
    return *at ? toupper(*at++) : 0;
  }

  int16_t number() {
    skipSpaces();
    const bool isNegative = *at == '-';
    if (isNegative) at++;
    if (!isdigit(*at)) return NOT_A_NUMBER;
    int16_t value = 0;
    for (; isdigit(*at); at++) value = min(value * 10 + (*at - '0'), TOO_LARGE);
    return isNegative ? TOO_LARGE : value;
  }

 private:
  const char *at;

  void skipSpaces() {
    while (*at == ' ' || *at == '\t') at++;
  }
};

Refusal resolvePin(char family, int16_t number, Command &command) {
  command.isAnalog = family == 'A';
  command.pin = number;
  if (command.isAnalog) return number < ANALOG_COUNT ? Refusal::None : Refusal::UnknownPin;
  if (family != 'D' || number > LAST_DIGITAL) return Refusal::UnknownPin;
  if (number < FIRST_DIGITAL) return Refusal::SerialPin;
  return radio::owns(number) ? Refusal::RadioPin : Refusal::None;
}
}

Refusal parse(const char *text, bool isChecked, Command &command) {
  Cursor cursor(text);
  const char verb = command.verb = cursor.next();
  const char afterVerb = cursor.next();
  const bool isKnown = strchr_P(isChecked ? PSTR("MWROVCBX") : PSTR("MWRH"), verb);
  if (!verb) return Refusal::Malformed;
  if (!isKnown || isalpha(afterVerb)) return Refusal::UnknownCommand;
  if (strchr_P(PSTR("HVCBX"), verb)) return afterVerb ? Refusal::Malformed : Refusal::None;
  if (afterVerb != ',') return Refusal::Malformed;

  const char family = cursor.next();
  const int16_t number = cursor.number();
  if (number == NOT_A_NUMBER) return family ? Refusal::UnknownPin : Refusal::Malformed;

  int16_t argument = 0;
  if (verb != 'R') {
    if (cursor.next() != ',') return Refusal::Malformed;
    argument = verb == 'M' ? uint8_t(cursor.next()) : cursor.number();
  }
  if (argument == NOT_A_NUMBER || cursor.next()) return Refusal::Malformed;
  command.argument = argument;

  const Refusal refusal = resolvePin(family, number, command);
  return refusal == Refusal::None && argument == TOO_LARGE ? Refusal::OutOfRange : refusal;
}
