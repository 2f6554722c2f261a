// Writes the module through which the app carries its sketch and its wiring drawing. Metro's and Jest's
// configurations call this, so no way of building misses it, and their caches see an ordinary changed file.
import { existsSync, readFileSync, renameSync, watch, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shell';
import { joinSketch, SKETCH_DIR } from './sketchSource';

const MODULE_FILE = path.join(ROOT, 'src', 'assets', 'carried.js');
const DRAWING_FILE = path.join(ROOT, 'docs', 'images', 'wiring.svg');

export function writeCarried(): void {
  const source = Object.entries({ SKETCH_TEXT: joinSketch(), WIRING_SVG: readFileSync(DRAWING_FILE, 'utf8') })
    .map(([name, text]) => `export const ${name} = ${JSON.stringify(text)};\n`)
    .join('');
  if (existsSync(MODULE_FILE) && readFileSync(MODULE_FILE, 'utf8') === source) return;
  // Another build may be reading it.
  const draft = `${MODULE_FILE}.${process.pid}`;
  writeFileSync(draft, source);
  renameSync(draft, MODULE_FILE);
}

/** Follows edits for as long as a development server runs. */
export function keepCarriedFresh(): void {
  writeCarried();
  for (const folder of [SKETCH_DIR, path.dirname(DRAWING_FILE)]) {
    watch(folder, { persistent: false }, () => {
      try {
        writeCarried();
      } catch (error) {
        // A half-finished edit must not end the server.
        console.warn(String(error));
      }
    });
  }
}
