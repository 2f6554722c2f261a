import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo, ROOT } from '../../scripts/lib/shell';

/** Generates the native projects in a scratch copy, and reads their manifests. */
async function prebuild(NODE_ENV) {
  const project = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  try {
    for (const name of ['package.json', 'app.config.ts', 'src/assets']) {
      cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    await expo(['prebuild', project, '--no-install'], { NODE_ENV });
    const read = (file) => readFileSync(path.join(project, file), 'utf8');
    return {
      android: read('android/app/src/main/AndroidManifest.xml'),
      ios: read('ios/ArduinoPinControl/Info.plist'),
      xcode: read('ios/ArduinoPinControl.xcodeproj/project.pbxproj'),
    };
  } finally {
    rmSync(project, { recursive: true });
  }
}

let released;
const release = () => (released ??= prebuild('production'));

function permissionsIn(manifest) {
  const entries = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  const names = (isBlocked) =>
    entries
      .filter((entry) => entry.includes('tools:node="remove"') === isBlocked)
      .map((entry) => /name="(?:android\.permission\.)?([^"]+)/.exec(entry)[1]);
  return { granted: names(false).sort(), blocked: names(true) };
}

/** Gradle merges these into the app's manifest. */
function libraryPermissions() {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.entries(packages)
    .filter(([folder, { dev }]) => folder && !dev)
    .flatMap(([folder]) => {
      const sources = path.join(ROOT, folder, 'android/src/main');
      if (!existsSync(sources)) return [];
      return readdirSync(sources)
        .filter((file) => file.startsWith('AndroidManifest'))
        .flatMap((file) => permissionsIn(readFileSync(path.join(sources, file), 'utf8')).granted);
    });
}

const FOR_BLUETOOTH = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
];

test('a release asks only for what Bluetooth needs, blocks the rest, and stays out of cloud backups', async () => {
  const { android, ios } = await release();
  const { granted, blocked } = permissionsIn(android);
  expect(granted).toEqual(FOR_BLUETOOTH);
  expect(blocked).toContain('INTERNET');
  expect(libraryPermissions()).toContain('INTERNET');
  expect(
    libraryPermissions().filter((name) => !FOR_BLUETOOTH.includes(name) && !blocked.includes(name)),
  ).toEqual([]);
  expect(android).toContain('android:allowBackup="false"');
  expect(android).toMatch(/BLUETOOTH_SCAN"[^>]*neverForLocation/);
  expect(android).toMatch(/ACCESS_FINE_LOCATION"[^>]*maxSdkVersion="30"/);
  expect(ios).toMatch(/NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Bluetooth is used/);
  expect(ios).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
});

test('the iOS project has the scene manifest without which iOS 27 ends it at launch', async () => {
  expect((await release()).ios).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
});

test('neither system may mirror the app for a right-to-left language', async () => {
  const { android, ios, xcode } = await release();
  expect(android).toContain('android:supportsRtl="false"');
  expect(xcode).toMatch(/knownRegions = \(\s*en,\s*Base,\s*\)/);
  expect(ios).not.toContain('CFBundleLocalizations');
});

test('a development build keeps the network, which Metro needs', async () => {
  expect(permissionsIn((await prebuild('development')).android).granted).toContain('INTERNET');
});
