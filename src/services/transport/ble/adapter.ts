// What a Bluetooth library must provide. Bytes travel as text, one character each, and UUIDs in lower case.
import type { Cancel } from '../../clock';
import type { ConnectProblem, Transport } from '../types';

export interface Characteristic {
  uuid: string;
  canNotify: boolean;
  canWriteWithResponse: boolean;
  canWriteWithoutResponse: boolean;
}

export interface Route {
  service: string;
  notify: string;
  write: string;
  withResponse: boolean;
}

/** One attempt to connect to one module. Its promises reject with the library's own errors. */
export interface Peripheral {
  /** `clearsCache` drops what the system has cached of the module's services, where it can. */
  connect(clearsCache: boolean): Promise<void>;
  discoverServices(): Promise<string[]>;
  characteristicsOf(service: string): Promise<Characteristic[]>;
  listen(route: Route, onPacket: (packet: string) => void): Promise<void>;
  write(route: Route, packet: string): Promise<unknown>;
  /** Never rejects, and may be called again if the attempt succeeds after all. */
  close(): Promise<void>;
}

export interface Adapter extends Pick<Transport, 'access' | 'scan' | 'endScans'> {
  onPower(listener: (isOn: boolean) => void): Cancel;
  /** One drop may be reported more than once. */
  peripheral(deviceId: string, onDropped: (error?: unknown) => void): Peripheral;
  problemOf(error: unknown): ConnectProblem;
  /** The module itself has said that it takes no such write, as opposed to a fault on the way. */
  isRejectedWrite(error: unknown): boolean;
}
