#include "Rows.h"

#include "LastValues.h"
#include "Session.h"
#include "SetUps.h"
#include "Urgent.h"

namespace rows {
namespace {
constexpr uint32_t CRC32_POLYNOMIAL = 0xEDB88320;
constexpr uint8_t PINS_AT_A_TIME = 4;

// Takes the low bit first, and so the low byte.
uint32_t addBits(uint32_t crc, uint32_t bits, uint8_t count) {
  crc ^= bits;
  while (count--) {
    const bool isOdd = crc & 1;
    crc >>= 1;
    if (isOdd) crc ^= CRC32_POLYNOMIAL;
  }
  return crc;
}
}

Row of(uint8_t pin) {
  Row row = {setUps::of(pin), NO_VALUE, false, NO_VALUE, false};
  const PinState &state = pins::stateOf(pin);
  if (!row.setUp.exists() || !state.isOutput()) return row;
  if (state.isDriven) row.value = state.value;
  if (lastValues::isWritten(pin)) return row;
  const uint16_t writer = lastValues::writerOf(pin);
  row.isUnwritten = true;
  row.last = row.setUp.valueAt(lastValues::distanceOf(pin));
  row.isByThisPhone = writer == ANY_PHONE || (writer != NO_PHONE && writer == session::phone());
  return row;
}

Digests digest() {
  uint32_t ofPins = UINT32_MAX;
  uint32_t ofLastValues = UINT32_MAX;
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) {
    if ((pin - FIRST_DIGITAL) % PINS_AT_A_TIME == 0) urgent::mindPins();
    const Row row = of(pin);
    ofPins = addBits(addBits(ofPins, row.setUp.code(), 24), row.value + 1, 16);
    ofLastValues = addBits(ofLastValues, row.last + 1, 16);
  }
  urgent::mindPins();
  return {~ofPins, ~ofLastValues};
}
}
