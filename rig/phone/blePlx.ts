// Stands in for react-native-ble-plx 3.5.1 at its own API, with the habits that its source shows.
import { decode, encode } from 'base-64';
import { Listeners } from '../../src/services/listeners';
import type { GattCharacteristic } from '../radio/gatt';
import { PACKET_BYTES, type RadioModule } from '../radio/radioModule';
import { Phone, type AdapterState } from './phone';
import { showPairingDialog } from './pairing';
import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  bleError,
  ConnectionPriority,
  ERROR_IN_STATE,
  GATT_ERROR,
  type ErrorName,
} from './plxCodes';

export * from './plxCodes';

type Listener<T> = (error: Error | null, value: T | null) => void;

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

  async state() {
    return this.currentState;
  }

  onStateChange(listener: (state: AdapterState) => void, emitCurrentState = false) {
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.currentState));
    return { remove: this.phone.stateChanges.add(listener) };
  }

  async startDeviceScan(uuids: string[] | null, _options: object, listener: Listener<object>) {
    const { clock, os, scanStarts, modules, seen } = this.phone;
    const isThrottled = os === 'android' && scanStarts.filter((at) => clock.now() - at < 30_000).length >= 5;
    const refusal =
      ERROR_IN_STATE[this.currentState] ??
      (!this.phone.isLocationOn ? 'LocationServicesDisabled' : isThrottled ? 'ScanStartFailed' : null);
    if (!refusal) scanStarts.push(clock.now());
    let cancel = clock.radioAfter(STEP_MS, function advertise() {
      if (refusal) return listener(bleError(refusal), null);
      cancel = clock.radioAfter(STEP_MS, advertise);
      for (const { identity, isReachable, isConnected } of modules) {
        const advertised = identity.hidesService ? null : identity.gatt.service;
        if (!isReachable || isConnected || (uuids && !uuids.includes(advertised ?? ''))) continue;
        seen.add(identity.id);
        const { id, name, rssi, manufacturerData } = identity;
        const data = manufacturerData && encode(manufacturerData);
        listener(null, {
          id,
          name,
          localName: name,
          rssi,
          serviceUUIDs: advertised && [advertised],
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

    const isUnknown = os === 'android' && module?.identity.hasRandomAddress && !this.phone.seen.has(id);
    const deadline = clock.now() + timeout;
    await new Promise<void>((resolve, reject) => {
      const fail = (name: ErrorName, status?: number) => {
        cancel();
        this.attempts.delete(id);
        reject(bleError(name, status));
        this.announceDisconnection(id);
      };
      const search = () => {
        if (this.phone.meets('gatt133')) return fail('DeviceDisconnected', GATT_ERROR);
        if (module?.isReachable && !module.isConnected && !isUnknown) {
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

  async isDeviceConnected(id: string) {
    return this.peers.has(id);
  }

  async cancelDeviceConnection(id: string) {
    const attempt = this.attempts.get(id);
    if (attempt) return attempt('OperationCancelled');
    this.peer(id).module.disconnect();
    this.detach(id);
  }

  async requestConnectionPriorityForDevice(id: string, priority: number) {
    const { os, shortIntervalMs } = this.phone;
    if (os === 'android' && priority === ConnectionPriority.High && shortIntervalMs)
      this.peer(id).module.intervalMs = shortIntervalMs;
  }

  onDeviceDisconnected(id: string, listener: Listener<object>) {
    return this.subscription(this.disconnections.add((gone) => gone === id && listener(null, { id })));
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    const peer = this.peer(id);
    if (this.phone.meets('dropInDiscovery')) this.phone.clock.radioAfter(20, () => peer.module.dropLink());
    await this.whileConnected(peer, (done) => this.phone.clock.radioAfter(STEP_MS, done));
    if (this.phone.pinEntry.holdsUpDiscovery && this.mustPair(peer)) await this.pair(id, peer);
    peer.isDiscovered = true;
    if (this.phone.meets('noServices')) return { id, serviceUUIDs: [] };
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
    if (this.mustPair(peer)) await this.pair(id, peer);
    if (this.phone.meets('busyWrite')) throw bleError('CharacteristicWriteFailed', BleAndroidErrorCode.Busy);
    if (uuid === peer.module.identity.gatt.rejects)
      throw bleError('CharacteristicWriteFailed', BleATTErrorCode.WriteNotPermitted);
    this.phone.writes.push({ deviceId: id, characteristic: uuid, withResponse, packet });
    this.phone.written.emit(packet);
    this.phone.mostWritesAtOnce = Math.max(this.phone.mostWritesAtOnce, ++this.writesUnderWay);
    await this.whileConnected(peer, (done) => {
      const { clock, writeMs } = this.phone;
      const handOver = () => {
        if (this.peers.get(id) !== peer) return;
        if (uuid === peer.module.identity.gatt.toBoard)
          peer.module.write(packet, withResponse ? done : () => {});
        if (!withResponse) done();
      };
      if (writeMs > 0) clock.radioAfter(writeMs, handOver);
      else handOver();
    }).finally(() => this.writesUnderWay--);
  }

  private mustPair({ module: { identity } }: Peer): boolean {
    return Boolean(identity.demandsPin) && !this.phone.paired.has(identity.id);
  }

  private async pair(id: string, peer: Peer): Promise<void> {
    await this.whileConnected(peer, (done) =>
      peer.ends.add(
        showPairingDialog(this.phone, (isPaired) => {
          if (isPaired) this.phone.paired.add(id);
          done();
        }),
      ),
    );
    if (!this.phone.paired.has(id))
      throw bleError('CharacteristicWriteFailed', BleATTErrorCode.InsufficientAuthentication);
  }

  private whileConnected(peer: Peer, start: (done: () => void) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const stop = peer.ends.add(() => reject(bleError('DeviceDisconnected')));
      start(() => this.phone.deliver(() => resolve(stop())));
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
    module.connect({
      onPacket: (packet) => this.phone.deliver(() => peer.packets.emit(packet)),
      onLinkLost: () => this.phone.deliver(() => this.detach(id)),
    });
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
