#include "Records.h"

namespace records {
namespace {
Record all[DIGITAL_COUNT];
}

Record &of(uint8_t pin) { return all[pin - FIRST_DIGITAL]; }
}
