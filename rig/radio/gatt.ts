export interface GattCharacteristic {
  uuid: string;
  isNotifiable: boolean;
  isIndicatable: boolean;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

export interface Gatt {
  service: string;
  characteristics: GattCharacteristic[];
  /** The characteristics that lead to and from the board. */
  toBoard: string;
  fromBoard: string;
  /** One that claims to be writable, and answers a write with an error. */
  rejects?: string;
}

type Property = 'notify' | 'write' | 'writeWithoutResponse';

const characteristic = (uuid: string, properties: Property[]): GattCharacteristic => ({
  uuid,
  isNotifiable: properties.includes('notify'),
  isIndicatable: false,
  isWritableWithResponse: properties.includes('write'),
  isWritableWithoutResponse: properties.includes('writeWithoutResponse'),
});

export const FFE1 = '0000ffe1-0000-1000-8000-00805f9b34fb';
export const FFE2 = '0000ffe2-0000-1000-8000-00805f9b34fb';

/** An HM-10 or a clone, by how its FFE1 and FFE2 can be written. */
export const hm10Gatt = (ffe1: Property[] = ['writeWithoutResponse'], ffe2: Property[] = []): Gatt => ({
  service: '0000ffe0-0000-1000-8000-00805f9b34fb',
  characteristics: [
    ...(ffe2.length ? [characteristic(FFE2, ffe2)] : []),
    characteristic(FFE1, ['notify', ...ffe1]),
  ],
  toBoard: ffe1.length ? FFE1 : FFE2,
  fromBoard: FFE1,
});

const twoWay = (service: string, toBoard: string, fromBoard: string, writes: Property[]): Gatt => ({
  service,
  toBoard,
  fromBoard,
  characteristics: [characteristic(toBoard, writes), characteristic(fromBoard, ['notify'])],
});

export const NORDIC_GATT = twoWay(
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  ['write', 'writeWithoutResponse'],
);

export const REDBEAR_GATT = twoWay(
  '713d0000-503e-4c75-ba94-3148f18d941e',
  '713d0003-503e-4c75-ba94-3148f18d941e',
  '713d0002-503e-4c75-ba94-3148f18d941e',
  ['writeWithoutResponse'],
);
