import { decode } from 'base-64';
import type { Device } from 'react-native-ble-plx';
import { familyOffering } from '../ble/modules';
import type { Sighting } from '../types';

const MAC_ADDRESS = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/i;

/** On Android the id is the address. iOS hides it, but an HM-10 advertises it after "HM". */
function addressOf({ id, manufacturerData }: Device): string | null {
  if (MAC_ADDRESS.test(id)) return id.toUpperCase();
  const data = decode(manufacturerData ?? '');
  if (!data.startsWith('HM') || data.length < 8) return null;
  return Array.from(data.slice(2, 8), (byte) => byte.charCodeAt(0).toString(16).padStart(2, '0'))
    .join(':')
    .toUpperCase();
}

export function sightingOf(device: Device): Sighting {
  const moduleFamily = familyOffering(device.serviceUUIDs?.map((uuid) => uuid.toLowerCase()) ?? []) ?? null;
  // iOS reports 127 when it has no measurement.
  const rssi = device.rssi !== null && device.rssi < 0 ? device.rssi : null;
  return {
    deviceId: device.id,
    name: device.localName ?? device.name,
    address: addressOf(device),
    rssi,
    moduleFamily,
  };
}
