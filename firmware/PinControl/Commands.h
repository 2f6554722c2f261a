// Decides which lines to obey, carries them out and queues their replies.
#pragma once
#include "LineReader.h"

namespace commands {
void handle(const Line &line);
}
