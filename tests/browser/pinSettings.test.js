import { savedEntries } from '../../rig/savedBoards';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';
import { setUpDemo } from './demo';
import { lookAt } from './look';

const openDemo = setUpDemo();

const PINS = {
  D2: { label: 'Door', pullUp: true, activeWord: 'Open', idleWord: 'Closed' },
  D3: { label: 'W'.repeat(24), activeWord: 'Overflowing!', idleWord: 'Disconnected' },
  D4: { pullUp: true, activeLow: true },
  D7: { label: 'Relay', mode: 'OUTPUT', activeLow: true },
};

test('Pin Settings and the inputs’ tiles are whole and accessible', async () => {
  const saved = savedEntries([{ name: 'Garage', deviceId: FAKE_MODULE.deviceId, pins: PINS }]);
  const demo = await openDemo({ query: 'panel=off', saved });
  const { page, press } = demo;
  const look = (name, text) =>
    lookAt(demo, name, text, [
      [320, 1150],
      [390, 1150],
      [568, 320],
    ]);
  await page.getByRole('button', { name: /^Garage/ }).click();
  await look('input-tiles', 'Live');
  await press('Settings for Door, D2');
  await look('input-words', 'When active');
  await press('Output', 'radio');
  await press('Pulse', 'radio');
  await press('Apply to other pins');
  await press('Relay, D7', 'checkbox');
  await look('apply', 'Pulse length');
  await press('Save');
  await look('apply-question', 'This may switch a load on');
});
