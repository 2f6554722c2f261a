// The wire from pin 0 to pin 1 by which whoever holds the board clears it.
#pragma once

namespace jumper {
// Only before the UART starts.
bool isFitted();
}
