// On a radio that has just lost a packet, the app asks again sooner, since waiting would end in a drop.
import { Referee } from '../../rig/referee';
import { afterALoss, linkToFake, linkToSketch, settled } from '../support/link';

// Long enough to lose a heartbeat, where no poll is due.
const lossy = (link) => afterALoss(link, 300, 800);

/** Spoils the check of that many replies. The lines still arrive, so the radio has not stalled. */
function damageReplies(link, count) {
  const spoil = (check) => (count-- > 0 ? `${check}0` : check);
  link.module.tamper = (packet, direction) => [
    direction === 'toPhone' ? packet.replace(/[a-z]/g, spoil) : packet,
  ];
}

test.each([8, 12, 16])('a tap outlasts %i damaged replies in a row, with no drop', async (count) => {
  const link = await lossy(await settled(linkToSketch({ build: 'pro8' })));
  const referee = new Referee(link.board, link.app, link.clock);
  const phases = new Set();
  link.app.changes.add(() => phases.add(link.app.phase.name));
  damageReplies(link, count);
  referee.tap('D13', 1);
  await link.run(2500);
  expect(link.app.views.D13).toMatchObject({ value: 1, status: 'confirmed' });
  expect([[...phases], referee.wrongReadings, referee.mismatches()]).toEqual([['connected'], [], []]);
});

test.each([
  [200, 1],
  [300, 1],
  [400, 2],
])(
  'no probes queue ahead of an off when the radio then slows to %i×%i',
  async (intervalMs, packetsPerEvent) => {
    const link = await lossy(await settled(linkToSketch({ build: 'pro8', remembered: { D13: 1 } })));
    Object.assign(link.module, { intervalMs, packetsPerEvent });
    await link.run(3500);
    link.tap('D13', 0);
    await link.until(() => link.chip.drive('D13') === 'low', 1000);
  },
);

test('All off goes out however many commands are unanswered', async () => {
  const pins = { D4: { mode: 'OUTPUT' } };
  const link = await lossy(await settled(linkToFake({ pins, remembered: { D13: 1 } })));
  damageReplies(link, Infinity);
  for (let tap = 0; tap < 30; tap++) {
    link.tap('D4', 0);
    await link.run(60);
  }
  link.app.allOff();
  await link.until(() => link.fake.pins.get('D13').driven === 0, 100);
});

test('a locked board is connected again after 4 s in which only its hellos get through', async () => {
  const link = await settled(linkToFake({ key: '0123456789ABCDEF0A1B', remembered: { D13: 1 } }));
  link.module.tamper = (packet, direction) => [
    direction === 'toBoard' ? packet.replace(/^([a-z])\w{4}/, '$10000') : packet,
  ];
  link.tap('D13', 0);
  await link.run(4000);
  link.block(null);
  await link.settle();
  expect(link.fake.pins.get('D13').driven).toBe(0);
});

test('a reply is never taken for that of an older command with the same tag', async () => {
  const pins = { D4: { mode: 'OUTPUT' } };
  const link = await lossy(await settled(linkToFake({ pins, pollMs: 5000, remembered: { D13: 1 } })));
  const lies = [];
  link.onShown(({ pinKey, value, status }) => {
    if (status === 'confirmed' && value !== link.fake.pins.get(pinKey).value) lies.push(pinKey);
  });
  let firstTag = null;
  let hasTagComeRound = false;
  link.module.tamper = (packet, direction) => {
    if (direction === 'toPhone') return [hasTagComeRound ? packet : '?\n'];
    hasTagComeRound ||= packet[0] === firstTag;
    if (firstTag || !packet.includes('W,D13,0')) return [packet];
    firstTag = packet[0];
    return [];
  };
  link.tap('D13', 0);
  for (let tap = 0; tap < 30; tap++) {
    await link.run(60);
    link.tap('D4', 0);
  }
  link.block(null);
  await link.run(5000);
  expect([lies, link.fake.pins.get('D13').driven]).toEqual([[], 0]);
});
