import { FakePort } from '../../rig/radio/fakePort';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';
import { requestValue } from '../../src/store/controlActions';
import { control, onDashboard, sees, TestApp, tile } from '../support/app';

const FAIL_SAFE = 'Fail-safe';
const onPro = (options) => onDashboard({ build: 'pro8', ...options });
const addFailSafe = (app) => app.editPin('D13', () => app.press(FAIL_SAFE, 'switch'));

async function withMarkedOn(options) {
  const dashboard = await onPro({ pins: { D13: { failSafe: true } }, ...options });
  await dashboard.app.press('D13', 'switch');
  await dashboard.app.settle();
  return dashboard;
}

describe('a fail-safe that has not reached the board leaves the tile On, and says so', () => {
  async function expectOn(app, sign) {
    await app.run(1500);
    const shown = () => [tile('D13').queryByText('On'), tile('D13').queryByText(sign)];
    expect(shown()).not.toContain(null);
    app.rig.phone.modules[0].isReachable = false;
    await app.restart();
    await app.press(/^(Desk lamp|Board 1)/);
    expect(shown()).not.toContain(null);
  }

  test('when the board has just fallen silent', async () => {
    const { app, board, chip } = await onPro({ values: { D13: 1 } });
    board.module.isReachable = false;
    await addFailSafe(app);
    await app.press('Disconnect');
    await expectOn(app, 'Fail-safe not on the board yet');
    expect(chip.drive('D13')).toBe('high');
  });

  test('offline', async () => {
    const { app } = await onPro({ values: { D13: 1 } });
    await app.press('Disconnect');
    await addFailSafe(app);
    await expectOn(app, 'Fail-safe not on the board yet');
  });

  test('on a basic sketch', async () => {
    const app = new TestApp();
    const fake = Object.assign(new FakeBoard('UNO', app.rig.clock.boardSide), { isBasic: true });
    app.rig.addModule(new FakePort(fake), { id: 'a' });
    await app.launch([{ deviceId: 'a', pins: { D13: { failSafe: true } } }]);
    await app.press(/^Board 1/);
    await app.settle();
    await app.press('D13', 'switch');
    await app.settle();
    await app.press('Disconnect');
    await expectOn(app, 'No fail-safe on this sketch');
    expect(fake.pins.get('D13').driven).toBe(1);
  });
});

test.each(['pro8', 'uno-1.0.0'])(
  'a fail-safe pin on %s goes off at Disconnect, and the tile says why',
  async (build) => {
    const { app, chip } = await withMarkedOn({ build });
    await app.press('Disconnect');
    await app.run(100);
    expect(chip.drive('D13')).toBe('low');
    await app.run(1000);
    expect(control('switch', 'D13')).not.toBeChecked();
    expect(tile('D13').getByText('Off by fail-safe, seconds ago')).toBeVisible();
  },
);

test('a fail-safe motor that a frozen app lets stop is explained', async () => {
  const { app, chip } = await withMarkedOn();
  app.rig.phone.freeze(1000);
  await app.see(/The fail-safe turned off D13/, 1500);
  await app.settle();
  expect([chip.drive('D13'), sees('Off by fail-safe')]).toEqual(['low', true]);
});

test('outputs stopped after repeated resets stay off through Disconnect and a restart, until Restore outputs', async () => {
  const { app, chip } = await onPro({ values: { D13: 1 } });
  for (let count = 0; count < 3; count++) {
    chip.reset();
    await app.run(1200);
  }
  await app.see('Check the power supply');
  await app.press('Disconnect');
  expect(control('switch', 'D13')).not.toBeChecked();
  await app.restart();
  await app.press(/^Desk lamp/);
  await app.settle();
  expect(chip.drive('D13')).toBe('low');
  expect(control('switch', 'D13')).not.toBeChecked();
  await app.press('Restore outputs');
  await app.settle();
  expect(chip.drive('D13')).toBe('high');
});

test('a tap on an unknown switch asks for off, although it last showed off', async () => {
  const { app, board, chip } = await onPro();
  board.module.tamper = (packet, direction) =>
    direction === 'toPhone' && /K\n|D13/.test(packet) ? [] : [packet];
  await app.press('D13', 'switch');
  await app.see('Unknown');
  expect(chip.drive('D13')).toBe('high');
  await app.press('D13, unknown', 'switch');
  await app.until(() => chip.drive('D13') === 'low', 300);
});

test('a request for another board’s pin never reaches the one that is connected', async () => {
  const { app, chip } = await onPro();
  const stranger = { ...app.state.pins['board-1'].D13, boardId: 'board-2' };
  app.runtime.store.dispatch(requestValue(stranger, 1));
  await app.run(300);
  expect(chip.drive('D13')).toBe('low');
});
