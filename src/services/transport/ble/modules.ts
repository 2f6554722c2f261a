import { MODULE_FAMILIES, type ModuleFamily } from '../../../model/types';
import type { Characteristic, Route } from './adapter';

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

export const SERVICE_UUIDS = Object.values(SERIAL_SERVICES).map(({ service }) => service);

export const familyOffering = (services: string[]) =>
  MODULE_FAMILIES.find((family) => services.includes(SERIAL_SERVICES[family].service));

/** The characteristics and write types that the module offers, best first. */
export function routesThrough(family: ModuleFamily, characteristics: Characteristic[]): Route[] {
  const { service, write, notify } = SERIAL_SERVICES[family];
  const find = (uuid: string) => characteristics.find((candidate) => candidate.uuid === uuid);
  if (!find(notify)?.canNotify) return [];
  // A response costs a connection event and proves nothing about the Arduino.
  return write.flatMap((uuid) =>
    [false, true]
      .filter(
        (withResponse) => find(uuid)?.[withResponse ? 'canWriteWithResponse' : 'canWriteWithoutResponse'],
      )
      .map((withResponse) => ({ service, notify, write: uuid, withResponse })),
  );
}
