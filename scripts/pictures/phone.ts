import { readFileSync } from 'node:fs';
import type { Browser, Page } from 'playwright-core';
import { newDemoPage } from '../../rig/demoPage';
import { savedEntries, type BoardSeed } from '../../rig/savedBoards';

// A computer's own font may be far wider than a phone's. Expo's packages bring one that is close.
const FONT_RULES = Object.entries({ regular: 400, medium: 500, bold: 700 })
  .map(([name, weight]) => {
    const file = require.resolve(`expo-dev-menu/android/src/debug/res/font/inter_${name}.ttf`);
    const source = `url(data:font/ttf;base64,${readFileSync(file, 'base64')})`;
    return `@font-face { font-family: Roboto; font-weight: ${weight}; src: ${source} }`;
  })
  .concat('[role=heading], input { font-family: Roboto !important }')
  .join('\n');

// Outlasts a ripple, and the shield against double taps.
const REST_MS = 800;

export interface Size {
  width: number;
  height: number;
}

/** The demo at a phone's size, worked by touch so that nothing is left hovered. */
export class Phone {
  readonly shots: Buffer[] = [];

  private constructor(readonly page: Page) {}

  static async open(browser: Browser, url: string, boards: BoardSeed[], size: Size): Promise<Phone> {
    const page = await newDemoPage(browser, url, { ...size, hasTouch: true, saved: savedEntries(boards) });
    await page.goto(`${url}/?panel=off`);
    await page.addStyleTag({ content: FONT_RULES });
    return new Phone(page);
  }

  async tap(name: string | RegExp, role: 'button' | 'switch' | 'slider' = 'button', x?: number) {
    const position = x === undefined ? undefined : { x, y: 20 };
    await this.page.getByRole(role, { name, exact: true }).tap({ position });
    await this.page.waitForTimeout(REST_MS);
  }

  /** Leaves a finger on each of these. */
  async hold(...labels: string[]) {
    const session = await this.page.context().newCDPSession(this.page);
    const touchPoints = [];
    for (const [id, label] of labels.entries()) {
      const box = await this.page.getByLabel(label, { exact: true }).boundingBox();
      if (!box) throw new Error(`${label} is not on the screen.`);
      touchPoints.push({ id, x: box.x + box.width / 2, y: box.y + box.height / 2 });
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    }
  }

  /** Puts each value on a pin of the simulated board in turn. */
  async apply(pinKey: string, values: number[], everyMs = 500) {
    for (const value of values) {
      await this.page.evaluate(`simulation.board.apply('${pinKey}', ${value})`);
      await this.page.waitForTimeout(everyMs);
    }
  }

  async shoot(awaitedText: string | RegExp) {
    await this.page.getByText(awaitedText).filter({ visible: true }).first().waitFor();
    await this.page.waitForTimeout(REST_MS);
    // The simulated board starts with the page, which a toast reports as a restart.
    if (await this.page.getByRole('button', { name: 'Close' }).isVisible()) await this.tap('Close');
    this.shots.push(await this.page.screenshot());
  }
}
