import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { SKETCH_FILE, SKETCH_NAME } from '../src/constants/Sketch';
import { buildDemo } from './lib/demoSite';
import { buildFirmware, compile, hexFileOf, TARGETS } from './lib/firmware';
import { buildPhoneBundles } from './lib/phoneBundles';
import { main, ROOT } from './lib/shell';
import { joinSketch, readSketch, type SketchFiles } from './lib/sketchSource';

const DIST = path.join(ROOT, 'dist');

const zip = (files: SketchFiles) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [`${SKETCH_NAME}/${name}`, strToU8(text)]),
    ),
  );

main(async () => {
  await rm(DIST, { recursive: true, force: true });
  await buildFirmware(TARGETS);
  for (const name of Object.keys(TARGETS))
    await cp(hexFileOf(name), path.join(DIST, 'firmware', `${name}.hex`));
  const files = readSketch();
  await compile(TARGETS.uno, files);
  await writeFile(path.join(DIST, `${SKETCH_NAME}.zip`), zip(files));
  await writeFile(path.join(DIST, SKETCH_FILE), joinSketch(files));
  await buildDemo(path.join(DIST, 'web'));
  await buildPhoneBundles(path.join(DIST, 'phone'));
  console.log(`Wrote dist/ with ${(await readdir(DIST)).join(', ')}.`);
});
