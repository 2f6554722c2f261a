// Companion sketch of the Arduino Pin Control app. It needs no library installed.

// ---- Settings ---------------------------------------------------------------
// SERIAL_MODULE: HM-10 and clones, HM-11, Bluefruit UART, BLE Mini, on pins 0 and 1.
// BLUEFRUIT_SPI: Bluefruit SPI Friend, Bluefruit Shield, Feather 32u4 Bluefruit.
#define MODULE SERIAL_MODULE
// A serial module's speed: 9600 for most, 57600 for BLE Mini, 115200 for some clones.
#define BAUD_RATE 9600
// 0 keeps every phone from locking this board, as for a class set.
#define ALLOW_LOCK 1

// ---- Your own code ----------------------------------------------------------
#include <Arduino.h>

// If the compiler finds a name of yours in the sketch too, rename yours.
// Your code may use delay(). It works the app's pins with these calls:
namespace pins {
void turnOn(long pin);
void turnOff(long pin);
void write(long pin, long value);
}
bool levelOf(long pin);

// Runs once. A pin that it makes an output or pulls up is yours, and the app leaves it alone.
void mySetup() {
}

// Runs over and over.
void myLoop() {
}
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

#include "Lock.h"
#include "Work.h"

bool lock::isAllowed() { return ALLOW_LOCK; }

void setup() {
  work::prepare();
  mySetup();
  work::begin();
}

void loop() {
  work::catchUp();
  myLoop();
}

// delay() calls this as it waits. With interrupts off, its caller is counting microseconds.
void yield() {
  if (bit_is_set(SREG, SREG_I)) work::doRound();
}
