// Faults that the seeded sequences have found, each cut down to its cause.
import { linkToFake, settled } from '../support/link';
import { play } from '../support/sequence';

const drivenOn = ({ fake }, pinKey) => fake.pins.get(pinKey).driven;

async function running(pinKey, setup, value, options) {
  const link = await settled(linkToFake({ pins: { [pinKey]: setup }, ...options }));
  link.tap(pinKey, value);
  await link.settle();
  return link;
}

test('a fail-safe servo that is read just ahead of its trip does not come back as confirmed', async () => {
  const link = await running('D9', { mode: 'SERVO', failSafe: true }, 180, { pollMs: 5000 });
  await link.run(1100);
  link.app.setPresence('background');
  await link.run(1500);
  const statuses = [];
  link.app.viewChanges.add(({ pinKey, status }) => pinKey === 'D9' && statuses.push(status));
  link.app.setPresence('active');
  await link.settle();
  expect(statuses).not.toContain('confirmed');
  expect(link.app.views.D9).toEqual({ value: null, status: 'undriven', reason: 'failSafe' });
});

test('a running output that is made a servo is not called undriven before the board has let go', async () => {
  const link = await running('D5', { mode: 'OUTPUT' }, 1);
  link.module.stall(500);
  link.app.change('D5', { mode: 'SERVO' });
  await link.run(300);
  expect([drivenOn(link, 'D5'), link.app.views.D5.status]).toEqual([1, 'waiting']);
  await link.settle();
  expect([drivenOn(link, 'D5'), link.app.views.D5.status]).toEqual([null, 'undriven']);
});

test('a pin that loses its fail-safe just after an unheard trip is not turned on by the next restore', async () => {
  const link = await running('D7', { mode: 'OUTPUT', failSafe: true }, 1);
  link.module.stall(2000);
  await link.run(1200);
  link.app.change('D7', { failSafe: false });
  link.fake.reset();
  await link.until(() => link.app.resets.length === 1);
  await link.settle();
  expect(drivenOn(link, 'D7')).toBe(0);
});

test('a pin that loses its fail-safe while the board holds it on is restored on', async () => {
  const link = await running('D7', { mode: 'OUTPUT', failSafe: true }, 1);
  link.app.change('D7', { failSafe: false });
  await link.run(300);
  link.fake.reset();
  await link.until(() => link.app.resets.length === 1);
  await link.settle();
  expect(drivenOn(link, 'D7')).toBe(1);
});

test('an output that a reset has stopped says so, even if the reply that told of the reset is lost', async () => {
  const link = await running('D7', { mode: 'OUTPUT' }, 1, { restoreOnConnect: false });
  link.app.disconnect();
  await link.run(1000);
  link.fake.reset();
  let lost = 0;
  link.module.port.tamper = (text) => text.replace(/V,UNO,\d+/, (reply) => (lost++ ? reply : ''));
  link.app.reconnect();
  await link.settle();
  expect(link.app.views.D7).toEqual({ value: 0, status: 'confirmed', reason: 'restarted' });
});

test('making a fail-safe output active-low is not blamed on the fail-safe', async () => {
  const link = await running('D7', { mode: 'OUTPUT', failSafe: true }, 0);
  link.app.change('D7', { activeLow: true });
  await link.settle();
  expect(link.app.views.D7).toEqual({ value: 1, status: 'confirmed', reason: null });
  expect(link.app.notices).toEqual([]);
});

test('a floating level is not taken for an on that expired before it was sent', async () => {
  const link = linkToFake({ isBasic: true, pins: { D7: { mode: 'OUTPUT' } }, restoreOnConnect: false });
  link.fake.apply('D7', 1);
  await link.until(() => link.app.phase.name === 'connected');
  link.module.stall(2200);
  link.tap('D7', 1);
  await link.run(2200);
  await link.settle();
  expect([drivenOn(link, 'D7'), link.app.memoryOf('D7').seen.value]).toEqual([0, 0]);
});

test('an edit in the middle of a round of reads is no reset on a basic sketch', async () => {
  const steps = [{ type: 'toggle', pinKey: 'D11', option: 'activeLow', waitMs: 1100 }];
  expect(await play({ board: 'basic', radio: 'reference', restoreOnConnect: true, steps })).toEqual([]);
});

test('a short time in the background does not let an expired on reach a basic sketch', async () => {
  const link = await running('D7', { mode: 'OUTPUT' }, 0, { isBasic: true, pollMs: 5000 });
  await link.run(1100);
  link.module.stall(2600);
  link.tap('D7', 1);
  link.app.setPresence('background');
  await link.run(100);
  link.app.setPresence('active');
  await link.run(3000);
  expect(link.sent).not.toContain('W,D7,1');
});

test('an epoch that is drawn twice is not taken for a restart', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const link = await running('D7', { mode: 'OUTPUT' }, 1);
  link.app.reconnect();
  random.mockRestore();
  await link.settle();
  expect(link.app.notices).toEqual([]);
});

test('hellos that a stall has held back do not make a new sketch pass for a basic one', async () => {
  const link = linkToFake({ module: { intervalMs: 200, packetsPerEvent: 1 } });
  link.module.stall(4000);
  await link.until(() => link.app.phase.name === 'connected', 20_000);
  expect(link.app.phase.abilities.features).toContain('checks');
});

// D3 is a relay, D5 a dimmer, D9 a servo, D10 a Pulse and D11 a fail-safe pin.
describe('before the referee', () => {
  const step = (type, waitMs, fields) => ({ type, waitMs, ...fields });
  const tap = (pinKey, share, waitMs = 1100) => step('tap', waitMs, { pinKey, share });
  const ownCode = (pinKey, share) => step('ownCode', 0, { pinKey, share });
  const toggleFailSafe = (pinKey) => step('toggle', 0, { pinKey, option: 'failSafe' });
  const stall = step('stall', 0, { ms: 4000 });
  const disconnect = step('disconnect', 1100);

  test.each(
    Object.entries({
      'a trip is told as one when the fail-safe is dropped just after it': [
        tap('D11', 1),
        step('drop', 0),
        toggleFailSafe('D11'),
      ],
      'a lower value that was not carried out is not sent at the next connection': [
        tap('D5', 1, 20),
        step('stall', 220, { ms: 2500 }),
        tap('D5', 0.5, 4000),
        disconnect,
      ],
      'a tap on a Pulse whose board has fallen silent is not swallowed': [
        tap('D10', 1, 70),
        step('stall', 900, { ms: 1200 }),
        tap('D10', 1),
      ],
      'an off that an edit has made just before a drop is not blamed on others': [
        tap('D3', 1),
        step('edit', 70, { pinKey: 'D3', changes: { behaviour: 'HOLD' } }),
        step('drop', 1100),
      ],
      'an on that never arrived is not said to be off by the fail-safe': [
        stall,
        tap('D11', 1, 0),
        disconnect,
      ],
      'a restart is not blamed on the fail-safe while the board is slow to answer': [
        tap('D11', 1),
        step('reset', 40),
        step('stall', 0, { ms: 1500 }),
      ],
      'a restart is not blamed on others when the fail-safe is dropped just after it': [
        tap('D11', 1),
        disconnect,
        step('reconnect', 1100),
        tap('D11', 1, 70),
        step('reset', 50),
        toggleFailSafe('D11'),
      ],
      'a servo that own code starts says so': [ownCode('D9', 1)],
      'a servo that own code has started meanwhile says so': [disconnect, ownCode('D9', 1)],
      'All off while offline stops a fail-safe servo that is running': [
        tap('D9', 1),
        disconnect,
        toggleFailSafe('D9'),
        step('allOff', 0),
      ],
      'a tap behind an edit is not swallowed when the link drops': [
        stall,
        step('edit', 0, { pinKey: 'D10', changes: { behaviour: 'SWITCH' } }),
        tap('D10', 1),
      ],
      'a drag up and back that never arrived says so': [stall, tap('D5', 1, 70), tap('D5', 0.5)],
      'an output is read again before it is called confirmed after the background': [
        ownCode('D3', 0),
        step('background', 0, { ms: 1500 }),
      ],
    }),
  )('%s', async (_, steps) => {
    expect(await play({ board: 'fake', radio: 'reference', restoreOnConnect: true, steps })).toEqual([]);
  });

  test('a Hold that the app lets go, as its press was confirmed too late, says so', async () => {
    const steps = [
      step('edit', 1100, { pinKey: 'D5', changes: {} }),
      step('faults', 2500, { count: 11 }),
      tap('D6', 1, 70),
      step('freeze', 1100, { ms: 1000 }),
    ];
    expect(await play({ board: 'fake', radio: '200x1', restoreOnConnect: true, steps })).toEqual([]);
  });

  test('with restore off, a restart is not blamed on others when Last value is chosen after it', async () => {
    const steps = [
      tap('D3', 1),
      disconnect,
      step('reset', 0),
      step('edit', 0, { pinKey: 'D3', changes: { startUp: 'LAST' } }),
    ];
    expect(await play({ board: 'fake', radio: 'reference', restoreOnConnect: false, steps })).toEqual([]);
  });

  test.each([
    [
      'giving up a lower value does not raise the pin again',
      true,
      [tap('D5', 1, 0), step('freeze', 0, { ms: 200 }), tap('D5', 0.5, 0), step('background', 0, { ms: 50 })],
    ],
    ['an expired drag is not replayed', false, [stall, tap('D5', 1, 70), tap('D5', 0.5)]],
    [
      'a second restore does not undo a servo’s unconfirmed move',
      true,
      [tap('D9', 1), tap('D9', 0, 0), disconnect, step('reconnect', 2500), step('reset', 0)],
    ],
  ])('on a basic sketch, %s', async (_, restoreOnConnect, steps) => {
    expect(await play({ board: 'basic', radio: 'reference', restoreOnConnect, steps })).toEqual([]);
  });
});
