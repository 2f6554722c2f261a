import { nameForm, pinForm, pollForm } from '../../src/model/fields';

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
    expect(read(pollForm.shape.pollMs, typed)).toBe(1000);
  },
);

test.each([
  ['500.5', /whole number/],
  ['0.500', /whole number/],
  ['2 s', /whole number/],
  ['99', /100 to 5000/],
  ['5001', /100 to 5000/],
])('the interval "%s" is refused with its cause', (typed, message) => {
  expect(read(pollForm.shape.pollMs, typed)).toMatch(message);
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
