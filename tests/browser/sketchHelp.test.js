import { readFileSync } from 'node:fs';
import { joinSketch } from '../../scripts/lib/sketchSource';
import { setUpDemo } from './demo';

const openDemo = setUpDemo();

test('Sketch Help downloads the sketch as it is in firmware/', async () => {
  const { page, press } = await openDemo();
  await press('Get the sketch');
  const [download] = await Promise.all([page.waitForEvent('download'), press('Download the sketch')]);
  expect(download.suggestedFilename()).toBe('PinControl.ino');
  expect(readFileSync(await download.path(), 'utf8')).toBe(joinSketch());
});

test('Sketch Help draws the HM-10, and shows another module when asked', async () => {
  const { page, press, see } = await openDemo();
  await press('Get the sketch');
  expect(await page.getByRole('img', { name: /Uno wired to an HM-10/ }).textContent()).toContain('RXD');
  expect(await page.getByText(/57600/).count()).toBe(0);
  await press('RedBear BLE Mini');
  await see(/BAUD_RATE to 57600/);
});
