// Who wrote a pin. The numbers between these two are phones.
#pragma once
#include <Arduino.h>

// Own code, a terminal, or an app that has introduced no phone.
constexpr uint16_t NO_PHONE = 0;
// Release 1.1.0 did not keep the pin's value, so whichever phone remembers one may restore it.
constexpr uint16_t ANY_PHONE = 4095;
