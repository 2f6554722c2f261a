// The check line in front of a line: a tag, then the CRC of the tag and that line in hex.
#pragma once
#include "Board.h"

constexpr char NO_TAG = 0;
// Without its line end.
constexpr uint8_t CHECK_LENGTH = 5;

namespace check {
// Where the CRC starts, except in a locked board's session.
constexpr uint16_t PLAIN = 0xFFFF;

// The digit for the low four bits.
char hexDigit(uint8_t value);
// True if the text has the shape of a command's check line.
bool isCheckLine(const char *text, uint8_t length);
// Fills CHECK_LENGTH characters.
void compose(char *into, char tag, const char *line, uint8_t length, uint16_t start);
}
