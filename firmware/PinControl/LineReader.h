// Turns received bytes into lines, and verifies those that have a check line in front.
#pragma once
#include "Check.h"

struct Line {
  // Valid until the next poll.
  const char *text;
  // The tag of the check in front of it, or NO_TAG for a bare line.
  char tag;
  bool isTooLong;
  // Which check it passed: the one that anybody can make, or that of a locked board's session.
  bool isPlain;
  bool isKeyed;
};

namespace lineReader {
// Reads up to the end of one line. Only a locked board is given a line whose check fails.
bool poll(Line &line);
}
