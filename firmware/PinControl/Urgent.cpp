#include "Urgent.h"

#include "Inputs.h"
#include "Pins.h"
#include "Session.h"

namespace urgent {
void mindPins() {
  pins::endDuePulses();
  inputs::scan(session::isOpen());
}
}
