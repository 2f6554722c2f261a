import { savedEntries } from '../../rig/savedBoards';
import {
  decodeBoard,
  decodeSettings,
  encodeBoard,
  NewerFormatError,
} from '../../src/services/storage/format';
import formatOne from '../support/saved-format-1.json';
import formatTwo from '../support/saved-format-2.json';

const [[, BOARD], [, SETTINGS]] = savedEntries([{ values: { D2: 1, D13: 1 } }]);
const FORMAT_ONE_BOARD = JSON.stringify(Object.values(formatOne).find(({ profile }) => profile));

function damaged(text, damage) {
  const record = JSON.parse(text);
  damage(record);
  return JSON.stringify(record);
}

const lastOf = ({ pins }) => pins.find(({ last }) => last).last;

test('the records that are damaged below open as they are', () => {
  expect(decodeBoard(BOARD).states.D2).toMatchObject({ seen: { value: 1 }, asked: null });
  expect(decodeBoard(FORMAT_ONE_BOARD).profile.nextLockStep).toBe('ask');
  expect(decodeSettings(SETTINGS).pollMs).toBe(500);
});

test('what release 1.1.0 saved opens whole', () => {
  const board = decodeBoard(JSON.stringify(formatTwo));
  expect(board.profile).toEqual({
    ...formatTwo.profile,
    abilities: { ...formatTwo.profile.abilities, ownCodePins: [] },
    lockWish: undefined,
    epoch: null,
    lockSeen: 'locked',
    nextLockStep: null,
    isPasted: false,
  });
  for (const { state, ...pin } of formatTwo.pins) {
    expect(board.pins[pin.pinKey]).toMatchObject(pin);
    expect(board.states[pin.pinKey]).toMatchObject({
      seen: { value: state.reported ?? null, tally: state.tally ?? null },
      updatedAt: state.updatedAt ?? null,
    });
  }
  expect(board.states).toMatchObject({
    D4: { seen: { setup: 0x13, isTripped: true } },
    D7: { seen: { setup: 0x1770c }, asked: null },
    D8: { seen: { setup: null } },
    D9: { asked: { kind: 'less', value: 50 } },
    D12: { asked: { kind: 'more', value: 1 } },
    D13: { asked: { kind: 'off' } },
  });
  expect(decodeBoard(encodeBoard(board))).toEqual(board);
});

test.each([
  ['lock', 'ask'],
  ['unlock', 'askUnlock'],
])('a request of release 1.1.0 to %s becomes the question %s', (lockWish, nextLockStep) => {
  const { profile } = decodeBoard(
    JSON.stringify({ ...formatTwo, profile: { ...formatTwo.profile, lockWish } }),
  );
  expect(profile).toMatchObject({ nextLockStep, lockSeen: null, key: formatTwo.profile.key });
});

test.each([
  ['no version', (record) => delete record.version],
  ['version 0', (record) => (record.version = 0)],
  ['no profile', (record) => (record.profile = null)],
  ['no name', ({ profile }) => delete profile.name],
  ['an unknown board type', ({ profile }) => (profile.boardType = 'DUE')],
  ['a key that is cut short', ({ profile }) => (profile.key = '0123')],
  ['a former key that is a number', ({ profile }) => (profile.formerKeys = [7])],
  ['abilities without features', ({ profile }) => (profile.abilities = { lowVoltage: false, radioPins: [] })],
  ['a pin too few', ({ pins }) => pins.pop()],
  ['one pin twice', ({ pins }) => (pins[1] = pins[0])],
  ['a pin of another board', ({ pins }) => (pins[0].pinKey = 'D40')],
  ['a switch that is text', ({ pins }) => (pins[0].failSafe = 'true')],
  ['a switch that is null', ({ pins }) => (pins[0].visible = null)],
  ['a pulse that is too long', ({ pins }) => (pins[0].pulseMs = 86_401_000)],
  ['a state that is a list', ({ pins }) => (pins[0].state = [])],
  ['a value above its mode’s', ({ pins }) => (pins[0].state.value = 2)],
  ['a value below zero', ({ pins }) => (pins[0].state.asked = { kind: 'less', value: -1 })],
  ['a value with a fraction', ({ pins }) => (pins[0].state.value = 0.5)],
  ['half a tally', ({ pins }) => (pins[0].state.tally = { count: 1 })],
])('a board with %s is refused', (_, damage) => {
  expect(() => decodeBoard(damaged(BOARD, damage))).toThrow();
});

test.each([
  ['a last value that is cut short', (record) => lastOf(record).pop()],
  ['a last value that is null', (record) => (lastOf(record)[0] = null)],
  ['no abilities', ({ profile }) => delete profile.abilities],
])('a board of format 1 with %s is refused', (_, damage) => {
  expect(() => decodeBoard(damaged(FORMAT_ONE_BOARD, damage))).toThrow();
});

test('settings out of range are refused, and newer ones are told apart', () => {
  expect(() => decodeSettings(damaged(SETTINGS, (record) => (record.pollMs = 1)))).toThrow();
  expect(() => decodeSettings(damaged(SETTINGS, (record) => (record.version = 4)))).toThrow(NewerFormatError);
});
