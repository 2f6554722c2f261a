#include "Work.h"

#include "Board.h"

#include <avr/cpufunc.h>

#include "Commands.h"
#include "Inputs.h"
#include "Jumper.h"
#include "LineReader.h"
#include "Memory.h"
#include "Outbox.h"
#include "Pins.h"
#include "Pulses.h"
#include "Radio.h"
#include "Session.h"
#include "StartUp.h"
#include "Uptime.h"

namespace work {
namespace {
constexpr uint8_t LONGEST_CATCH_UP_MS = 100;

enum class Stage : uint8_t { SettingUp, PinsStarted, Running };

Stage stage;
bool clears;
uint16_t lastRoundAt;
// A quarter of the time that own code has blocked.
uint8_t owedMs;
// A Leonardo's core calls delay() before setup().
volatile bool isBusy = true;

// Own set-up code goes first, since a pin that the record drives would not show that it was taken.
// If it waits, the record's pins do not wait with it.
void startPins() {
  stage = Stage::PinsStarted;
  pins::noteTaken();
  startUp::begin(clears);
}
}

Busy::Busy() : wasBusy(isBusy) {
  isBusy = true;
  _MemoryBarrier();
  if (stage == Stage::SettingUp) startPins();
}

Busy::~Busy() {
  _MemoryBarrier();
  isBusy = wasBusy;
}

void prepare() {
  // An old Nano's or a Pro's bootloader leaves its LED an output, which would look like own code's.
  pinMode(LED_BUILTIN, INPUT);
  clears = jumper::isFitted();
  pulses::begin();
  memory::begin();
  if (clears) memory::clear();
  radio::prepare();
  isBusy = false;
}

void begin() {
  const Busy busy;
  pins::noteTaken();
  radio::begin();
  inputs::begin();
  outbox::add(NO_TAG, Reply::Hello);
  stage = Stage::Running;
}

void doRound() {
  if (isBusy) return;
  const Busy busy;
  const uint16_t pauseMs = uint16_t(millis()) - lastRoundAt;
  lastRoundAt += pauseMs;
  owedMs = min(owedMs + pauseMs / 4, LONGEST_CATCH_UP_MS);
  pins::endDuePulses();
  pins::followNextPort();
  uptime::advance();
  memory::service();
  startUp::service();
  // A phone must not be told of the pins before it is known which are taken.
  if (stage != Stage::Running) return;
  radio::service();
  // Before any line is read, so that a write held up by a stalled radio meets a closed session.
  session::closeIfSilent();
  inputs::scan(session::isOpen());
  // A pin that is finishing its last servo pulse must not be given a new job yet.
  if (!pulses::isFinishing()) {
    Line line = {};
    if (lineReader::poll(line)) commands::handle(line);
  }
  outbox::sendNext();
}

void catchUp() {
  const uint8_t startedAt = millis();
  do doRound();
  while (uint8_t(uint8_t(millis()) - startedAt) < owedMs);
  owedMs = 0;
}

void guardPins() {
  if (isBusy) return;
  pins::endDuePulses();
  session::closeIfSilent();
}
}
