import { chromium } from 'playwright-core';
import { browserPath } from './tools';

export const launchBrowser = () =>
  chromium.launch({
    executablePath: browserPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  });
