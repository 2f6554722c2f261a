#include "Replies.h"

#include "Board.h"
#include "Check.h"
#include "Inputs.h"
#include "Radio.h"
#include "Refusal.h"
#include "Session.h"

namespace {
constexpr uint8_t FLAG_FRESH = 1;
constexpr uint8_t FLAG_LOW_VOLTAGE = 2;
constexpr uint8_t FLAG_SERVO_FAIL_SAFE = 4;
constexpr uint8_t ABILITY_FLAGS = FLAG_SERVO_FAIL_SAFE | (IS_LOW_VOLTAGE ? FLAG_LOW_VOLTAGE : 0);

struct Writer {
  char *end;

  Writer &text(PGM_P flashText) {
    end += strlen(strcpy_P(end, flashText));
    return *this;
  }

  Writer &number(uint16_t value) {
    end += strlen(utoa(value, end, 10));
    return *this;
  }

  Writer &field(uint16_t value) { return text(PSTR(",")).number(value); }
};

uint16_t sampleAnalog(uint8_t channel) {
  // The first conversion after a change of channel still holds charge from the last pin.
  analogRead(channel);
  return analogRead(channel);
}

void writeAbilities(Writer &out, bool isFresh) {
  out.text(PSTR("V," BOARD_NAME)).field(ABILITY_FLAGS | (isFresh ? FLAG_FRESH : 0));
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if (radio::owns(pin)) out.text(PSTR(",D")).number(pin);
  }
}

void writeLine(Writer &out, const Message &message) {
  const uint8_t pin = message.pin;
  switch (message.reply) {
    case Reply::Hello: out.text(PSTR("OK," BOARD_NAME)); break;
    case Reply::Abilities: writeAbilities(out, message.value); break;
    case Reply::Done:
      out.text(PSTR("K"));
      if (message.value) out.field(message.value);
      break;
    case Reply::Beat: out.text(PSTR("B")).field(session::pushTag() - '0'); break;
    case Reply::Closed: out.text(PSTR("Z")).field(message.value); break;
    case Reply::Error: out.text(PSTR("E,")).text(describe(Refusal(message.value))); break;
    case Reply::DigitalInput: out.text(PSTR("D,D")).number(pin).field(inputs::takeLevel(pin)); break;
    case Reply::AnalogInput: out.text(PSTR("A,A")).number(pin).field(sampleAnalog(pin)); break;
    case Reply::WrittenLevel: out.text(PSTR("D,D")).number(pin).field(message.value); break;
    case Reply::WrittenValue: out.text(PSTR("A,D")).number(pin).field(message.value); break;
    case Reply::Undriven: out.text(PSTR("U,D")).number(pin); break;
  }
}
}

uint8_t composeFrame(char *frame, const Message &message) {
  char *line = message.tag == NO_TAG ? frame : frame + CHECK_LENGTH + 1;
  Writer out = {line};
  writeLine(out, message);
  if (message.tag != NO_TAG) {
    check::compose(frame, message.tag, line, out.end - line);
    frame[CHECK_LENGTH] = '\n';
  }
  *out.end++ = '\n';
  return out.end - frame;
}
