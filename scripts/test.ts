import { availableParallelism } from 'node:os';
import { buildDemo } from './lib/demoSite';
import { buildFirmware, TARGETS, TEST_TARGETS } from './lib/firmware';
import { buildPhoneScripts } from './lib/phoneBundles';
import { capture, main, run } from './lib/shell';
import { avrToolchain, browserPath, dbusDaemonPath } from './lib/tools';

const tool = (script: string, ...args: string[]) =>
  capture(process.execPath, [`node_modules/${script}`, ...args]);

async function step(name: string, work: () => Promise<unknown>): Promise<void> {
  const startedAt = Date.now();
  await work();
  console.log(`ok  ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}

async function checkCode(): Promise<void> {
  await step('ESLint', () => tool('eslint/bin/eslint.js', '--max-warnings', '0', '.'));
  await step('Prettier', () => tool('prettier/bin/prettier.cjs', '--check', '.'));
  await step('types', () => tool('typescript/bin/tsc', '--noEmit'));
  await step('firmware', () => buildFirmware({ ...TARGETS, ...TEST_TARGETS }));
}

async function bundle(): Promise<void> {
  await step('web demo', buildDemo);
  await step('Android and iOS bundles', buildPhoneScripts);
}

main(async () => {
  avrToolchain();
  browserPath();
  if (process.platform === 'linux') dbusDaemonPath();
  await Promise.all([checkCode(), bundle()]);
  const workers = String(Math.min(4, availableParallelism()));
  run(process.execPath, ['node_modules/jest/bin/jest.js', '--maxWorkers', workers, ...process.argv.slice(2)]);
});
