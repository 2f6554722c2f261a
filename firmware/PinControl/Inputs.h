// Watches input pins for edges: debounces them, latches short pulses and spots chatter.
#pragma once
#include <Arduino.h>

constexpr uint8_t NO_PIN = 0;

namespace inputs {
void watch(uint8_t pin, bool isWatched);
// With nobody to tell, edges are not kept: they would be stale by the next session.
void scan(bool hasListener);
// The longest-quiet pin with news, among the calm pins or the chattering ones; or NO_PIN.
uint8_t nextWithNews(bool chattering);
// True if the pin has not been reported for about half a second.
bool isQuiet(uint8_t pin);
// The level to report now, which then counts as reported.
bool takeLevel(uint8_t pin);
}
