import { setTimeout as realPause } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { Colors } from '../../src/constants/Colors';
import { control, onDashboard, sees, TestApp, tile, tileKeys } from '../support/app';

const chartPath = () => tile('A0').UNSAFE_getByType(Path).props.d;
const strokesOf = (path) =>
  path
    .split('M')
    .slice(1)
    .map((stroke) => [...new Set(stroke.match(/ \d+/g))].join('').trim());

describe('a chart', () => {
  async function openChart() {
    const opened = await onDashboard({ build: 'pro8', prepare: (_, { chip }) => chip.apply('A0', 1023) });
    // Readings are dated by the phone's clock, which must keep up with the rig's.
    const began = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => began + opened.app.rig.clock.now());
    await opened.app.run(1500);
    return opened;
  }
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['a disconnection', (app) => app.press('Disconnect'), (app) => app.press('Reconnect')],
    [
      'a silence',
      (_, { module }) => (module.tamper = () => []),
      (_, { module }) => (module.tamper = (packet) => [packet]),
    ],
    ['a time hidden', toggleA0, toggleA0],
  ])('has a gap for %s', async (_, begin, end) => {
    const { app, board, chip } = await openChart();
    await begin(app, board);
    await app.run(1200);
    chip.apply('A0', 0);
    await app.run(800);
    await end(app, board);
    await app.settle();
    await app.run(1500);
    expect(strokesOf(chartPath())).toEqual(['0', '1023']);
  });

  async function toggleA0(app) {
    await app.press('Edit layout');
    await app.press('Show A0', 'checkbox');
    await app.press('Back');
  }
});

test('chart, gauge and meter show the ends of their scale', async () => {
  await onDashboard({
    connects: false,
    pins: { A1: { displayType: 'GAUGE' }, A2: { displayType: 'METER' } },
  });
  for (const pinKey of ['A0', 'A1', 'A2'])
    expect(['0', '1023'].map((end) => tile(pinKey).queryAllByText(end).length)).toEqual([1, 1]);
});

test('a new servo looks unset until it is moved, and a tile is green only while its output is known to be on', async () => {
  const { app } = await onDashboard({
    build: 'pro8',
    pins: { D3: { mode: 'SERVO' }, D4: { label: 'Door' } },
  });
  const thumb = () => tile('D3').UNSAFE_getAllByProps({ maximumValue: 180 })[0].props.thumbTintColor;
  expect([thumb(), tile('D3').queryAllByText('Not set').length]).toEqual([Colors.rule, 1]);
  await app.press('Increase D3');
  expect(thumb()).toBe(Colors.control);

  expect(['D13', 'D4'].map((pinKey) => tile(pinKey).getAllByText(new RegExp(pinKey)).length)).toEqual([1, 1]);
  const green = { backgroundColor: Colors.onTint };
  expect(screen.getByTestId('tile-D13')).not.toHaveStyle(green);
  await app.press('D13', 'switch');
  await app.settle();
  expect(screen.getByTestId('tile-D13')).toHaveStyle(green);
  await app.press('Disconnect');
  expect(screen.getByTestId('tile-D13')).not.toHaveStyle(green);
});

test('a held + stops when the link stalls, and does not start a tripped motor again', async () => {
  const { app, board, chip } = await onDashboard({
    build: 'pro8',
    pins: { D9: { mode: 'PWM', failSafe: true } },
  });
  const wait = async (rounds) => {
    for (let round = 0; round < rounds; round++) {
      await act(() => realPause(40));
      await app.run(150);
    }
  };
  await app.touch('Increase D9');
  await wait(14);
  expect(app.state.connection.views.D9.value).toBeGreaterThan(2);
  board.module.tamper = () => [];
  await wait(10);
  board.module.tamper = (packet) => [packet];
  await wait(14);
  expect([app.state.connection.views.D9.value, chip.drive('D9')]).toEqual([0, 'low']);
});

test('four pins of a Mega are kept in one tap, hidden pins go last, and stay there after Show all', async () => {
  const pins = {
    D30: { label: 'Door' },
    D9: { mode: 'PWM' },
    A3: { displayType: 'GAUGE' },
    D50: { pullUp: true },
  };
  const app = await new TestApp().launch([{ boardType: 'MEGA', pins }]);
  await app.press(/^Board 1/);
  await app.press('Edit layout');
  expect([sees('PWM'), sees('Output')]).toEqual([true, true]);
  await app.press('Hide unused');
  const listed = screen.getAllByLabelText(/^Show /).map(({ props }) => props.accessibilityLabel.slice(5));
  expect(listed.slice(0, 6)).toEqual(['D9', 'Door, D30', 'D50', 'A3', 'D13', 'D2']);
  await app.press('Back');
  expect(tileKeys()).toEqual(['D9', 'D30', 'D50', 'A3']);
  await app.press('Edit layout');
  await app.press('Show all');
  await app.press('Done');
  expect([tileKeys().length, tileKeys().slice(0, 4)]).toEqual([68, ['D9', 'D30', 'D50', 'A3']]);
});

test('Show all wins, however soon it follows Hide unused', async () => {
  const app = await new TestApp().launch([{ boardType: 'MEGA' }]);
  await app.press(/^Board 1/);
  await app.press('Edit layout');
  for (const name of ['Hide unused', 'Show all']) fireEvent.press(screen.getByText(name));
  await app.run(100);
  expect(sees('Shown: 68')).toBe(true);
});

test('Hide unused leaves an output that is on', async () => {
  const { app } = await onDashboard({ connects: false, values: { D13: 1 } });
  await app.press('Edit layout');
  await app.press('Hide unused');
  expect(control('checkbox', 'Show D13')).toBeChecked();
  expect(control('checkbox', 'Show D12')).not.toBeChecked();
});

test('a finger that stays on a slider through a trip does not start the motor again', async () => {
  const { app, board, chip } = await onDashboard({
    build: 'pro8',
    pins: { D9: { mode: 'PWM', failSafe: true } },
  });
  fireEvent(control('adjustable', 'D9'), 'layout', { nativeEvent: { layout: { width: 160 } } });
  const finger = await app.touch('D9');
  await finger.moveTo(150);
  await app.settle();
  expect(chip.drive('D9')).toBe('high');
  board.module.tamper = () => [];
  await app.run(1400);
  board.module.tamper = (packet) => [packet];
  await app.see('Off by fail-safe');
  await finger.lift(150);
  await app.run(500);
  expect(chip.drive('D9')).toBe('low');
});
