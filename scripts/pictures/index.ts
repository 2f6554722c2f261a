// Takes the manual's pictures from the demo: npm run pictures -- [--no-build] [name ...]
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../lib/browser';
import { buildDemo, serveDemo } from '../lib/demoSite';
import { main, ROOT } from '../lib/shell';
import { Phone } from './phone';
import { SCENES } from './scenes';

const STRIP_STYLE = 'display: flex; gap: 16px; padding: 8px; width: max-content; background: #d8d8d8';

async function saveStrip(browser: Browser, shots: Buffer[], file: string): Promise<void> {
  const page = await browser.newPage();
  const images = shots.map((shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`);
  await page.setContent(`<div style="${STRIP_STYLE}">${images.join('')}</div>`);
  await page.locator('div').screenshot({ path: file });
  await page.close();
}

main(async () => {
  const { values, positionals } = parseArgs({
    options: { 'no-build': { type: 'boolean' } },
    allowPositionals: true,
  });
  const unknown = positionals.find((name) => !(name in SCENES));
  if (unknown)
    throw new Error(`There is no picture "${unknown}". Choose from ${Object.keys(SCENES).join(', ')}.`);
  if (!values['no-build']) await buildDemo();

  // Coloured fringes on text would suit one kind of screen only, and swell the files.
  const [browser, site] = await Promise.all([launchBrowser(['--disable-lcd-text']), serveDemo()]);
  try {
    for (const [name, { boards, size, play }] of Object.entries(SCENES)) {
      if (positionals.length > 0 && !positionals.includes(name)) continue;
      const phone = await Phone.open(browser, site.url, boards, size);
      await play(phone);
      await phone.page.context().close();
      const file = path.join('docs', 'images', `${name}.png`);
      await saveStrip(browser, phone.shots, path.join(ROOT, file));
      console.log(`Wrote ${file}.`);
    }
  } finally {
    await browser.close();
    site.close();
  }
});
