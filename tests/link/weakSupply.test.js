// A board that keeps resetting. The words and the pins agree.
import { linkToFake, linkToSketch, settled } from '../support/link';

const pins = { D7: { mode: 'OUTPUT', startUp: 'LAST' } };
const drives = ({ chip }) => [chip.drive('D7'), chip.drive('D13')];

async function afterQuickResetsWithNoPhone() {
  const link = await settled(linkToSketch({ build: 'pro8', pins, remembered: { D7: 1, D13: 1 } }));
  link.app.disconnect();
  for (let count = 0; count < 4; count++) {
    await link.run(200);
    link.chip.reset();
  }
  await link.run(100);
  expect(drives(link)).toEqual(['low', 'low']);
  return link;
}

test('quick resets with no phone bring the power advice, and outputs wait for Restore outputs', async () => {
  const link = await afterQuickResetsWithNoPhone();
  await link.handOver(link.app, link.app);
  expect([link.app.profile.areOutputsHalted, drives(link)]).toEqual([true, ['low', 'low']]);
  expect([link.app.views.D7.reason, link.app.views.D13.reason]).toEqual(['restarted', 'restarted']);
  link.app.resumeOutputs();
  await link.settle();
  await link.handOver(link.app, link.app);
  expect([link.app.profile.areOutputsHalted, drives(link)]).toEqual([false, ['high', 'high']]);
});

test('All off made offline reaches the record of a load that short starts hold off', async () => {
  const link = await afterQuickResetsWithNoPhone();
  link.app.allOff();
  await link.handOver(link.app, link.app);
  link.app.disconnect();
  await link.run(1500);
  link.board.powerOff();
  link.board.powerOn();
  await link.run(100);
  expect(drives(link)).toEqual(['low', 'low']);
});

test('resets 2.4 s apart, which the board takes for lasting starts, leave a Last value pin off as well', async () => {
  const link = await settled(linkToFake({ pins, remembered: { D7: 1, D13: 1 }, module: { intervalMs: 45 } }));
  for (let count = 0; count < 4; count++) {
    link.fake.reset();
    await link.run(2400);
  }
  const driven = ['D7', 'D13'].map((pinKey) => link.fake.pins.get(pinKey).driven);
  expect([link.app.profile.areOutputsHalted, driven]).toEqual([true, [0, 0]]);
});
