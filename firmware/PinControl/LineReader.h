// Turns received bytes into lines, and verifies those that have a check line in front.
#pragma once
#include "Check.h"

struct Line {
  // Valid until the next poll.
  const char *text;
  // The tag of the good check in front of it, or NO_TAG for a bare line.
  char tag;
  bool isTooLong;
};

namespace lineReader {
// Reads up to the end of one line. A line whose check fails is never returned.
bool poll(Line &line);
}
