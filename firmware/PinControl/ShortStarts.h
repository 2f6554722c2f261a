// Counts starts that ended within two seconds, as when a load browns the board out on switching on.
#pragma once

namespace shortStarts {
// Marks this start, and waits for that one write. After three in a row it holds the start off instead.
void count();
bool isHeldOff();
bool hasLasted();
// Forgets them once this start has lasted. Only while the EEPROM is ready; false if it has nothing to do.
bool advance();
}
