import { savedEntries } from '../../rig/savedBoards';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';
import { setUpDemo } from './demo';

const openDemo = setUpDemo();

const seeBoardPin = (page, pinKey, text) =>
  page
    .getByTestId(`simulated-${pinKey}`)
    .filter({ hasText: new RegExp(`^${text}$`) })
    .waitFor();

const tileOrder = (page) =>
  page.locator('[data-testid^=tile-]').evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ pinKey: tile.dataset.testid.slice(5), box: tile.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ pinKey }) => pinKey),
  );

async function openDashboard(pins, options) {
  const saved = savedEntries([{ name: 'Robot', deviceId: FAKE_MODULE.deviceId, pins, values: { D3: 100 } }]);
  const demo = await openDemo({ width: 1000, saved, ...options });
  await demo.press(/^Robot/);
  await demo.see('Confirmed');
  return demo;
}

test('a new user adds the simulated board, switches a pin, reads one, and finds it all again after a reload', async () => {
  const { page, find, press, see } = await openDemo({ width: 1000, height: 1500 });
  await press('Add board');
  await press('Continue');
  await press(/^Simulated board, /);
  await find('textbox', 'Name').fill('  Desk lamp ');
  await press('Save');
  await see('State: Connected');

  await press('D13', 'switch');
  await seeBoardPin(page, 'D13', 'HIGH');
  await press('Flip D2');
  await find('img', 'D2: High, bulb on').waitFor();
  await find('slider', 'Simulated value of A1').fill('1023');
  await find('img', 'A1 chart: 1023, 5.00 V').waitFor();

  await press('Reset');
  await see('The board restarted.');
  await seeBoardPin(page, 'D13', 'HIGH');
  await press('Cut power');
  await see('1 of 5');
  expect(await find('switch', 'D13').isDisabled()).toBe(true);
  await press('Restore power');
  await seeBoardPin(page, 'D13', 'HIGH');

  await page.reload();
  await find('button', /^Desk lamp, .*Connected$/).waitFor();
  await seeBoardPin(page, 'D13', 'HIGH');
  await press('Clear');
  await see('This is not the board that you saved');
});

test('a slider follows a drag, and its buttons reach an exact value', async () => {
  const { page, find, press } = await openDashboard({ D3: { mode: 'PWM' } });
  const box = await find('slider', 'D3').boundingBox();
  await page.mouse.move(box.x + 20, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width + 30, box.y + 20, { steps: 12 });
  await page.mouse.up();
  await seeBoardPin(page, 'D3', '255');
  await press('Decrease D3');
  await seeBoardPin(page, 'D3', '254');
  expect(await find('slider', 'D3').getAttribute('aria-valuenow')).toBe('254');
});

test('a finger that scrolls from a slider or a switch moves neither', async () => {
  const { page, find } = await openDashboard(
    { D3: { mode: 'PWM' }, D4: { mode: 'OUTPUT' } },
    { width: 390, hasTouch: true },
  );
  const touch = await page.context().newCDPSession(page);
  for (const control of [find('slider', 'D3'), find('switch', 'D4')]) {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width } = await control.boundingBox();
    const at = (step) => [{ x: x + width - 15 - step, y: y + 20 - 6 * step }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (let step = 1; step <= 12; step++) {
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
    }
    await page.waitForTimeout(200);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.waitForTimeout(300);
    expect((await control.boundingBox()).y).toBeLessThan(y - 30);
  }
  expect(await page.evaluate('["D3", "D4"].map((key) => simulation.board.pins.get(key).driven)')).toEqual([
    100, 0,
  ]);
});

test('a dragged order and a hidden pin are remembered', async () => {
  const { page, find, press, see } = await openDashboard({ D3: { mode: 'PWM' } });
  await press('Edit layout');
  await see('Drag a pin');
  await page.waitForTimeout(500);
  await find('button', 'Move D2').hover();
  const target = await find('button', 'Move D5').boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(target.x + 22, target.y + 22, { steps: 20 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await page.waitForTimeout(500);
  await press('Show D4', 'checkbox');
  await press('Done');

  await page.waitForTimeout(200);
  await page.reload();
  await press(/^Robot/);
  await see('Confirmed');
  expect((await tileOrder(page)).slice(0, 5)).toEqual(['D13', 'D3', 'D5', 'D2', 'D6']);
});
