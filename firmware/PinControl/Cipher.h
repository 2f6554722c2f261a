// AES-128 (FIPS-197), and the message authentication code made from it (CMAC, RFC 4493).
#pragma once
#include <Arduino.h>

namespace cipher {
constexpr uint8_t BLOCK_SIZE = 16;
// Called several times in each block, for work that cannot wait for the end.
using Meanwhile = void (*)();

void encrypt(const uint8_t *key, uint8_t *block, Meanwhile meanwhile);
// Fills BLOCK_SIZE bytes.
void sign(const uint8_t *key, const uint8_t *message, uint8_t length, uint8_t *mac, Meanwhile meanwhile);
}
