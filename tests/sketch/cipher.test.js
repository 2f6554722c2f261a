// The sketch's own Cipher.cpp on the emulated chip, against the published vectors.
import { AVRUSART, avrInstruction, CPU, usart0Config } from 'avr8js';
import MemoryMap from 'nrf-intel-hex';
import { compile, TARGETS } from '../../scripts/lib/firmware';
import { readSketch } from '../../scripts/lib/sketchSource';
import { SKETCH_FILE } from '../../src/constants/Sketch';

// FIPS-197, appendices B and C.1: key, block, result.
const BLOCKS = [
  [
    '2b7e151628aed2a6abf7158809cf4f3c',
    '3243f6a8885a308d313198a2e0370734',
    '3925841d02dc09fbdc118597196a0b32',
  ],
  [
    '000102030405060708090a0b0c0d0e0f',
    '00112233445566778899aabbccddeeff',
    '69c4e0d86a7b0430d8cdb78070b4c55a',
  ],
];

// RFC 4493, section 4: the code of each length of one message.
const KEY = '2b7e151628aed2a6abf7158809cf4f3c';
const MESSAGE =
  '6bc1bee22e409f96e93d7e117393172aae2d8a571e03ac9c9eb76fac45af8e51' +
  '30c81c46a35ce411e5fbc1191a0a52eff69f2445df4f9b17ad2b417be66c3710';
const CODES = [
  [0, 'bb1d6929e95937287fa37d129b756746'],
  [16, '070a16b46b4d4144f79bdd9dd04a287c'],
  [40, 'dfa66747de9ae63030ca32611497c827'],
  [64, '51f0bebf7e3b9d92fc49741779363cfe'],
];

const bytes = (hex) => `(const uint8_t *)"${hex.replace(/../g, '\\x$&')}"`;
const steps = [
  ...BLOCKS.map(
    ([key, block]) => `memcpy(out, ${bytes(block)}, 16); cipher::encrypt(${bytes(key)}, out, idle);`,
  ),
  ...CODES.map(([length]) => `cipher::sign(${bytes(KEY)}, ${bytes(MESSAGE)}, ${length}, out, idle);`),
];
const PROGRAM = `#include "Cipher.h"
void idle() {}
void setup() {
  uint8_t out[16];
  Serial.begin(115200);
  ${steps.map((step) => `${step} Serial.write(out, 16);`).join('\n')}
}
void loop() {}
`;

test('AES-128 and CMAC give the results of FIPS-197 and RFC 4493', async () => {
  const { 'Cipher.h': header, 'Cipher.cpp': source } = readSketch();
  const { hex } = await compile(TARGETS.uno, {
    [SKETCH_FILE]: PROGRAM,
    'Cipher.h': header,
    'Cipher.cpp': source,
  });
  const cpu = new CPU(new Uint16Array(MemoryMap.fromHex(hex).slicePad(0, 0x8000).buffer));
  const sent = [];
  new AVRUSART(cpu, usart0Config, 16e6).onByteTransmit = (byte) => sent.push(byte);
  while (cpu.cycles < 1e6) {
    avrInstruction(cpu);
    cpu.tick();
  }
  const results = Buffer.from(sent).toString('hex').match(/.{32}/g);
  expect(results).toEqual([...BLOCKS, ...CODES].map((vector) => vector.at(-1)));
});
