import { readdirSync, readFileSync } from 'node:fs';

const double = require('../../rig/phone/blePlx');
const library = jest.requireActual('../../node_modules/react-native-ble-plx/src');

test.each([
  'BleErrorCode',
  'State',
  'ScanMode',
  'ConnectionPriority',
  'BleATTErrorCode',
  'BleAndroidErrorCode',
])('the double’s %s agrees with the library’s', (name) => {
  expect(library[name]).toMatchObject(double[name]);
});

test('every manager call that the adapter makes exists in the library and in the double', () => {
  const folder = 'src/services/transport/plx';
  const source = readdirSync(folder)
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
    .join('');
  const calls = new Set(source.match(/(?<=[mM]anager\??\s*\.)\w+(?=\()|writeCharacteristic\w+/g));
  expect(calls.size).toBeGreaterThan(9);
  for (const { BleManager } of [library, double]) {
    expect([...calls].filter((name) => typeof BleManager.prototype[name] !== 'function')).toEqual([]);
  }
});
