// The app's hold on the board. Silence closes it, which trips the fail-safe, and nothing
// is obeyed again until the app has opened a new one and so knows of the trip.
#pragma once
#include <Arduino.h>

namespace session {
void open(char tag);
void close();
void closeIfSilent();
bool isOpen();
// True from boot until the first session, by which an app learns of the reset.
bool isFresh();
// The first number given since boot, by which an app knows that the counts have run on.
uint16_t epoch();
void offerEpoch(uint16_t number);
// The phone that has introduced itself, or NO_PHONE. It is kept when the session closes.
uint16_t phone();
void introduce(uint16_t phone);
// Accepts a command's tag, unless it is a repeat of one already seen.
bool advance(char tag);
// The tag that the next pushed input will carry.
char pushTag();
// How many pushes may leave now. Each good command grants one, so pushes go no faster than the
// radio carries commands, and cannot pile up in the module ahead of a reply.
uint8_t pushCredits();
void countPush();
}
