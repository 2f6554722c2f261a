import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile, cp, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { capture, EXPO_ENV, ROOT } from './shell';

export const FIRST_RELEASE = { version: '1.0.0', commit: '73d445b' };

const RELEASE_DIR = path.join(ROOT, 'build', `release-${FIRST_RELEASE.commit}`);

export const FIRST_RELEASE_DEMO = path.join(RELEASE_DIR, 'web');
/** The release's own `rig/savedBoards.ts`, which writes its storage format. */
export const FIRST_RELEASE_SEEDER = path.join(RELEASE_DIR, 'rig', 'savedBoards.ts');

const SEEDER_SOURCES = ['rig/savedBoards.ts', 'src/model', 'src/services/storage'];

async function checkOut(folder: string): Promise<void> {
  const { commit } = FIRST_RELEASE;
  const archive = path.join(folder, 'source.zip');
  await capture('git', ['archive', '--output', archive, commit]).catch(() => {
    throw new Error(
      `The benchmark builds an earlier release from commit ${commit}, which git cannot find here. ` +
        'In a shallow clone, run "git fetch --unshallow". In a copy without history, pass --no-old.',
    );
  });
  for (const [name, bytes] of Object.entries(unzipSync(await readFile(archive)))) {
    if (name.endsWith('/')) await mkdir(path.join(folder, name), { recursive: true });
    else await writeFile(path.join(folder, name), bytes);
  }
}

/** Builds its demo once, with the packages that it locked. */
export async function buildFirstRelease(): Promise<void> {
  if (existsSync(RELEASE_DIR)) return;
  console.log(`Building release ${FIRST_RELEASE.version}, which takes a few minutes the first time.`);
  // Outside the project, whose Metro and Jest would crawl a second node_modules.
  const scratch = await mkdtemp(path.join(tmpdir(), 'pin-control-'));
  const draft = `${RELEASE_DIR}.${process.pid}`;
  try {
    await checkOut(scratch);
    await capture('npm', ['ci', '--include=dev', '--prefer-offline', '--no-audit'], {}, scratch);
    const expoCli = path.join(scratch, 'node_modules', 'expo', 'bin', 'cli');
    const exportArgs = ['export', '--platform', 'web', '--output-dir', 'web'];
    await capture(process.execPath, [expoCli, ...exportArgs], EXPO_ENV, scratch);
    for (const kept of ['web', ...SEEDER_SOURCES]) {
      await cp(path.join(scratch, kept), path.join(draft, kept), { recursive: true });
    }
    // An interrupted build must not pass for a whole one.
    await rename(draft, RELEASE_DIR);
  } finally {
    for (const folder of [scratch, draft]) await rm(folder, { recursive: true, force: true });
  }
}
