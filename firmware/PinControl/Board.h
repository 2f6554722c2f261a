// What the chip being compiled for offers. Include it before any AVR header, so that another
// board meets the message below and not a missing file.
#pragma once
#include <Arduino.h>

#if defined(__AVR_ATmega2560__)
#define BOARD_NAME "MEGA"
#elif defined(__AVR_ATmega32U4__)
#define BOARD_NAME "LEONARDO"
#elif !defined(__AVR_ATmega328P__)
#error "Pin Control needs an Uno R3, classic Nano or Pro (ATmega328P), Mega 2560, Leonardo or Feather 32u4. It cannot run on an Uno R4, Nano 33, Nano Every or ESP32."
#elif defined(ARDUINO_AVR_NANO)
#define BOARD_NAME "NANO"
#elif defined(ARDUINO_AVR_PRO)
#define BOARD_NAME "PRO"
#else
#define BOARD_NAME "UNO"
#endif

static_assert(F_CPU == 16000000L || F_CPU == 8000000L, "Servo timing needs an 8 or 16 MHz board");

// D0 and D1 carry the serial port.
constexpr uint8_t NO_PIN = 0;
constexpr uint8_t FIRST_DIGITAL = 2;

#if defined(__AVR_ATmega2560__)
constexpr uint8_t LAST_DIGITAL = 53;
constexpr uint8_t ANALOG_COUNT = 16;
constexpr uint8_t PWM_COUNT = 15;
#else
constexpr uint8_t LAST_DIGITAL = 13;
constexpr uint8_t PWM_COUNT = 7;
#if defined(ARDUINO_AVR_NANO)
constexpr uint8_t ANALOG_COUNT = 8;
#else
constexpr uint8_t ANALOG_COUNT = 6;
#endif
#endif

constexpr uint8_t DIGITAL_COUNT = LAST_DIGITAL - FIRST_DIGITAL + 1;

// Every supported 8 MHz board runs at 3.3 V.
constexpr bool IS_LOW_VOLTAGE = F_CPU == 8000000L;

// Unlike digitalRead, this leaves PWM on the pin running.
inline bool readLevel(uint8_t pin) {
  return *portInputRegister(digitalPinToPort(pin)) & digitalPinToBitMask(pin);
}

inline bool isOutput(uint8_t pin) { return *portModeRegister(digitalPinToPort(pin)) & digitalPinToBitMask(pin); }

// Driven high, or as an input pulled up.
inline bool isSetHigh(uint8_t pin) { return *portOutputRegister(digitalPinToPort(pin)) & digitalPinToBitMask(pin); }
