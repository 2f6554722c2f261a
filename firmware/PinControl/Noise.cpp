#include "Noise.h"

namespace noise {
namespace {
constexpr uint8_t ANSWERS_PER_STREAK = 3;
// Longer than a module takes to answer, shorter than a person takes to type again.
constexpr uint16_t PAUSE_MS = 1000;

uint8_t answered;
uint32_t lastLineAt;
}

bool mayAnswer() {
  const uint32_t now = millis();
  if (now - lastLineAt > PAUSE_MS) endStreak();
  lastLineAt = now;
  if (answered == ANSWERS_PER_STREAK) return false;
  answered++;
  return true;
}

void endStreak() { answered = 0; }
}
