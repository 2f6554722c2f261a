#include "Pulses.h"

#include <util/atomic.h>

#include "Work.h"

// Each period of Timer1 is one servo's pulse, or padding up to the 20 ms frame. The overflow
// interrupt switches the servo pins, and scales the compare values to each period's length.
namespace pulses {
namespace {
constexpr uint8_t TICKS_PER_US = F_CPU / 8000000L;
constexpr uint16_t SHORTEST_PULSE = 544 * TICKS_PER_US;
constexpr uint16_t LONGEST_PULSE = 2400 * TICKS_PER_US;
constexpr uint16_t PADDING = 2000 * TICKS_PER_US;
constexpr uint16_t FRAME = 20000U * TICKS_PER_US;
// Edges wait for this tick, so that a serial or millis interrupt in front does not shake the servo.
constexpr uint8_t EDGE_TICK = 32;

struct Period {
  volatile uint8_t *port;
  uint8_t mask;
  // 0 for padding, and in a free slot.
  uint8_t pin;
  uint16_t ticks;
};

Period servos[PWM_COUNT];
Period running, upcoming;
uint8_t nextSlot;
uint16_t frameLeft;
volatile uint8_t dutyA, dutyB;
volatile uint8_t pinToRelease;

// Padding switches no bit of a scratch register, so the interrupt needs no branch before its edges.
Period padding(uint16_t ticks) { return {&GPIOR0, 0, 0, ticks}; }

Period planPeriod() {
  for (;;) {
    while (nextSlot < PWM_COUNT) {
      const Period &servo = servos[nextSlot++];
      if (servo.pin) return servo;
    }
    if (frameLeft >= SHORTEST_PULSE) return padding(frameLeft < PADDING + SHORTEST_PULSE ? frameLeft : PADDING);
    nextSlot = 0;
    frameLeft = FRAME;
  }
}

// duty / 255 of the period, without a division.
uint16_t compareValue(uint8_t duty) { return (uint32_t(upcoming.ticks) * (duty * 257U)) >> 16; }

bool isSteady(uint8_t duty) { return duty == 0 || duty == 255; }

void modulate(uint8_t pin, uint8_t duty) {
  switch (digitalPinToTimer(pin)) {
    case TIMER1A:
      dutyA = duty;
      TCCR1A |= _BV(COM1A1);
      break;
    case TIMER1B:
      dutyB = duty;
      TCCR1A |= _BV(COM1B1);
      break;
    default: analogWrite(pin, duty);
  }
}

Period *slotOf(uint8_t pin) {
  for (Period &servo : servos) {
    if (servo.pin == pin) return &servo;
  }
  return nullptr;
}
}

ISR(TIMER1_OVF_vect) {
  while (TCNT1 < EDGE_TICK) continue;
  *running.port &= ~running.mask;
  *upcoming.port |= upcoming.mask;
  running = upcoming;
  // ICR1 applies to this period, while the buffered compare values apply to the next.
  ICR1 = running.ticks - 1;
  if (pinToRelease) pinMode(pinToRelease, INPUT);
  pinToRelease = 0;
  upcoming = planPeriod();
  frameLeft -= min(frameLeft, upcoming.ticks);
  OCR1A = compareValue(dutyA);
  OCR1B = compareValue(dutyB);
  work::guardPins();
}

void begin() {
  running = upcoming = padding(PADDING);
  TCCR1B = 0;
  TCNT1 = 0;
  // Fast PWM with TOP in ICR1, at an eighth of the clock. ICR1 takes a write only in such a mode.
  TCCR1A = _BV(WGM11);
  TCCR1B = _BV(WGM13) | _BV(WGM12);
  ICR1 = PADDING - 1;
  TCCR1B |= _BV(CS11);
  TIMSK1 = _BV(TOIE1);
}

void writePwm(uint8_t pin, uint8_t previous, uint8_t duty) {
  if (!isSteady(duty)) return modulate(pin, duty);
  // A restarted channel runs one period on its old compare value, so leave the smallest behind.
  if (!isSteady(previous)) modulate(pin, 1);
  digitalWrite(pin, duty ? HIGH : LOW);
}

void writeServo(uint8_t pin, uint8_t degrees) {
  const Period pulse = {portOutputRegister(digitalPinToPort(pin)), digitalPinToBitMask(pin), pin,
                        uint16_t(map(degrees, 0, 180, SHORTEST_PULSE, LONGEST_PULSE))};
  Period *slot = slotOf(pin);
  if (!slot) slot = slotOf(0);
  ATOMIC_BLOCK(ATOMIC_RESTORESTATE) { *slot = pulse; }
}

void releaseServo(uint8_t pin) {
  Period *slot = slotOf(pin);
  if (!slot) return;
  ATOMIC_BLOCK(ATOMIC_RESTORESTATE) {
    slot->pin = 0;
    if (upcoming.pin == pin) upcoming = padding(upcoming.ticks);
    // Only one servo is ever in mid-pulse, so any number can be released together.
    if (running.pin == pin) pinToRelease = pin;
    else pinMode(pin, INPUT);
  }
}

bool isFinishing() { return pinToRelease; }
}
