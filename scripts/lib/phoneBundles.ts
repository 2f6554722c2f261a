import path from 'node:path';
import { expo, ROOT } from './shell';

export const PHONE_DIR = path.join(ROOT, 'build', 'phone');

// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

export const buildPhoneBundles = (folder = PHONE_DIR) =>
  expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder, ...BYTECODE]);
