import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program from the project's root, and resolves to its output. Rejects with it on failure. */
export function capture(program: string, args: string[], env: Record<string, string> = {}): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = spawn(program, args, {
      cwd: ROOT,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    child.on('error', reject);
    child.on('close', (code) =>
      code === 0 ? resolve(output) : reject(new Error(`${program} ${args.join(' ')} failed:\n${output}`)),
    );
  });
}

/** Runs a program in this terminal. */
export function run(program: string, args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`${program} ${args.join(' ')} failed`);
}

export const expo = (args: string[], env: Record<string, string> = {}) =>
  capture(process.execPath, [require.resolve('expo/bin/cli'), ...args], { ...EXPO_ENV, ...env });

export function main(task: () => Promise<void>): void {
  task().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
