import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PHONE_DIR } from '../../scripts/lib/phoneBundles';

test.each(['android', 'ios'])(
  'the %s bundle has the Bluetooth adapter, and nothing of the browser, the demo or the rig',
  (platform) => {
    const { fileMetadata } = JSON.parse(readFileSync(path.join(PHONE_DIR, 'metadata.json'), 'utf8'));
    const bundle = readFileSync(path.join(PHONE_DIR, fileMetadata[platform].bundle), 'latin1');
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
