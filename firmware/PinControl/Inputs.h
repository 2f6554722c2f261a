// Watches input pins for edges: debounces and counts them, latches short pulses and spots chatter.
#pragma once
#include "Board.h"

namespace inputs {
void begin();
void watch(uint8_t pin, bool isWatched);
// A muted pin is counted, but has no news.
void mute(uint8_t pin, bool isMuted);
void restartCount(uint8_t pin);
// How often the pin's count has begun anew, modulo 256.
uint8_t restartsOf(uint8_t pin);
void forgetRestarts();
// With nobody to tell, edges are only counted: as news they would be stale by the next session.
void scan(bool hasListener);
// The longest-quiet pin with news, among the calm pins or the chattering ones; or NO_PIN.
uint8_t nextWithNews(bool chattering);
// True if the pin has not been reported for about half a second.
bool isQuiet(uint8_t pin);
// The level to report now, which then counts as reported.
bool takeLevel(uint8_t pin);
bool debouncedLevel(uint8_t pin);
// True if the pin has chattered since its count began.
bool hasChattered(uint8_t pin);
// How often the scans have paused for long enough to miss a pulse of 2 ms, modulo 65536.
uint16_t gaps();
}
