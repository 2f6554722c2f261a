import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Types count too, which ESLint's rule leaves out.
const importsOf = (file) =>
  [...readFileSync(file, 'utf8').matchAll(/from '(\.[^']*)'/g)].flatMap(([, name]) =>
    ['.ts', '.tsx', '.web.ts', '.web.tsx', '/index.ts', '/index.tsx', '/index.web.tsx']
      .map((ending) => path.join(path.dirname(file), name + ending))
      .filter(existsSync),
  );

test('no module of the app imports itself by way of others', () => {
  const seen = new Set();
  const circles = [];
  const visit = (file, trail) => {
    if (trail.includes(file)) return circles.push(trail.slice(trail.indexOf(file)).join(' > '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of importsOf(file)) visit(next, [...trail, file]);
  };
  for (const entry of ['App.tsx', 'App.web.tsx']) visit(entry, []);
  expect(seen).toContain(path.join('src', 'store', 'boardControl.ts'));
  expect(circles).toEqual([]);
});
