// Hold, Pulse, All off and counts, at the link. The screens' side is in tests/app.
import { linkToFake, linkToSketch, settled } from '../support/link';

const PULSE = { D7: { mode: 'OUTPUT', activeLow: true, behaviour: 'PULSE', pulseMs: 3000 } };
const HOLD = { D4: { mode: 'OUTPUT', behaviour: 'HOLD' } };
const driven = (link, ...pinKeys) => pinKeys.map((pinKey) => link.fake.pins.get(pinKey).driven);

/** Each stretch for which the pin was at that level, in ms. */
function timeAt({ fake, clock }, pinKey, level) {
  const stretches = [];
  let since = null;
  fake.changes.add(() => {
    const isThere = fake.pins.get(pinKey).driven === level;
    if (!isThere && since !== null) stretches.push(Math.round(clock.now() - since));
    since = isThere ? (since ?? clock.now()) : null;
  });
  return stretches;
}

describe('a Pulse', () => {
  async function pulsing(spoil = () => {}) {
    const link = await settled(linkToFake({ pins: PULSE }));
    const pulses = timeAt(link, 'D7', 0);
    spoil(link);
    link.tap('D7', 0);
    await link.run(600);
    return { link, pulses };
  }

  test('is not lost to a reading of the pulse before it', async () => {
    const { link, pulses } = await pulsing();
    await link.run(3000);
    const stop = link.app.transport.onTraffic(({ bytes }) => {
      if (!bytes.includes('T,D7')) return;
      stop();
      // The radio is busy, so the tap has to wait.
      Object.defineProperty(link.app.transport, 'isWriting', { value: true, configurable: true });
      link.tap('D7', 0);
      link.clock.radioAfter(5, () => delete link.app.transport.isWriting);
    });
    await link.run(6000);
    expect(pulses).toEqual([3000, 3000]);
  });

  test('runs once when its reply is lost, is not lengthened by a tap, and is then said to be done', async () => {
    let lost = 0;
    const lose = (text) => text.replace(/.{5}\nT,D7.*\n/, (reply) => (lost++ < 2 ? '' : reply));
    const { link, pulses } = await pulsing(({ module }) => (module.port.tamper = lose));
    expect(link.app.views.D7).toMatchObject({ value: 0, status: 'running' });
    link.tap('D7', 0);
    await link.run(3000);
    expect([pulses, link.app.views.D7]).toEqual([
      [3000],
      { value: 1, status: 'confirmed', reason: 'pulsed' },
    ]);
    expect(link.sent.filter((line) => line.startsWith('P,'))).toHaveLength(3);
  });

  test('is not called running for long after its end, if the board cannot be asked', async () => {
    const { link } = await pulsing();
    link.module.tamper = (packet) => (packet.includes('R,D7') ? [] : [packet]);
    await link.run(3200);
    expect(link.app.views.D7.status).toBe('unknown');
    link.block(null);
    await link.settle();
    expect(link.app.views.D7.reason).toBe('pulsed');
  });

  test('is neither cut short nor repeated by a reconnect', async () => {
    const { link, pulses } = await pulsing();
    link.module.dropLink();
    await link.run(2000);
    expect(link.app.views.D7.status).toBe('running');
    await link.run(5000);
    expect([pulses, link.app.views.D7.reason]).toEqual([[3000], null]);
  });

  test.each([true, false])(
    'is ended by an All off from out of range (restore %s)',
    async (restoreOnConnect) => {
      const link = await settled(linkToFake({ pins: PULSE, restoreOnConnect }));
      link.tap('D7', 0);
      await link.run(200);
      link.module.dropLink();
      link.app.allOff();
      await link.run(2200);
      expect(driven(link, 'D7')).toEqual([1]);
    },
  );

  test('that a reset has cut says so, and is not restored', async () => {
    const { link, pulses } = await pulsing();
    link.fake.reset();
    await link.run(5000);
    expect([pulses.length, driven(link, 'D7'), link.app.views.D7.reason]).toEqual([1, [1], 'restarted']);
  });

  test('that never arrives is said so, and the next tap works', async () => {
    const { link, pulses } = await pulsing(
      ({ module }) => (module.tamper = (packet) => (packet.includes('P,D7') ? [] : [packet])),
    );
    await link.run(2000);
    expect([pulses, link.app.views.D7.reason]).toEqual([[], 'notCarriedOut']);
    link.block(null);
    link.tap('D7', 0);
    await link.run(3500);
    expect(pulses).toEqual([3000]);
  });

  test('is not offered to the 1.0.0 sketch as a plain on', async () => {
    const link = await settled(linkToSketch({ build: 'uno-1.0.0', pins: PULSE }));
    link.tap('D7', 0);
    await link.run(300);
    expect(link.drivesOf('D7')).not.toContain('low');
  });
});

describe('a Hold', () => {
  test.each([0, 200])('reaches the pin after a press of no length, with writes of %i ms', async (writeMs) => {
    const link = await settled(linkToFake({ pins: HOLD, pollMs: 100 }));
    link.phone.writeMs = writeMs;
    await link.run(3000);
    const presses = timeAt(link, 'D4', 1);
    for (let count = 0; count < 10; count++) {
      [1, 0].forEach((level) => link.tap('D4', level));
      await link.run(1013);
    }
    expect(presses).toHaveLength(10);
  });

  test('is released by a call, and stays so', async () => {
    const link = await settled(linkToFake({ pins: HOLD }));
    link.tap('D4', 1);
    await link.settle();
    link.app.setPresence('covered');
    await link.run(60);
    link.app.setPresence('active');
    await link.run(1000);
    expect(driven(link, 'D4')).toEqual([0]);
  });
});

describe('All off', () => {
  const pins = {
    ...PULSE,
    D4: { mode: 'OUTPUT', activeLow: true, visible: false },
    D9: { mode: 'PWM' },
    D3: { mode: 'SERVO', failSafe: true },
    D5: { mode: 'SERVO' },
  };
  const remembered = { D4: 0, D9: 200, D13: 1, D5: 45 };

  test('is one command that ends a pulse, reaches hidden pins and spares a servo without the fail-safe, also after a loss', async () => {
    const link = await settled(linkToFake({ pins, remembered }));
    link.tap('D3', 180);
    link.tap('D7', 0);
    await link.run(200);
    let lost = 0;
    link.module.tamper = (packet) => (packet.includes('\nQ\n') && lost++ === 0 ? [] : [packet]);
    link.sent.length = 0;
    link.app.allOff();
    await link.until(() => link.app.notices.includes('All outputs are off.'), 500);
    expect(driven(link, 'D7', 'D4', 'D9', 'D13', 'D3', 'D5')).toEqual([1, 1, 0, 0, null, 45]);
    expect(link.sent.filter((line) => /^[QW]/.test(line))).toEqual(['Q']);
  });

  test('that is lost does not undo an on that came after it', async () => {
    const link = await settled(linkToFake({ pins, remembered }));
    link.module.tamper = (packet) => (packet.includes('\nQ\n') ? [] : [packet]);
    link.app.allOff();
    link.tap('D13', 1);
    await link.run(1000);
    expect([driven(link, 'D4', 'D9', 'D13'), link.app.notices]).toEqual([
      [1, 0, 1],
      ['The board restarted.'],
    ]);
  });

  test('takes one write each on the 1.0.0 sketch', async () => {
    const link = await settled(linkToSketch({ build: 'uno-1.0.0', pins, remembered }));
    link.app.allOff();
    await link.until(() => link.app.notices.includes('All outputs are off.'), 500);
    expect(['D4', 'D9', 'D13'].map((pinKey) => link.chip.drive(pinKey))).toEqual(['high', 'low', 'low']);
  });

  test.each([true, false])(
    'offline goes out at the next connection (restore %s)',
    async (restoreOnConnect) => {
      const link = await settled(linkToFake({ restoreOnConnect }));
      link.tap('D13', 1);
      await link.settle();
      link.app.disconnect();
      link.app.allOff();
      expect(link.app.views.D13).toMatchObject({ value: 1, status: 'unconfirmed' });
      link.app.reconnect();
      await link.settle();
      expect(driven(link, 'D13')).toEqual([0]);
    },
  );
});

test('a count goes on through a reset as a lower bound, and is exact again once the user resets it', async () => {
  const link = await settled(linkToFake());
  const press = async () => {
    for (const level of [1, 0]) {
      link.fake.apply('D2', level);
      await link.run(400);
    }
  };
  await link.run(1000);
  await press();
  expect(link.app.views.D2.tally).toMatchObject({ count: 1, isLowerBound: false });
  link.fake.reset();
  await link.run(2500);
  await press();
  expect(link.app.views.D2.tally).toMatchObject({ count: 2, isLowerBound: true });
  link.app.control.resetCount('board-1', 'D2');
  await link.run(200);
  await press();
  expect(link.app.views.D2.tally).toMatchObject({ count: 1, isLowerBound: false });
});

test('a count that is reset drops what a hidden pin had not yet reported, and an offline edit loses none', async () => {
  const link = await settled(linkToFake({ pins: { D2: { visible: false } } }));
  const press = async () => {
    for (const level of [1, 0]) {
      await link.run(400);
      link.fake.apply('D2', level);
    }
  };
  await link.run(1000);
  await press();
  link.app.control.resetCount('board-1', 'D2');
  await link.run(500);
  link.app.change('D2', { visible: true });
  await link.run(1000);
  expect(link.app.views.D2.tally.count).toBe(0);
  link.app.disconnect();
  link.app.change('D2', { activeLow: true });
  await press();
  link.app.reconnect();
  await link.run(4000);
  expect(link.app.views.D2.tally).toMatchObject({ count: 1, isLowerBound: false });
});
