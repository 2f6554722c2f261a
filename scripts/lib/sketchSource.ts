import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SKETCH_FILE, SKETCH_NAME } from '../../src/constants/Sketch';
import { ROOT } from './shell';

export const SKETCH_DIR = path.join(ROOT, 'firmware', SKETCH_NAME);

/** Each file's text, by its path in the sketch's folder. */
export type SketchFiles = Record<string, string>;

export function readSketch(): SketchFiles {
  const names = readdirSync(SKETCH_DIR, { recursive: true, encoding: 'utf8' })
    .map((name) => name.replaceAll(path.sep, '/'))
    .filter((name) => /(^|\/)[^./][^/]*\.(ino|cpp|h)$/.test(name));
  return Object.fromEntries(names.map((name) => [name, readFileSync(path.join(SKETCH_DIR, name), 'utf8')]));
}

/**
 * The folder as one .ino: the main file, then each .cpp, with their headers in place.
 * Arduino declares an .ino's global functions ahead of its types, so a function belongs in a namespace
 * or a header. Private names of all files meet here, and must differ.
 */
export function joinSketch(files = readSketch()): string {
  function expand(name: string, included: Set<string>): string {
    const text = files[name];
    if (text === undefined) throw new Error(`The sketch's folder has no ${name}.`);
    let depth = 0;
    const lines = text.split(/\r?\n/).flatMap((line) => {
      if (/^\s*#\s*if/.test(line)) depth++;
      if (/^\s*#\s*endif/.test(line)) depth--;
      if (/^\s*#\s*pragma once/.test(line)) return [];
      const target = /^\s*#\s*include "(.+?)"/.exec(line)?.[1];
      if (!target) return [line];
      const header = path.posix.join(path.posix.dirname(name), target);
      if (included.has(header)) return [];
      // The compiler may skip a branch, so a header in one is written again where it is next needed.
      const body = expand(header, (depth > 0 ? new Set(included) : included).add(header));
      const guard = `INCLUDED_${header.replace(/\W/g, '_').toUpperCase()}`;
      return [titleOf(header), `#ifndef ${guard}`, `#define ${guard}`, body, '#endif', ''];
    });
    return lines.join('\n').trim();
  }

  const included = new Set<string>();
  const main = expand(SKETCH_FILE, included);
  const sources = Object.keys(files)
    .filter((name) => name.endsWith('.cpp'))
    .sort()
    .map((name) => `${titleOf(name)}\n${expand(name, included)}`);
  return `${[main, ...sources].join('\n\n').replace(/\n{3,}/g, '\n\n')}\n`;
}

const titleOf = (name: string) => `// ==== ${name} `.padEnd(80, '=');
