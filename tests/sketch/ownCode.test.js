// Runs the example of docs/own-code.md, pasted where that page says.
import { readFileSync } from 'node:fs';
import MemoryMap from 'nrf-intel-hex';
import { compile, TARGETS } from '../../scripts/lib/firmware';
import { SKETCH_TEXT } from '../../src/assets/carried';
import { linkToSketch } from '../support/link';

test('the manual’s own code stops a pump, with the app and without it, and the next connection leaves it off', async () => {
  const [, place, code] = /just above `(.+?)`.*?```cpp\n(.+?)```/s.exec(
    readFileSync('docs/own-code.md', 'utf8'),
  );
  expect(SKETCH_TEXT.split(place)).toHaveLength(2);
  const { hex } = await compile(TARGETS.uno, { 'PinControl.ino': SKETCH_TEXT.replace(place, code + place) });

  const link = linkToSketch({ pins: { D7: { mode: 'OUTPUT', activeLow: true } } });
  const { app, chip } = link;
  for (const [address, block] of MemoryMap.fromHex(hex)) chip.flash.bytes.set(block, address);
  chip.reset();
  await link.settle();

  async function startPump() {
    chip.apply('A0', 300);
    link.tap('D7', 0);
    await link.run(500);
    expect(chip.drive('D7')).toBe('low');
  }
  async function fillTank() {
    chip.apply('A0', 900);
    await link.run(110);
    expect(chip.drive('D7')).toBe('high');
  }

  await startPump();
  await fillTank();
  await link.until(() => app.views.D7.reason === 'changedOnBoard');
  expect(app.views.D7.value).toBe(1);

  await startPump();
  app.disconnect();
  await link.run(1000);
  expect(chip.drive('D7')).toBe('low');
  await fillTank();

  chip.apply('A0', 300);
  app.reconnect();
  await link.settle();
  expect([chip.drive('D7'), app.views.D7.reason]).toEqual(['high', 'changedOnBoard']);
});
