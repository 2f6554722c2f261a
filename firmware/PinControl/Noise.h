// Bounds the errors sent for lines that are no command. A module that echoes, or says ERROR to
// each line, would otherwise trade errors with the board for ever.
#pragma once
#include <Arduino.h>

namespace noise {
// Counts one such line. False once there have been a few in quick succession.
bool mayAnswer();
void endStreak();
}
