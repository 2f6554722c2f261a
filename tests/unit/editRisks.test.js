import { dropsFailSafe, maySwitchOn } from '../../src/model/editRisks';

const pin = (words) => ({
  mode: words.split(' ')[0],
  activeLow: words.includes('low'),
  pullUp: words.includes('pull-up'),
});

test.each([
  ['OUTPUT', 'OUTPUT low', true],
  ['OUTPUT low', 'OUTPUT', true],
  ['OUTPUT low', 'INPUT low', true],
  ['OUTPUT low', 'PWM', true],
  ['PWM', 'OUTPUT low', true],
  ['OUTPUT', 'INPUT pull-up', true],
  ['OUTPUT low', 'OUTPUT low', false],
  ['OUTPUT', 'PWM', false],
  ['OUTPUT', 'INPUT low', false],
  ['INPUT', 'OUTPUT low', false],
  ['INPUT low pull-up', 'OUTPUT', false],
])('from %s to %s may switch a load on: %s', (before, after, expected) => {
  expect(maySwitchOn(pin(before), pin(after))).toBe(expected);
});

test.each([
  ['OUTPUT', 'SWITCH', true],
  ['OUTPUT', 'PULSE', false],
  ['INPUT', 'SWITCH', false],
])('a Hold that becomes %s, %s may stay on with no link: %s', (mode, behaviour, expected) => {
  expect(dropsFailSafe({ failSafe: true }, { mode, behaviour, failSafe: false })).toBe(expected);
});
