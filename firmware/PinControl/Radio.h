// The byte stream to the phone. SerialRadio.h or BluefruitRadio.h implements it.
#pragma once
#include <Arduino.h>

// The longest check line and reply together.
constexpr uint8_t FRAME_SIZE = 58;

namespace radio {
// Before and after the owner's set-up code.
void prepare();
void begin();
void service();
// The next received byte, or -1.
int read();
// True once the last frame has left, so that the next can be chosen as late as possible.
bool isReady();
void write(const char *bytes, uint8_t count);
bool owns(uint8_t pin);
}
