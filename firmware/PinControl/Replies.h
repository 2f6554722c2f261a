// The text of every line that the board sends.
#pragma once
#include <Arduino.h>

enum class Reply : uint8_t {
  Hello,
  Abilities,
  Done,
  Beat,
  Closed,
  Error,
  // Inputs are sampled as the line leaves, so that no reply is older than a push ahead of it.
  DigitalInput,
  AnalogInput,
  Count,
  WrittenLevel,
  WrittenValue,
  Undriven,
  Pulse,
  Epoch,
  Digests,
  Rows,
  MaskedInput,
  // These two wait for the EEPROM.
  Identity,
  Saved,
};

struct Message {
  char tag;
  Reply reply;
  // True if it belongs to a locked board's session.
  bool isKeyed : 1;
  uint8_t pin : 7;
  uint8_t value;
};

// Writes the line, with its check line if it has a tag, and returns their length.
uint8_t composeFrame(char *frame, const Message &message);
