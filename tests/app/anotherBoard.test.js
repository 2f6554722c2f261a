// A profile that meets other hardware asks first.
import { act, screen } from '@testing-library/react-native';
import { onDashboard, sees, tile } from '../support/app';
import { linkToSketch, settled } from '../support/link';

const RELAY = { mode: 'OUTPUT', activeLow: true };

async function memoryOfBoardInUse(D13 = {}) {
  const other = await settled(
    linkToSketch({ build: 'pro8', pins: { D8: RELAY, D13 }, remembered: { D13: 1 } }),
  );
  return other.chip.eeprom.bytes.slice();
}

async function meet(bytes) {
  const { app, board, chip } = await onDashboard({
    build: 'pro8',
    pins: { D7: { ...RELAY, label: 'Heater' } },
    values: { D7: 0, D13: 1 },
  });
  board.powerOff();
  if (bytes) chip.eeprom.bytes.set(bytes);
  else chip.eeprom.bytes.fill(0xff);
  await act(async () => board.powerOn());
  const { pins, pinStates } = app.state;
  board.takeLines();
  await app.see('This is not the board that you saved');
  await app.run(1000);
  expect(board.takeLines().filter((line) => /^[MOUWIL],/.test(line))).toEqual([]);
  expect(app.state).toMatchObject({ pins, pinStates });
  return { app, chip };
}

test.each([
  ['a blank board', 'Set it up', () => null, ['high', 'released']],
  ['a board in use', 'Give it mine', memoryOfBoardInUse, ['high', 'released']],
  ['a board in use', 'Use its set-up', memoryOfBoardInUse, ['released', 'high']],
])('%s gets nothing until "%s", and no last value then', async (_, answer, memory, drives) => {
  const bytes = await memory();
  const { app, chip } = await meet(bytes);
  expect(screen.queryByRole('button', { name: 'Use its set-up' }) !== null).toBe(bytes !== null);
  await app.press(answer);
  await app.settle();
  expect(['D7', 'D8', 'D13'].map((pinKey) => chip.drive(pinKey))).toEqual([...drives, 'low']);
  expect([tile('D7').queryByText('Heater') !== null, sees(/not the board/)]).toEqual([true, false]);
});

test('All off, pressed at the question, reaches the board once it is accepted', async () => {
  const { app, chip } = await meet(await memoryOfBoardInUse({ startUp: 'LAST' }));
  expect(chip.drive('D13')).toBe('high');
  await app.press('All off');
  await app.press('Use its set-up');
  await app.settle();
  expect(chip.drive('D13')).toBe('low');
});
