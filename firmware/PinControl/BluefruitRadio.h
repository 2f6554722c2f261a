// A Bluefruit LE module on SPI, spoken to in SDEP. Each call moves one packet at most, and a
// module that is not ready is tried again on a later pass.
#pragma once
#include <SPI.h>

#include "Radio.h"
#include "SharedBus.h"

namespace radio {
namespace {
constexpr uint8_t RESET_PIN = 4;
constexpr uint8_t IRQ_PIN = 7;
constexpr uint8_t SELECT_PIN = 8;

constexpr uint8_t TYPE_COMMAND = 0x10;
constexpr uint8_t TYPE_RESPONSE = 0x20;
constexpr uint8_t NOT_READY = 0xFE;
constexpr uint8_t OVER_READ = 0xFF;
constexpr uint16_t SEND_DATA = 0x0A01;
constexpr uint16_t FETCH_DATA = 0x0A02;
constexpr uint8_t MORE_FOLLOWS = 0x80;
constexpr uint8_t PAYLOAD_SIZE = 16;

constexpr uint16_t RESET_PULSE_MS = 10;
constexpr uint16_t START_UP_MS = 1000;
constexpr uint16_t FETCH_EVERY_MS = 4;
constexpr uint16_t RESPONSE_TIMEOUT_MS = 250;
constexpr uint8_t SELECT_SETUP_US = 100;

enum class Phase : uint8_t { Resetting, StartingUp, Idle, AwaitingResponse };

Phase phase;
uint16_t phaseSince;
uint16_t fetchedAt;
bool sentLast;
char outgoing[FRAME_SIZE];
uint8_t outgoingCount, outgoingSent;
uint8_t incoming[PAYLOAD_SIZE];
uint8_t incomingCount, incomingRead;

uint16_t msSince(uint16_t then) { return uint16_t(millis()) - then; }

void enter(Phase next) {
  phase = next;
  phaseSince = millis();
}

void select() {
  SPI.beginTransaction(SPISettings(2000000, MSBFIRST, SPI_MODE0));
  digitalWrite(SELECT_PIN, LOW);
  delayMicroseconds(SELECT_SETUP_US);
}

void deselect() {
  digitalWrite(SELECT_PIN, HIGH);
  SPI.endTransaction();
}

bool sendCommand(uint16_t id, const char *payload, uint8_t count) {
  select();
  const bool accepted = SPI.transfer(TYPE_COMMAND) != NOT_READY;
  if (accepted) {
    SPI.transfer(lowByte(id));
    SPI.transfer(highByte(id));
    SPI.transfer(count);
    for (uint8_t i = 0; i < count; i++) SPI.transfer(payload[i]);
    enter(Phase::AwaitingResponse);
  }
  deselect();
  return accepted;
}

void receivePacket() {
  select();
  const uint8_t type = SPI.transfer(0xFF);
  if (type != NOT_READY && type != OVER_READ) {
    const uint8_t idLow = SPI.transfer(0xFF);
    const uint16_t id = word(SPI.transfer(0xFF), idLow);
    const uint8_t length = SPI.transfer(0xFF);
    const uint8_t count = length & ~MORE_FOLLOWS;
    const bool isResponse = type == TYPE_RESPONSE && count <= PAYLOAD_SIZE;
    if (isResponse) {
      for (uint8_t i = 0; i < count; i++) incoming[i] = SPI.transfer(0xFF);
      incomingRead = 0;
      incomingCount = id == FETCH_DATA ? count : 0;
    }
    enter(isResponse && (length & MORE_FOLLOWS) ? Phase::AwaitingResponse : Phase::Idle);
  }
  deselect();
}

// Sending and fetching take turns, so that a busy board still hears the phone.
void startExchange() {
  const uint8_t left = outgoingCount - outgoingSent;
  const bool fetchIsDue = msSince(fetchedAt) >= FETCH_EVERY_MS;
  if (left > 0 && !(sentLast && fetchIsDue)) {
    const uint8_t count = min(left, PAYLOAD_SIZE);
    if (!sendCommand(SEND_DATA, outgoing + outgoingSent, count)) return;
    outgoingSent += count;
    sentLast = true;
  } else if (fetchIsDue && sendCommand(FETCH_DATA, nullptr, 0)) {
    fetchedAt = millis();
    sentLast = false;
  }
}
}

void prepare() {
  digitalWrite(SELECT_PIN, HIGH);
  pinMode(SELECT_PIN, OUTPUT);
}

void begin() {
  sharedBus::begin();
  SPI.begin();
  pinMode(RESET_PIN, OUTPUT);
  enter(Phase::Resetting);
}

void service() {
  if (!sharedBus::isFree()) return;
  switch (phase) {
    case Phase::Resetting:
      if (msSince(phaseSince) <= RESET_PULSE_MS) return;
      digitalWrite(RESET_PIN, HIGH);
      return enter(Phase::StartingUp);
    case Phase::StartingUp:
      if (msSince(phaseSince) > START_UP_MS + 2) enter(Phase::Idle);
      return;
    case Phase::Idle:
    case Phase::AwaitingResponse:
      if (incomingRead < incomingCount) return;
      // Also when idle: a response that came after its timeout must not pass for the next one.
      if (digitalRead(IRQ_PIN)) return receivePacket();
      if (phase == Phase::Idle || msSince(phaseSince) > RESPONSE_TIMEOUT_MS) startExchange();
  }
}

int read() { return incomingRead < incomingCount ? incoming[incomingRead++] : -1; }

bool isReady() { return outgoingSent == outgoingCount; }

void write(const char *bytes, uint8_t count) {
  memcpy(outgoing, bytes, count);
  outgoingCount = count;
  outgoingSent = 0;
}

// SS counts too: as a low input it would take the chip out of SPI master mode.
bool owns(uint8_t pin) {
  return pin == RESET_PIN || pin == IRQ_PIN || pin == SELECT_PIN || pin == SS || pin == MOSI ||
         pin == MISO || pin == SCK;
}
}
