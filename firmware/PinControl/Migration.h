// Takes over the pins' record of release 1.1.0, which is version 1 and lies at the same addresses.
#pragma once
#include "Board.h"

namespace migration {
// Reads it into the set-ups and last values, and writes nothing. False if there is none.
bool load();
// Replaces it, and waits for the writes. A power cut in any of them leaves one version whole.
void finish();
}
