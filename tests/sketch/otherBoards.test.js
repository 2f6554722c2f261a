// The other boards' cores are not installed. A preprocessor with their macros and no AVR headers stands in.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compile } from '../../scripts/lib/firmware';
import { joinSketch, readSketch, SKETCH_DIR } from '../../scripts/lib/sketchSource';
import { avrToolchain } from '../../scripts/lib/tools';

const OUR_MESSAGE = /Pin Control needs an Uno R3, classic Nano/;
const firstErrorIn = (log) => log.split('\n').find((line) => line.includes('error:'));

let core;
beforeAll(() => {
  core = mkdtempSync(path.join(tmpdir(), 'other-core-'));
  for (const header of ['Arduino.h', 'SPI.h']) writeFileSync(path.join(core, header), '');
  writeFileSync(path.join(core, 'Joined.ino'), joinSketch());
});
afterAll(() => rmSync(core, { recursive: true }));

test.each([
  ['Uno R4', ['ARDUINO_UNOR4_MINIMA', 'ARDUINO_ARCH_RENESAS']],
  ['Nano 33', ['ARDUINO_SAMD_NANO_33_IOT', 'ARDUINO_ARCH_SAMD']],
  ['Nano Every', ['ARDUINO_AVR_NANO_EVERY', '__AVR__', '__AVR_ATmega4809__']],
  ['ESP32', ['ESP32', 'ARDUINO_ARCH_ESP32']],
])('%s: our message is the first error, whichever file is compiled first', (_, macros) => {
  const compiler = avrToolchain() === 'arduino-builder' ? 'avr-g++' : 'c++';
  const flags = ['-E', '-x', 'c++', '-undef', '-nostdinc', `-I${core}`, ...macros.map((name) => `-D${name}`)];
  const errorOf = (...file) =>
    firstErrorIn(spawnSync(compiler, [...flags, path.join(...file)], { encoding: 'utf8' }).stderr);

  expect(errorOf(core, 'Joined.ino')).toMatch(OUR_MESSAGE);
  expect(errorOf(SKETCH_DIR, 'PinControl.ino')).toMatch(OUR_MESSAGE);
  const otherErrors = Object.keys(readSketch())
    .filter((name) => name.endsWith('.cpp'))
    .map((name) => errorOf(SKETCH_DIR, name))
    .filter((error) => error && !OUR_MESSAGE.test(error));
  expect(otherErrors).toEqual([]);
});

test.each([
  ['one file', undefined],
  ['folder', readSketch()],
])('the Arduino builder shows the message first for the %s on an ATmega168', async (_, files) => {
  const log = await compile({ board: 'nano:cpu=atmega168' }, files).catch((error) => error.message);
  expect(firstErrorIn(log)).toMatch(OUR_MESSAGE);
});
