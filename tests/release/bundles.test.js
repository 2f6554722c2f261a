import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { HAS_HERMES_COMPILER, phoneScriptOf } from '../../scripts/lib/phoneBundles';
import { capture } from '../../scripts/lib/shell';

const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const withCompiler = HAS_HERMES_COMPILER ? test : test.skip;

withCompiler.each(['android', 'ios'])('Hermes compiles the %s bundle', async (platform) => {
  const folder = path.dirname(require.resolve('hermes-compiler/package.json'));
  const compiler = path.join(folder, 'hermesc', COMPILERS[process.platform]);
  const script = phoneScriptOf(platform);
  await capture(compiler, ['-w', '-O0', '-emit-binary', '-out', `${script}.hbc`, script]);
  expect(statSync(`${script}.hbc`).size).toBeGreaterThan(0);
});

test.each(['android', 'ios'])(
  'the %s bundle has the Bluetooth adapter, and nothing of the browser, the demo or the rig',
  (platform) => {
    const bundle = readFileSync(phoneScriptOf(platform), 'utf8');
    const markers = [
      'monitorCharacteristicForDevice',
      'Simulated board',
      'swapBoard',
      'avrInstruction',
      'requestDevice',
      'gattserverdisconnected',
      'Find your module',
      'Open in another tab',
    ];
    expect(markers.filter((marker) => bundle.includes(marker))).toEqual(['monitorCharacteristicForDevice']);
  },
);
