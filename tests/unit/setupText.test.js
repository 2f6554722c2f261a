import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { defaultPins } from '../../src/model/pins';
import { setupIn, setupTextOf } from '../../src/services/storage/setupText';

const LESSON = readFileSync('tests/support/set-up-1.txt', 'utf8');
const lesson = setupIn(LESSON);
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 200 });

test('a text of version 1 opens whole', () => {
  expect(lesson).toMatchObject({ boardType: 'UNO', name: 'Lesson 3', key: null });
  expect(lesson.pins.filter(({ visible }) => visible)).toMatchObject([
    { pinKey: 'D7', label: 'Red LED', mode: 'OUTPUT' },
    { pinKey: 'D9', label: 'Fan', mode: 'PWM', failSafe: true },
    { pinKey: 'D2', label: 'Button', pullUp: true, activeLow: true, activeWord: 'Pressed' },
    { pinKey: 'A0', label: 'Light', displayType: 'GAUGE' },
  ]);
});

test('a Mega with a label in another script on every pin comes through', () => {
  const pins = defaultPins({ id: '', boardType: 'MEGA' }).map((pin) => ({
    ...pin,
    label: `Насос 水 ${pin.order} 💧`,
  }));
  const setup = { boardType: 'MEGA', name: 'End of set-up.', key: '0123456789ABCDEF0A1B', pins };
  expect(setupIn(setupTextOf(setup))).toEqual(setup);
});

test('any wrapping, quoting and letter case gives the same set-up', () => {
  const breaks = fc.constantFrom('\n', '\r\n', '\r', '\n> ', '=\r\n', '\u00a0', '\u200b', '-\n', '\u2028');
  check(fc.integer({ min: 1, max: 80 }), breaks, fc.boolean(), (width, lineEnd, isLower) => {
    const wrapped = LESSON.replaceAll('\n', ' ').replace(new RegExp(`.{${width}}`, 'g'), `$&${lineEnd}`);
    expect(setupIn(`Hi! Вот он: ${isLower ? wrapped.toLowerCase() : wrapped} Sent at 9`)).toEqual(lesson);
  });
  const start = LESSON.slice(0, 80);
  expect(setupIn(`Re: ${start}\n${LESSON}\nYou wrote:\n${LESSON}\n> ${start}`)).toEqual(lesson);
});

test('no lost or changed run of characters gives another set-up', () => {
  check(fc.nat(LESSON.length), fc.nat(70), fc.stringMatching(/^[0-9A-Z]{0,2}$/), (at, lost, added) => {
    const found = setupIn(LESSON.slice(0, at) + added + LESSON.slice(at + lost));
    expect(['cut', 'damaged', 'newer', lesson]).toContainEqual(found);
  });
});

test.each([
  ['none', 'See you at six'],
  ['cut', LESSON.slice(0, 200)],
  ['cut', LESSON.slice(100)],
  ['damaged', LESSON.replace(/\n.{60}/, '')],
  ['damaged', setupTextOf({ ...lesson, pins: lesson.pins.slice(1) })],
  ['damaged', setupTextOf({ ...lesson, name: 'x'.repeat(2_000_000) })],
  ...[500.5, 60_500].map((pulseMs) => [
    'damaged',
    setupTextOf({ ...lesson, pins: lesson.pins.map((pin) => ({ ...pin, pulseMs })) }),
  ]),
  ['newer', LESSON.replace('version 1', 'version 2')],
  ['several', LESSON + setupTextOf({ ...lesson, name: 'Lesson 4' })],
  ['tooLong', LESSON + 'я'.repeat(33_000)],
])('is refused as %s (%#)', (problem, text) => {
  expect(setupIn(text)).toBe(problem);
});
