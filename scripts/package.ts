import { cp, mkdtemp, readdir, readFile, rm, writeFile, mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { buildDemo } from './lib/demoSite';
import { buildFirmware, compile, hexFileOf, SKETCH_DIR, SKETCH_NAME, TARGETS } from './lib/firmware';
import { buildPhoneBundles } from './lib/phoneBundles';
import { main, ROOT } from './lib/shell';

const DIST = path.join(ROOT, 'dist');

async function zipSketch(): Promise<Uint8Array> {
  const names = await readdir(SKETCH_DIR);
  const files = names.map(async (name) => [
    `${SKETCH_NAME}/${name}`,
    await readFile(path.join(SKETCH_DIR, name)),
  ]);
  return zipSync(Object.fromEntries(await Promise.all(files)));
}

async function proveThatItCompiles(zip: Uint8Array): Promise<void> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'sketch-zip-'));
  await mkdir(path.join(scratch, SKETCH_NAME));
  for (const [name, bytes] of Object.entries(unzipSync(zip)))
    await writeFile(path.join(scratch, name), bytes);
  await compile(TARGETS.uno, path.join(scratch, SKETCH_NAME)).finally(() => rm(scratch, { recursive: true }));
}

main(async () => {
  await rm(DIST, { recursive: true, force: true });
  await buildFirmware(TARGETS);
  for (const name of Object.keys(TARGETS))
    await cp(hexFileOf(name), path.join(DIST, 'firmware', `${name}.hex`));
  const zip = await zipSketch();
  await proveThatItCompiles(zip);
  await writeFile(path.join(DIST, `${SKETCH_NAME}.zip`), zip);
  await buildDemo(path.join(DIST, 'web'));
  await buildPhoneBundles(path.join(DIST, 'phone'));
  console.log(`Wrote dist/ with ${(await readdir(DIST)).join(', ')}.`);
});
