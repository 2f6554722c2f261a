import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expo, ROOT } from './shell';

const SCRIPTS_DIR = path.join(ROOT, 'build', 'phone');

// Hermes ships no compiler for Linux on Arm.
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const exportTo = (folder: string, flags: string[]) =>
  expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...flags]);

export const buildPhoneBundles = (folder: string) =>
  exportTo(folder, HAS_HERMES_COMPILER ? [] : ['--no-bytecode']);

/** The release bundles one step short of bytecode, so that Node can run them. */
export const buildPhoneScripts = () => exportTo(SCRIPTS_DIR, ['--no-bytecode', '--no-minify']);

export function phoneScriptOf(platform: 'android' | 'ios'): string {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(SCRIPTS_DIR, 'metadata.json'), 'utf8'));
  return path.join(SCRIPTS_DIR, fileMetadata[platform].bundle);
}
