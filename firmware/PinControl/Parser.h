// Reads a command out of a line. Letter case and spaces around fields do not matter.
#pragma once
#include "Refusal.h"

struct Command {
  char verb;
  bool isAnalog;
  uint8_t pin;
  // The mode letter of M, the value of W or the options of O.
  uint8_t argument;
};

// Verbs beyond H, M, W and R exist only behind a check line.
Refusal parse(const char *text, bool isChecked, Command &command);
