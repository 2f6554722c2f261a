// What cannot wait for the end of a long computation.
#pragma once

namespace urgent {
// Ends the pulses that are due, and looks at the inputs. Call it about every half millisecond.
void mindPins();
}
