import { catalogueOf } from '../../src/model/boards';
import { allowedModes, clampValue, voltsOf } from '../../src/model/pins';
import { Samples } from '../../src/services/samples';

test.each([
  ['UNO', 'D13', 'A5', '3 5 6 9 10 11'],
  ['PRO', 'D13', 'A5', '3 5 6 9 10 11'],
  ['NANO', 'D13', 'A7', '3 5 6 9 10 11'],
  ['LEONARDO', 'D13', 'A5', '3 5 6 9 10 11 13'],
  ['MEGA', 'D53', 'A15', '2 3 4 5 6 7 8 9 10 11 12 13 44 45 46'],
])(
  '%s runs from D2 to %s and A0 to %s, with PWM and servo on %s',
  (boardType, lastDigital, lastAnalog, pwm) => {
    const having = (mode) =>
      catalogueOf(boardType)
        .filter((pin) => allowedModes(pin).includes(mode))
        .map((pin) => pin.pinKey);
    const ends = (pinKeys) => [pinKeys[0], pinKeys.at(-1)];
    expect([ends(having('OUTPUT')), ends(having('ANALOG'))]).toEqual([
      ['D2', lastDigital],
      ['A0', lastAnalog],
    ]);
    for (const mode of ['PWM', 'SERVO']) expect(having(mode).join(' ').replaceAll('D', '')).toBe(pwm);
  },
);

test.each([
  ['OUTPUT', 7, 1],
  ['PWM', 127.6, 128],
  ['PWM', -1, 0],
  ['PWM', NaN, 0],
  ['SERVO', Infinity, 180],
])('%s clamps %d to %d', (mode, value, clamped) => {
  expect(clampValue(mode, value)).toBe(clamped);
});

test('volts are value / 1023 × vRef, to two decimals', () => {
  expect([voltsOf(0, 5), voltsOf(512, 5), voltsOf(1023, 3.3)]).toEqual(['0.00', '2.50', '3.30']);
});

test('a pin keeps its last 300 samples and no more', () => {
  const track = new Samples().of('pin');
  for (let value = 1; value <= 1000; value++) track.add({ pinId: 'pin', value, t: value });
  expect([track.last(3).map(({ value }) => value), track.last(1000).length]).toEqual([[998, 999, 1000], 300]);
});
