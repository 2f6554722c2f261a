// Every build that the tests run is compiled from the joined file. These cover what those builds leave out.
import { readFileSync } from 'node:fs';
import { compile, hexFileOf, TARGETS } from '../../scripts/lib/firmware';
import { joinSketch, readSketch } from '../../scripts/lib/sketchSource';
import { SKETCH_TEXT } from '../../src/assets/carried';
import { sketchTerminal } from '../support/terminal';

const carried = { 'PinControl.ino': SKETCH_TEXT };

test('the carried sketch starts with its settings', () => {
  expect(SKETCH_TEXT.match(/^#.*/gm).slice(0, 2)).toEqual([
    '#define MODULE SERIAL_MODULE',
    '#define BAUD_RATE 9600',
  ]);
});

test('the carried sketch switches D13 and reads D2 on an Uno', async () => {
  expect((await compile(TARGETS.uno, carried)).hex).toBe(readFileSync(hexFileOf('uno'), 'utf8'));
  const board = await sketchTerminal('uno');
  board.apply('D2', 1);
  expect(await board.type('M,D13,O\nW,D13,1\nM,D2,I\nR,D2\n')).toEqual(['D,D2,1']);
  expect(board.level('D13')).toBe(1);
});

test.each(['nano', 'pro8'])('it compiles for %s with a Bluefruit on SPI', async (name) => {
  const { hex } = await compile({ ...TARGETS[name], settings: { MODULE: 'BLUEFRUIT_SPI' } }, carried);
  expect(hex).not.toBe(readFileSync(hexFileOf(name), 'utf8'));
});

test.each(['uno', 'uno-spi'])('the folder compiles for %s, and fits', async (name) => {
  expect((await compile(TARGETS[name], readSketch())).flashBytes).toBeLessThan(32_256);
});

test('a header that only two branches include reaches the one that is compiled', async () => {
  const joined = joinSketch({
    'PinControl.ino': '#if 0\n#include "A.h"\n#else\n#include "B.h"\n#endif\nvoid setup() { start(); }\n',
    'A.h': '#pragma once\n#include "Shared.h"\n',
    'B.h': '#pragma once\r\n#include "Shared.h"\r\n',
    'Shared.h': '#pragma once\nconstexpr int PIN = 13;\nvoid start();\n',
    'New.cpp': '#include "Shared.h"\nvoid start() { pinMode(PIN, OUTPUT); }\nvoid loop() {}\n',
  });
  expect((await compile(TARGETS.uno, { 'PinControl.ino': joined })).flashBytes).toBeGreaterThan(0);
});
