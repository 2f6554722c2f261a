// Shares the wire to the phone between replies and pushed inputs, one frame at a time.
#pragma once
#include "Replies.h"

namespace outbox {
void add(char tag, Reply reply, uint8_t pin = 0, uint8_t value = 0);
void sendNext();
}
