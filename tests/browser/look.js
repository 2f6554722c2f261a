import axe from 'axe-core';
import { IS_WHOLE } from '../support/runs';

/** Runs in the page. */
function layoutFaults() {
  const faults = [];
  const roles = ['button', 'switch', 'radio', 'checkbox', 'slider'].map((role) => `[role=${role}]`).join(',');
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  for (const control of [...document.querySelectorAll(`${roles},input`)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5)
      faults.push(`small target: ${control.ariaLabel ?? control.textContent}`);
  }
  for (const text of [...document.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    const overflows =
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
    const isCut = overflows || left < -1 || right > window.innerWidth + 1;
    if (isCut && text.textContent.trim()) faults.push(`clipped: ${text.textContent}`);
  }
  const words = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = words.nextNode());) {
    if (!isShown(node.parentElement) || node.parentElement.closest('[data-testid=traffic]')) continue;
    for (const { 0: word, index } of node.data.matchAll(/(?<!\p{L})\p{L}{2,18}(?!\p{L})/gu)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(`broken: ${word}`);
    }
  }
  return faults;
}

// Every size shows the same elements, and the audit is the slowest part of a look.
const AUDITED_WIDTH = 390;

async function auditOf(page) {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

export const SIZES = [[390, 844], [320, 568], [568, 320], [844, 390], ...(IS_WHOLE ? [[800, 1100]] : [])];

/** Checks what is on the screen at each size, and leaves its pictures in build/screens. */
export async function lookAt({ page, see }, name, text, sizes = SIZES) {
  await see(text);
  // Dialogs fade in.
  await page.waitForTimeout(300);
  const usual = page.viewportSize();
  for (const [width, height] of sizes) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(150);
    await page.screenshot({ path: `build/screens/${width}-${name}.png` });
    const faults = await page.evaluate(layoutFaults);
    if (width === AUDITED_WIDTH) faults.push(...(await auditOf(page)));
    expect({ name, width, faults }).toEqual({ name, width, faults: [] });
  }
  await page.setViewportSize(usual);
}
