// A long Pulse and the manual's own code, from the screens to the pins.
import { readFileSync } from 'node:fs';
import { control, onDashboard, sees, tile } from '../support/app';
import { addOnAnotherPhone } from '../support/household';
import { skipAhead, upload } from '../support/ownCode';

const [, setup, loop] = /mySetup\(\) \{(.+?)\n\}.+?myLoop\(\) \{(.+?)\n\}/s.exec(
  readFileSync('docs/own-code.md', 'utf8'),
);

test('ten minutes of watering outlast the phone, and end on time, at Stop or at the float switch', async () => {
  const { app, chip } = await onDashboard({ build: 'pro8', connects: false });
  await upload(chip, { setup, loop });
  chip.reset();
  await app.settle();
  const skip = (ms) => skipAhead(chip, (stepMs) => app.run(stepMs), ms);
  const isPumping = () => chip.drive('D7') === 'low';
  const water = async () => {
    await app.settle();
    await app.press('Pulse D7 for 10 min');
    await app.until(isPumping);
    await app.see('10:00 left');
  };
  expect(tile('D2').getByText('Taken by your own code')).toBeVisible();
  await app.editPin('D7', async () => {
    for (const choice of ['Output', 'Pulse']) await app.press(choice, 'radio');
    await app.type('Pulse length', '10 min');
    await app.press('Active low', 'switch');
  });
  await app.settle();
  const edges = [];
  chip.changes.add(({ pinKey, at }) => pinKey === 'D7' && edges.push(at));

  await water();
  await app.press('Disconnect');
  await skip(300_000);
  await addOnAnotherPhone(app);
  await app.see(/^4:5\d left$/);
  await app.press('Disconnect');
  const skippedMs = Math.round(599_500 - (chip.now - edges[0]));
  await skip(skippedMs - 300_000);
  await app.until(() => !isPumping());
  expect(Math.abs(edges[1] - edges[0] + skippedMs - 600_000)).toBeLessThan(5);

  await app.press('Reconnect');
  await water();
  await app.press('Stop D7');
  await app.settle();
  expect(isPumping()).toBe(false);
  expect(control('button', 'Stop D7')).toBeDisabled();

  await water();
  chip.apply('D2', 0);
  await app.until(() => !isPumping(), 300);
  await app.see('Changed elsewhere');
  chip.apply('D2', null);

  await water();
  await app.press('Disconnect');
  expect(sees(/^Was running/)).toBe(true);
  chip.apply('D2', 0);
  await app.until(() => !isPumping(), 300);
  chip.apply('D2', null);
  await app.press('Reconnect');
  await app.settle();
  expect([isPumping(), edges.length]).toEqual([false, 8]);
});
