import axe from 'axe-core';
import { savedEntries } from '../../rig/savedBoards';
import { FAKE_MODULE } from '../../src/services/transport/fake/fakeTransport';
import { setUpDemo } from './demo';

const openDemo = setUpDemo();

const PINS = {
  D2: { label: 'Door', pullUp: true, activeWord: 'Open', idleWord: 'Closed' },
  D3: { label: 'W'.repeat(24), activeWord: 'Overflowing!', idleWord: 'Disconnected' },
  D4: { pullUp: true, activeLow: true },
  D7: { label: 'Relay', mode: 'OUTPUT', activeLow: true },
};

test.each([320, 390])(
  'Pin Settings and the inputs’ tiles are accessible at %i points wide',
  async (width) => {
    const saved = savedEntries([{ name: 'Garage', deviceId: FAKE_MODULE.deviceId, pins: PINS }]);
    const { page, press, see } = await openDemo({ width, height: 1150, query: 'panel=off', saved });
    await page.evaluate(axe.source);
    const look = async (name, text) => {
      await see(text);
      // Dialogs fade in.
      await page.waitForTimeout(350);
      await page.screenshot({ path: `build/screens/${width}-${name}.png` });
      const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(serious.map(({ id, nodes }) => `${name}, ${id}: ${nodes[0].html}`)).toEqual([]);
    };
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
  },
);
