// Counts starts that ended within two seconds, as when a load browns the board out on switching on.
#pragma once

namespace shortStarts {
// False after three in a row. Otherwise it counts this start, and waits for that one write.
bool admit();
// Forgets them once this start has lasted. Only while the EEPROM is ready; false if it has nothing to do.
bool advance();
}
