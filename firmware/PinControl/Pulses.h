// PWM and servo signals. Timer1 times the servos and still drives its own two PWM pins, so any
// mix of the two works.
#pragma once
#include "Board.h"

namespace pulses {
void begin();
// The pin must already be an output.
void writePwm(uint8_t pin, uint8_t previous, uint8_t duty);
void writeServo(uint8_t pin, uint8_t degrees);
// Makes the pin an input. A pulse under way ends first: cut short, it would jerk the servo.
void releaseServo(uint8_t pin);
bool isFinishing();
}
