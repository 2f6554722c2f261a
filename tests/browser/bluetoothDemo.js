import { setTimeout } from 'node:timers/promises';
import { startBluez } from '../../rig/bluez/bluez';
import { newDemoPage } from '../../rig/demoPage';
import { Rig } from '../../rig/rig';
import { launchBrowser } from '../../scripts/lib/browser';
import { serveDemo } from '../../scripts/lib/demoSite';
import { controlsOf, watch } from './demo';

// So that D13's tile is on the screen.
export const TALL = 1400;
const PATIENCE_MS = 20_000;

/** Waits in real time for a truthy value, and returns it. */
export async function until(read) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!read()) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${read}`);
    await setTimeout(20);
  }
  return read();
}

/** Chromium's own chooser, answered through the DevTools protocol. */
async function chooserOf(page) {
  const session = await page.context().newCDPSession(page);
  const seen = new Set();
  let prompt = null;
  // The event comes again whenever the list changes, at times just after the answer.
  session.on('DeviceAccess.deviceRequestPrompted', (event) => {
    if (!seen.has(event.id) || prompt?.id === event.id) prompt = event;
    seen.add(event.id);
  });
  await session.send('DeviceAccess.enable');
  const answer = (method, more) => {
    const { id } = prompt;
    prompt = null;
    return session.send(method, { id, ...more });
  };
  return {
    timesOpened: () => seen.size,
    async pick({ module }) {
      const deviceId = module.identity.id;
      await until(() => prompt?.devices.some(({ id }) => id === deviceId));
      await answer('DeviceAccess.selectPrompt', { deviceId });
    },
    async cancel() {
      await until(() => prompt);
      await answer('DeviceAccess.cancelPrompt');
    },
  };
}

/** Puts another tab in front, and returns the way back. */
async function hide(page) {
  // Playwright keeps every page visible, and only its own private session can undo that.
  const session = page._connection.toImpl(page).delegate._mainFrameSession._client;
  await session.send('Emulation.setFocusEmulationEnabled', { enabled: false });
  await (await page.context().newPage()).bringToFront();
  return () => page.bringToFront();
}

/** Gives each test a rig, a stand-in for BlueZ and a Chromium of its own, as a browser remembers modules. */
export function setUpBluetoothDemo() {
  let site, bluez, browser, problems;
  beforeAll(async () => {
    site = await serveDemo();
  });
  afterEach(async () => {
    await browser?.close();
    await bluez?.stop();
    expect(problems).toEqual([]);
  });
  afterAll(() => site.close());

  async function tabOf(page, query) {
    watch(page, site.url, (problem) => problems.push(problem));
    const chooser = await chooserOf(page);
    await page.goto(`${site.url}/?${query}`);
    return {
      ...controlsOf(page),
      chooser,
      hide: () => hide(page),
      openTab: async (tabQuery) => tabOf(await page.context().newPage(), tabQuery),
    };
  }

  return async function openDemo({ query = 'radio=bluetooth', hasWebBluetooth = true, ...options } = {}) {
    problems = [];
    const rig = new Rig();
    bluez = await startBluez(rig);
    browser = await launchBrowser(hasWebBluetooth ? ['--enable-features=WebBluetooth'] : [], {
      DBUS_SYSTEM_BUS_ADDRESS: bluez.address,
    });
    return {
      rig,
      ...(await tabOf(await newDemoPage(browser, site.url, { height: TALL, ...options }), query)),
    };
  };
}
