import { decode } from 'base-64';
import type { Characteristic, Device } from 'react-native-ble-plx';
import { MODULE_FAMILIES, type ModuleFamily } from '../../../model/types';
import type { Sighting } from '../types';

interface SerialService {
  service: string;
  /** In order of preference. */
  write: string[];
  notify: string;
}

const standard = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;
const nordic = (id: string) => `6e40${id}-b5a3-f393-e0a9-e50e24dcca9e`;
const redBear = (id: string) => `713d${id}-503e-4c75-ba94-3148f18d941e`;

export const SERIAL_SERVICES: Record<ModuleFamily, SerialService> = {
  // FFE2 is a last resort: on JDY modules it configures the module.
  HM10: { service: standard('ffe0'), write: [standard('ffe1'), standard('ffe2')], notify: standard('ffe1') },
  NORDIC_UART: { service: nordic('0001'), write: [nordic('0002')], notify: nordic('0003') },
  REDBEAR: { service: redBear('0000'), write: [redBear('0003')], notify: redBear('0002') },
};

export function familyOffering(serviceUuids: string[] | null): ModuleFamily | undefined {
  const offered = serviceUuids?.map((uuid) => uuid.toLowerCase()) ?? [];
  return MODULE_FAMILIES.find((family) => offered.includes(SERIAL_SERVICES[family].service));
}

export interface Route {
  service: string;
  notify: string;
  write: string;
  withResponse: boolean;
}

export function routeThrough(family: ModuleFamily, characteristics: Characteristic[]): Route | null {
  const { service, write, notify } = SERIAL_SERVICES[family];
  const find = (uuid: string) => characteristics.find((candidate) => candidate.uuid.toLowerCase() === uuid);
  const source = find(notify);
  const sink = write
    .map(find)
    .find((found) => found?.isWritableWithoutResponse || found?.isWritableWithResponse);
  if (!sink || !(source?.isNotifiable || source?.isIndicatable)) return null;
  // A response costs a connection event and proves nothing about the Arduino.
  return { service, notify, write: sink.uuid, withResponse: !sink.isWritableWithoutResponse };
}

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

export function sightingOf(device: Device): Sighting | null {
  const moduleFamily = familyOffering(device.serviceUUIDs);
  if (!moduleFamily) return null;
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
