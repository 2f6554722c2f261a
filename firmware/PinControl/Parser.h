// Reads a command out of a line. Letter case and spaces around fields do not matter.
#pragma once
#include "Lock.h"
#include "Refusal.h"

struct Command {
  char verb;
  bool isAnalog;
  // NO_PIN for a Q of all pins.
  uint8_t pin;
  // The mode letter of M, the value of W, the options of O, the length of P or the epoch of G.
  uint16_t argument;
  // P lasts for the seconds of the pin's set-up.
  bool isLong;
  uint8_t serial;
  // NO_PHONE for a G that introduces none.
  uint16_t phone;
  // The set-up of U.
  uint32_t code;
  // The id of I, the key of L, or the proof of F, L or Y.
  uint8_t byteCount;
  uint8_t bytes[lock::KEY_BYTES];
};

// Verbs beyond H, M, W and R exist only behind a check line.
Refusal parse(const char *text, bool isChecked, Command &command);
