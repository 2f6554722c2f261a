// Stands in for react-native-ble-plx 3.5.1 at its own API, with the habits that its source shows.
import { decode, encode } from 'base-64';
import { Listeners } from '../../src/services/listeners';
import type { GattCharacteristic } from '../radio/gatt';
import { PACKET_BYTES, type RadioModule } from '../radio/radioModule';
import { Phone, type AdapterState } from './phone';

export const State = {
  Unknown: 'Unknown',
  Resetting: 'Resetting',
  Unsupported: 'Unsupported',
  Unauthorized: 'Unauthorized',
  PoweredOff: 'PoweredOff',
  PoweredOn: 'PoweredOn',
};

export const ScanMode = { LowLatency: 2 };

export const BleErrorCode = {
  UnknownError: 0,
  OperationCancelled: 2,
  OperationTimedOut: 3,
  InvalidIdentifiers: 5,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceDisconnected: 201,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

type ErrorName = keyof typeof BleErrorCode;
type Listener<T> = (error: Error | null, value: T | null) => void;

const bleError = (name: ErrorName) => Object.assign(new Error(name), { errorCode: BleErrorCode[name] });

const ERROR_IN_STATE: Partial<Record<AdapterState, ErrorName>> = {
  Unknown: 'BluetoothInUnknownState',
  Resetting: 'BluetoothResetting',
  Unsupported: 'BluetoothUnsupported',
  Unauthorized: 'BluetoothUnauthorized',
  PoweredOff: 'BluetoothPoweredOff',
};

const STEP_MS = 100;
// A monitor gives no sign that it is ready, and what arrives before then is lost.
const SUBSCRIBE_MS = 40;

interface Peer {
  module: RadioModule;
  isDiscovered: boolean;
  packets: Listeners<string>;
  ends: Listeners<void>;
}

export class BleManager {
  private readonly phone = Phone.current;
  private readonly peers = new Map<string, Peer>();
  private readonly attempts = new Map<string, (name: ErrorName) => void>();
  private readonly disconnections = new Listeners<string>();
  private stopLatestScan = () => {};
  private writesUnderWay = 0;
  private isStarted = this.phone.os === 'android';

  constructor() {
    this.phone.managersCreated++;
    if (this.isStarted) return;
    this.phone.clock.radioAfter(STEP_MS, () => {
      this.isStarted = true;
      this.phone.stateChanges.emit(this.phone.state);
    });
  }

  onStateChange(listener: (state: AdapterState) => void, emitCurrentState = false) {
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.currentState));
    return { remove: this.phone.stateChanges.add(listener) };
  }

  async startDeviceScan(uuids: string[], _options: object, listener: Listener<object>) {
    const { clock, os, scanStarts, modules } = this.phone;
    const isThrottled = os === 'android' && scanStarts.filter((at) => clock.now() - at < 30_000).length >= 5;
    const refusal =
      ERROR_IN_STATE[this.currentState] ??
      (!this.phone.isLocationOn ? 'LocationServicesDisabled' : isThrottled ? 'ScanStartFailed' : null);
    if (!refusal) scanStarts.push(clock.now());
    let cancel = clock.radioAfter(STEP_MS, function advertise() {
      if (refusal) return listener(bleError(refusal), null);
      cancel = clock.radioAfter(STEP_MS, advertise);
      for (const { identity, isReachable, isConnected } of modules) {
        if (!isReachable || isConnected || !uuids.includes(identity.gatt.service)) continue;
        const { id, name, rssi, gatt, manufacturerData } = identity;
        const data = manufacturerData && encode(manufacturerData);
        listener(null, {
          id,
          name,
          localName: name,
          rssi,
          serviceUUIDs: [gatt.service],
          manufacturerData: data,
        });
      }
    });
    // As in the library, a second start leaks the first.
    this.stopLatestScan = this.subscription(() => cancel()).remove;
  }

  async stopDeviceScan() {
    this.stopLatestScan();
  }

  async connectToDevice(id: string, { timeout = Infinity }: { timeout?: number }) {
    const { clock, os, modules } = this.phone;
    this.phone.connectStarts.push(clock.now());
    if (this.peers.has(id)) await this.cancelDeviceConnection(id);
    const module = modules.find(({ identity }) => identity.id === id);
    const refusal = ERROR_IN_STATE[this.currentState] ?? (!module && os === 'ios' ? 'DeviceNotFound' : null);
    if (refusal) throw bleError(refusal);

    const deadline = clock.now() + timeout;
    await new Promise<void>((resolve, reject) => {
      const fail = (name: ErrorName) => {
        cancel();
        this.attempts.delete(id);
        reject(bleError(name));
        this.announceDisconnection(id);
      };
      const search = () => {
        if (module?.isReachable && !module.isConnected) {
          this.attempts.delete(id);
          return resolve(this.attach(module));
        }
        cancel = clock.radioAfter(STEP_MS, search);
        if (clock.now() >= deadline && this.phone.endsAttempts) {
          fail(os === 'android' ? 'OperationCancelled' : 'OperationTimedOut');
        }
      };
      let cancel = clock.radioAfter(STEP_MS, search);
      if (this.phone.endsAttempts) this.attempts.set(id, fail);
    });
  }

  async cancelDeviceConnection(id: string) {
    const attempt = this.attempts.get(id);
    if (attempt) return attempt('OperationCancelled');
    this.peer(id).module.disconnect();
    this.detach(id);
  }

  onDeviceDisconnected(id: string, listener: Listener<object>) {
    return this.subscription(this.disconnections.add((gone) => gone === id && listener(null, { id })));
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    const peer = this.peer(id);
    await this.whileConnected(peer, (done) => this.phone.clock.radioAfter(STEP_MS, done));
    peer.isDiscovered = true;
    return { id, serviceUUIDs: ['00001800-0000-1000-8000-00805f9b34fb', peer.module.identity.gatt.service] };
  }

  async characteristicsForDevice(id: string, service: string) {
    return this.characteristics(id, service);
  }

  monitorCharacteristicForDevice(
    id: string,
    service: string,
    uuid: string,
    listener: Listener<{ value: string }>,
  ) {
    const peer = this.peers.get(id);
    const readyAt = this.phone.clock.now() + SUBSCRIBE_MS;
    const stops = [
      peer?.ends.add(() => end('DeviceDisconnected')),
      peer?.packets.add(
        (packet) => this.phone.clock.now() >= readyAt && listener(null, { value: encode(packet) }),
      ),
    ];
    let isOpen = true;
    const { remove } = this.subscription(() => stops.forEach((stop) => stop?.()));
    const end = (name: ErrorName) => {
      if (isOpen) void Promise.resolve().then(() => listener(bleError(name), null));
      isOpen = false;
      remove();
    };
    const gatt = peer?.isDiscovered ? peer.module.identity.gatt : null;
    if (gatt?.service !== service || gatt.fromBoard !== uuid) end('CharacteristicNotifyChangeFailed');
    return { remove: () => end('OperationCancelled') };
  }

  writeCharacteristicWithResponseForDevice(id: string, service: string, uuid: string, value: string) {
    return this.write(id, service, uuid, decode(value), true);
  }

  writeCharacteristicWithoutResponseForDevice(id: string, service: string, uuid: string, value: string) {
    return this.write(id, service, uuid, decode(value), false);
  }

  private get currentState(): AdapterState {
    return this.isStarted ? this.phone.state : 'Unknown';
  }

  private async write(id: string, service: string, uuid: string, packet: string, withResponse: boolean) {
    const peer = this.peer(id);
    const target = this.characteristics(id, service).find((candidate) => candidate.uuid === uuid);
    const isAllowed = withResponse ? target?.isWritableWithResponse : target?.isWritableWithoutResponse;
    if (!isAllowed || packet.length > PACKET_BYTES) throw bleError('CharacteristicWriteFailed');
    this.phone.writes.push({ deviceId: id, characteristic: uuid, withResponse, packet });
    this.phone.mostWritesAtOnce = Math.max(this.phone.mostWritesAtOnce, ++this.writesUnderWay);
    await this.whileConnected(peer, (done) => {
      if (uuid === peer.module.identity.gatt.toBoard) peer.module.write(packet, done);
      if (!withResponse) done();
    }).finally(() => this.writesUnderWay--);
  }

  private whileConnected(peer: Peer, start: (done: () => void) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const stop = peer.ends.add(() => reject(bleError('DeviceDisconnected')));
      start(() => resolve(stop()));
    });
  }

  private peer(id: string): Peer {
    const peer = this.peers.get(id);
    if (!peer) throw bleError('DeviceNotConnected');
    return peer;
  }

  private characteristics(id: string, service: string): GattCharacteristic[] {
    const { isDiscovered, module } = this.peer(id);
    if (!isDiscovered) throw bleError('ServicesNotDiscovered');
    if (service !== module.identity.gatt.service) throw bleError('ServiceNotFound');
    return module.identity.gatt.characteristics;
  }

  private attach(module: RadioModule): void {
    const { id } = module.identity;
    const peer: Peer = { module, isDiscovered: false, packets: new Listeners(), ends: new Listeners() };
    this.peers.set(id, peer);
    module.connect({ onPacket: (packet) => peer.packets.emit(packet), onLinkLost: () => this.detach(id) });
  }

  private detach(id: string): void {
    const peer = this.peers.get(id);
    this.peers.delete(id);
    peer?.ends.emit();
    this.announceDisconnection(id);
  }

  // The event carries no error, comes a little late, and also follows a failed attempt or a cancel.
  private announceDisconnection(id: string): void {
    this.phone.clock.radioAfter(5, () => this.disconnections.emit(id));
  }

  private subscription(stop: () => void): { remove(): void } {
    let isOpen = true;
    this.phone.openSubscriptions++;
    return {
      remove: () => {
        if (isOpen) this.phone.openSubscriptions--;
        isOpen = false;
        stop();
      },
    };
  }
}
