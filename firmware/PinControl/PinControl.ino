// Companion sketch of the Arduino Pin Control app. It needs no library installed.

// ---- Settings ---------------------------------------------------------------
// SERIAL_MODULE: HM-10 and clones, HM-11, Bluefruit UART, BLE Mini, on pins 0 and 1.
// BLUEFRUIT_SPI: Bluefruit SPI Friend, Bluefruit Shield, Feather 32u4 Bluefruit.
#define MODULE SERIAL_MODULE
// A serial module's speed: 9600 for most, 57600 for BLE Mini, 115200 for some clones.
#define BAUD_RATE 9600
// 0 keeps every phone from locking this board, as for a class set.
#define ALLOW_LOCK 1
// -----------------------------------------------------------------------------

#define SERIAL_MODULE 1
#define BLUEFRUIT_SPI 2

#include "Board.h"
#include "Radio.h"

#if MODULE == SERIAL_MODULE
#include "SerialRadio.h"
#elif MODULE == BLUEFRUIT_SPI
#include "BluefruitRadio.h"
#else
#error "MODULE must be SERIAL_MODULE or BLUEFRUIT_SPI"
#endif

#include "Commands.h"
#include "Inputs.h"
#include "Jumper.h"
#include "LineReader.h"
#include "Lock.h"
#include "Memory.h"
#include "Outbox.h"
#include "Pins.h"
#include "Pulses.h"
#include "Session.h"
#include "StartUp.h"
#include "Uptime.h"

bool lock::isAllowed() { return ALLOW_LOCK; }

void setup() {
  const bool clears = jumper::isFitted();
  pulses::begin();
  memory::begin();
  if (clears) memory::clear();
  startUp::begin(clears);
  radio::begin();
  outbox::add(NO_TAG, Reply::Hello);
}

void loop() {
  pins::endDuePulses();
  uptime::advance();
  memory::service();
  startUp::service();
  radio::service();
  // Before any line is read, so that a write held up by a stalled radio meets a closed session.
  session::closeIfSilent();
  inputs::scan(session::isOpen());
  // A pin that is finishing its last servo pulse must not be given a new job yet.
  if (!pulses::isFinishing()) {
    Line line = {};
    if (lineReader::poll(line)) commands::handle(line);
  }
  // Your own code goes here. It must never wait: meanwhile the fail-safe cannot act.
  outbox::sendNext();
}
