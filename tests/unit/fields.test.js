import { durationOf } from '../../src/model/duration';
import { nameForm, pinForm, pollInterval } from '../../src/model/fields';

function read(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  return error ? error.issues[0].message : data;
}

test.each([
  '3.3',
  '3,3',
  ' 3.3 V',
  '3,3v',
  '3.30 volts',
  '+3.3',
  '３．３',
  '٣٫٣',
  '۳.۳',
  '३.३',
  '3,3\u00a0В',
])('%s is 3.3 V', (typed) => {
  expect(read(pinForm.shape.vRef, typed)).toBe(3.3);
});

test.each([
  ['', /Enter a number/],
  ['3.3.3', /Enter a number/],
  ['3 3', /Enter a number/],
  ['3300 mV', /Enter a number/],
  ['1e1', /Enter a number/],
  ['0x5', /Enter a number/],
  ['0', /Out of range/],
  ['-5', /Out of range/],
  ['9'.repeat(400), /Out of range/],
])('the voltage "%s" is refused with its cause', (typed, message) => {
  expect(read(pinForm.shape.vRef, typed)).toMatch(message);
});

test.each(['1000', ' 1000 ms', '1,000', '1.000', '1 000', '1\u202f000', "1'000", '١٠٠٠'])(
  '%s is 1000 ms',
  (typed) => {
    expect(read(pollInterval, typed)).toBe(1000);
  },
);

test.each([
  ['500.5', /whole number/],
  ['0.500', /whole number/],
  ['2 s', /whole number/],
  ['99', /100 to 5000/],
  ['5001', /100 to 5000/],
])('the interval "%s" is refused with its cause', (typed, message) => {
  expect(read(pollInterval, typed)).toMatch(message);
});

test.each(['x', '👩‍👩‍👧‍👦', '🇩🇪', 'e\u0301', '한', 'कि'])('%s counts as one character of a name', (character) => {
  expect(read(nameForm.shape.name, character.repeat(40))).toBe(character.repeat(40));
  expect(read(nameForm.shape.name, character.repeat(41))).toMatch(/40 characters at most/);
});

test.each(['', '   ', '\u200b\n'])('the name %j is empty', (typed) => {
  expect(read(nameForm.shape.name, typed)).toBe('Enter a name.');
});

test('a pasted book is refused', () => {
  expect(read(pinForm.shape.label, 'word '.repeat(200_000))).toMatch(/24 characters at most/);
});

test.each(['0.5', '0,5', '.5s', ' 0.5 seconds', '500 ms', '500MS ', '٠٫٥', '५०० ms', '０．５秒', '0,5 с'])(
  '%s is a pulse of 500 ms',
  (typed) => {
    expect(read(pinForm.shape.pulseMs, typed)).toBe(500);
  },
);

test.each([
  ['0.05', 50],
  ['60', 60000],
  ['1,500 ms', 1500],
  ['1,005', 1005],
  ...['3 600 s', '3’600 s', '3 600 000 ms'].map((typed) => [typed, 3_600_000]),
  ['1 s 1,234 ms.', 2234],
  ['90 s', 90_000],
  ['１，５００ ｍｓ', 1500],
  ...['3,600 s', '+3,600 s', '３，６００ ｓ', '1 h 1,800 s', '86,399 s', '1,439 min'].map((typed) => [
    typed,
    'Thousands, or a fraction? Write it as 3600 or as 3.6.',
  ]),
  ['90.4', 90_000],
  ['10 Min.', 600_000],
  ['１０分', 600_000],
  ['1,5 h', 5_400_000],
  ['1h30m', 5_400_000],
  ['24 ч', 86_400_000],
  ...['0.049', '49 ms', '24 h 1 s'].map((typed) => [typed, 'Out of range: enter 0.05 s to 24 h.']),
  ...['', '1:30', '1h30', '1.2.3', '1,2,5 s', '1 00 s', '-5 s', '3 days'].map((typed) => [
    typed,
    'Enter a time, such as 0.5 s, 10 min or 1.5 h.',
  ]),
])('the pulse length "%s" gives %s', (typed, result) => {
  expect(read(pinForm.shape.pulseMs, typed)).toBe(result);
});

test.each([50, 59_950, 61_000, 600_000, 86_399_000])('a pulse of %i ms reads back as it is shown', (ms) => {
  expect(read(pinForm.shape.pulseMs, durationOf(ms))).toBe(ms);
});

test('a word may be blank, and has twelve characters at most', () => {
  const words = [' \u200b', '🇩🇪'.repeat(12), 'x'.repeat(13)].map((typed) =>
    read(pinForm.shape.idleWord, typed),
  );
  expect(words).toEqual(['', '🇩🇪'.repeat(12), 'Too long: a word has 12 characters at most.']);
});

test.each([
  '\u3164',
  '\u115f\u1160',
  '\uffa0 \u2800',
  '\u202e\u2066',
  '\u034f',
  '\ufffc',
  '\u180e',
  '\u{e0020}',
  '\u0301',
  '\0',
])('a label of only %j is blank', (typed) => {
  expect(read(pinForm.shape.label, typed)).toBe('Enter a label.');
});

test.each(['ㄱ', '⠁', '❤️', 'é', '#️⃣', '.'])('%s is a label', (typed) => {
  expect(read(pinForm.shape.label, typed)).toBe(typed);
});
