// Starts the pins as the record says, and gives the record its turns at the EEPROM.
#pragma once
#include "Board.h"

namespace startUp {
// Sets the pins up as recorded, or with `clears` forgets the record.
void begin(bool clears);
// Never waits.
void service();
}
