// A module on the hardware UART. SoftwareSerial would block interrupts and distort servo pulses.
#pragma once
#include "Radio.h"

#if defined(ARDUINO_AVR_FEATHER32U4)
#error "A Feather's radio is on SPI: set MODULE to BLUEFRUIT_SPI"
#endif

static_assert(BAUD_RATE >= 9600 && BAUD_RATE <= 115200, "BAUD_RATE must be from 9600 to 115200");
static_assert(SERIAL_TX_BUFFER_SIZE > FRAME_SIZE, "A frame must fit the buffer, or writing would block");

#if defined(__AVR_ATmega32U4__)
#define MODULE_PORT Serial1
#else
#define MODULE_PORT Serial
#endif

namespace radio {
void prepare() {}
void begin() { MODULE_PORT.begin(BAUD_RATE); }
void service() {}
int read() { return MODULE_PORT.read(); }
bool isReady() { return MODULE_PORT.availableForWrite() == SERIAL_TX_BUFFER_SIZE - 1; }
void write(const char *bytes, uint8_t count) { MODULE_PORT.write(bytes, count); }
bool owns(uint8_t) { return false; }
}
