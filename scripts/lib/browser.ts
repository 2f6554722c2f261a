import { chromium } from 'playwright-core';
import { browserPath } from './tools';

export const launchBrowser = (args: string[] = [], env: Record<string, string> = {}) =>
  chromium.launch({
    executablePath: browserPath(),
    env: { ...process.env, ...env },
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...args,
    ],
  });
