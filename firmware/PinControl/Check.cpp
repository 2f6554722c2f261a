#include "Check.h"

#include <util/crc16.h>

namespace check {
char hexDigit(uint8_t value) { return pgm_read_byte(PSTR("0123456789ABCDEF") + (value & 0xF)); }

bool isCheckLine(const char *text, uint8_t length) {
  if (length != CHECK_LENGTH || !islower(text[0])) return false;
  for (uint8_t i = 1; i < CHECK_LENGTH; i++) {
    if (!isxdigit(text[i]) || islower(text[i])) return false;
  }
  return true;
}

void compose(char *into, char tag, const char *line, uint8_t length, uint16_t start) {
  uint16_t crc = _crc_xmodem_update(start, tag);
  for (uint8_t i = 0; i < length; i++) crc = _crc_xmodem_update(crc, line[i]);
  into[0] = tag;
  for (uint8_t i = CHECK_LENGTH - 1; i > 0; i--, crc >>= 4) into[i] = hexDigit(crc);
}
}
