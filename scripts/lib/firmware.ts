import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SKETCH_FILE, SKETCH_NAME } from '../../src/constants/Sketch';
import { capture, ROOT } from './shell';
import { joinSketch, type SketchFiles } from './sketchSource';
import { avrToolchain } from './tools';

const HEX_DIR = path.join(ROOT, 'build', 'firmware');
const RELEASED_DIR = path.join(ROOT, 'tests', 'support', 'releases');

interface Target {
  board: string;
  /** Changes to the settings block, made as a user would make them. */
  settings?: Record<string, string>;
  properties?: string[];
}

const SPI = { MODULE: 'BLUEFRUIT_SPI' };

export const TARGETS = {
  uno: { board: 'uno' },
  nano: { board: 'nano:cpu=atmega328' },
  pro16: { board: 'pro:cpu=16MHzatmega328' },
  pro8: { board: 'pro:cpu=8MHzatmega328' },
  mega: { board: 'mega:cpu=atmega2560' },
  leonardo: { board: 'leonardo' },
  'uno-spi': { board: 'uno', settings: SPI },
  // The stock core has no Feather, which is an 8 MHz Leonardo with Adafruit's USB ids.
  feather: {
    board: 'leonardo',
    settings: SPI,
    properties: ['build.f_cpu=8000000L', 'build.vid=0x239A', 'build.pid=0x800C'],
  },
} satisfies Record<string, Target>;

/** Builds that only the tests need. */
export const TEST_TARGETS = {
  'uno-57600': { board: 'uno', settings: { BAUD_RATE: '57600' } },
  'uno-115200': { board: 'uno', settings: { BAUD_RATE: '115200' } },
  'uno-lockless': { board: 'uno', settings: { ALLOW_LOCK: '0' } },
  'mega-spi': { board: TARGETS.mega.board, settings: SPI },
} satisfies Record<string, Target>;

/** Earlier releases, which users still have on their boards. */
const RELEASED = ['uno-1.0.0', 'uno-1.1.0'] as const;

export type Build = keyof typeof TARGETS | keyof typeof TEST_TARGETS | (typeof RELEASED)[number];

export interface Sizes {
  flashBytes: number;
  ramBytes: number;
}

function runCompiler(
  { board, properties = [] }: Target,
  sketchFile: string,
  output: string,
): Promise<string> {
  const fqbn = `arduino:avr:${board}`;
  if (avrToolchain() === 'arduino-cli') {
    const extras = properties.flatMap((property) => ['--build-property', property]);
    return capture('arduino-cli', [
      'compile',
      '--warnings',
      'all',
      '--fqbn',
      fqbn,
      '--build-path',
      output,
      ...extras,
      sketchFile,
    ]);
  }
  // Debian's core uses DECIMAL_DIG, which its compiler leaves undefined.
  const prefs = ['compiler.cpp.extra_flags=-DDECIMAL_DIG=__DECIMAL_DIG__', ...properties];
  return capture('arduino-builder', [
    ...['-compile', '-warnings', 'all', '-tools', '/usr/bin', '-fqbn', fqbn, '-build-path', output],
    ...['-hardware', '/usr/share/arduino/hardware', '-hardware', '/usr/share/arduino-builder'],
    ...prefs.flatMap((pref) => ['-prefs', pref]),
    sketchFile,
  ]);
}

/** Compiles the one file that the app carries, unless it is given others. */
export async function compile(
  target: Target,
  files: SketchFiles = { [SKETCH_FILE]: joinSketch() },
): Promise<Sizes & { hex: string }> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'pin-control-'));
  try {
    const sketchFile = path.join(scratch, SKETCH_NAME, SKETCH_FILE);
    const output = path.join(scratch, 'out');
    for (const [name, text] of Object.entries(files)) {
      const file = path.join(scratch, SKETCH_NAME, name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, text);
    }
    await mkdir(output);
    const source = Object.entries(target.settings ?? {}).reduce(
      (text, [name, value]) =>
        text.replace(new RegExp(`^#define ${name} .*`, 'm'), `#define ${name} ${value}`),
      await readFile(sketchFile, 'utf8'),
    );
    await writeFile(sketchFile, source);

    const log = await runCompiler(target, sketchFile, output);
    if (log.split('\n').some((line) => line.includes('warning:') && line.includes(path.basename(scratch)))) {
      throw new Error(`The sketch has warnings for ${target.board}:\n${log}`);
    }
    return {
      hex: await readFile(path.join(output, `${SKETCH_FILE}.hex`), 'utf8'),
      flashBytes: Number(/Sketch uses (\d+)/.exec(log)?.[1]),
      ramBytes: Number(/Global variables use (\d+)/.exec(log)?.[1]),
    };
  } finally {
    await rm(scratch, { recursive: true });
  }
}

export const hexFileOf = (build: string) =>
  RELEASED.some((name) => name === build)
    ? path.join(RELEASED_DIR, `${build}.hex`)
    : path.join(HEX_DIR, build in TEST_TARGETS ? 'test' : '', `${build}.hex`);

export async function buildFirmware<Name extends string>(
  targets: Record<Name, Target>,
): Promise<Record<Name, Sizes>> {
  avrToolchain();
  const builds = Object.entries<Target>(targets).map(async ([name, target]) => {
    const { hex, ...sizes } = await compile(target);
    await mkdir(path.dirname(hexFileOf(name)), { recursive: true });
    await writeFile(hexFileOf(name), hex);
    return [name, sizes];
  });
  return Object.fromEntries(await Promise.all(builds));
}
