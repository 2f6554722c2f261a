// A coarse clock for dating edges. It wraps after 17 years, where millis() does after 49 days.
#pragma once
#include <Arduino.h>

namespace uptime {
void advance();
uint32_t ticks();
uint32_t secondsSince(uint32_t then);
}
