// Hold, Pulse and All off, from the screens to the pins of the compiled sketch.
import { setTimeout as realPause } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import { FaultInjector, withoutChecks } from '../../rig/faults';
import { Random } from '../../rig/random';
import { control, onDashboard, tile } from '../support/app';

const HOLD = { mode: 'OUTPUT', behaviour: 'HOLD', failSafe: true };
const DOOR = { mode: 'OUTPUT', behaviour: 'PULSE', pulseMs: 500, activeLow: true };
const PULSE = 'Pulse D7 for 0.5 s';

describe('a robot with two motors', () => {
  async function openRobot() {
    const { app, board, chip } = await onDashboard({ build: 'pro8', pins: { D4: HOLD, D5: HOLD } });
    const motorsAfter = async (ms) => {
      await app.run(ms);
      return [chip.drive('D4'), chip.drive('D5')];
    };
    const drive = async () => {
      const fingers = [await app.touch('Hold D4'), await app.touch('Hold D5')];
      expect(await motorsAfter(300)).toEqual(['high', 'high']);
      return fingers;
    };
    return { app, board, motorsAfter, drive };
  }

  test('is driven with two fingers, and each motor stops with its finger', async () => {
    const { drive, motorsAfter } = await openRobot();
    const [left, right] = await drive();
    expect(await motorsAfter(2500)).toEqual(['high', 'high']);
    await left.lift();
    expect(await motorsAfter(200)).toEqual(['low', 'high']);
    await right.cancel();
    expect(await motorsAfter(200)).toEqual(['low', 'low']);
  });

  test('stops on a drop, and the fingers that stayed down do not start it again', async () => {
    const { app, board, drive, motorsAfter } = await openRobot();
    await drive();
    board.module.isReachable = false;
    await act(async () => board.module.dropLink());
    expect(await motorsAfter(2000)).toEqual(['low', 'low']);
    board.module.isReachable = true;
    await app.settle(15_000);
    expect(await motorsAfter(500)).toEqual(['low', 'low']);
  });

  test.each([
    ['All off', async (app) => (await app.touch('All off')).lift()],
    ['a call', (app) => app.moveTo('inactive')],
    ['leaving for Pin Settings', (app) => app.press('Settings for D4')],
    ['Edit layout', (app) => app.press('Edit layout')],
  ])('stops on %s, with both fingers down', async (_, interrupt) => {
    const { app, drive, motorsAfter } = await openRobot();
    await drive();
    await interrupt(app);
    expect(await motorsAfter(300)).toEqual(['low', 'low']);
  });

  test('moves for a second at a screen reader’s press', async () => {
    const { app, motorsAfter } = await openRobot();
    await app.press('Hold D4');
    expect(await motorsAfter(200)).toEqual(['high', 'low']);
    await act(() => realPause(1050));
    expect(await motorsAfter(200)).toEqual(['low', 'low']);
  });
});

describe('a garage door', () => {
  async function openDoor() {
    const dashboard = await onDashboard({ build: 'pro8', pins: { D7: DOOR } });
    const closings = [];
    dashboard.chip.changes.add(
      ({ pinKey, drive, at }) => pinKey === 'D7' && drive === 'low' && closings.push(at),
    );
    return { ...dashboard, closings };
  }

  test('is pulsed once by two quick taps, and once for each tap under faults', async () => {
    const { app, board, chip, closings } = await openDoor();
    await app.press(PULSE);
    await app.see('Running');
    await app.press(PULSE);
    await app.see('Pulsed');
    expect([closings.length, chip.drive('D7')]).toEqual([1, 'high']);

    const faults = new FaultInjector(new Random(12), 0.6);
    board.module.tamper = faults.tamper;
    for (let tap = 2; tap <= 6; tap++) {
      faults.remaining = 2;
      await app.press(PULSE);
      await app.run(2000);
      expect([closings.length, chip.drive('D7')]).toEqual([tap, 'high']);
    }
    expect(faults.injected).toBeGreaterThan(5);
  });

  test.each([
    ['a reset', ({ chip }) => act(async () => chip.reset())],
    ['a reconnect', ({ board }) => act(async () => board.module.dropLink())],
    ['a restart of the app', ({ app }) => app.restart()],
  ])('is not pulsed again by %s in mid-pulse', async (_, interrupt) => {
    const door = await openDoor();
    const { app, chip, closings } = door;
    await app.press(PULSE);
    await app.see('Running');
    await interrupt(door);
    await app.run(3000);
    await app.settle(15_000);
    expect([closings.length, chip.drive('D7')]).toEqual([1, 'high']);
  });

  test('says that a tap is unknown when the link goes before any answer', async () => {
    const { app, board } = await openDoor();
    board.module.isReachable = false;
    await app.press(PULSE);
    await app.run(100);
    await act(async () => board.module.dropLink());
    await app.see('Pulse unknown');
    expect(control('button', PULSE)).toBeDisabled();
  });
});

test('a basic sketch gets no Hold or Pulse, and the tiles say why', async () => {
  const prepare = (_, board) => (board.module.tamper = withoutChecks);
  await onDashboard({ build: 'pro8', pins: { D4: HOLD, D7: DOOR }, prepare });
  expect(control('button', 'Hold D4')).toBeDisabled();
  expect(control('button', PULSE)).toBeDisabled();
  expect(tile('D4').getByText('Hold needs a newer sketch')).toBeVisible();
  expect(tile('D7').getByText('Pulse needs a newer sketch')).toBeVisible();
});
