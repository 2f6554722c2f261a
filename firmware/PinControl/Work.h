// The sketch's work, and how it shares the processor with its owner's code.
#pragma once

namespace work {
// Before and after the owner's set-up code.
void prepare();
void begin();
// Never waits.
void doRound();
// One round, or more for the lines that have piled up while own code blocked.
void catchUp();
// For a timer's interrupt: ends pulses and trips the fail-safes while own code blocks.
void guardPins();

// While one exists the pins' states are in use, and the calls above do nothing.
class Busy {
 public:
  Busy();
  ~Busy();

 private:
  const bool wasBusy;
};
}
