import { decode, encode } from 'base-64';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import { LineSplitter } from '../lineSplitter';
import { CONNECT_TIMEOUT_MS, type ConnectProblem } from '../types';
import { WriteQueue } from '../writeQueue';
import { familyOffering, routeThrough, SERIAL_SERVICES, type Route } from './modules';

interface DeviceListener {
  onLine(line: string): void;
  onDropped(): void;
}

/** One attempt to connect to one module, and the link if it succeeds. Silent once closed. */
export class DeviceLink {
  isClosed = false;
  private readonly subscriptions: Subscription[] = [];
  private queue: WriteQueue | null = null;
  private manager: BleManager | null = null;

  constructor(
    readonly deviceId: string,
    private readonly listener: DeviceListener,
  ) {}

  /** Resolves to null on success, or if closed meanwhile. Rejects with the library's errors. */
  async open(manager: BleManager): Promise<ConnectProblem | null> {
    const { deviceId } = this;
    this.manager = manager;
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    if (this.isClosed) return null;
    // Not earlier: the event also fires for failed attempts and for the cancel of the link before.
    this.subscriptions.push(manager.onDeviceDisconnected(deviceId, this.drop));
    const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    const family = familyOffering(serviceUUIDs);
    const route =
      family &&
      routeThrough(family, await manager.characteristicsForDevice(deviceId, SERIAL_SERVICES[family].service));
    if (!route) return 'noSerialService';
    if (!this.isClosed) this.attach(manager, route);
    return null;
  }

  write(lines: string[]): void {
    this.queue?.add(lines);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.queue?.clear();
    this.queue = null;
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // Rejects when nothing is connected, which is the state we want.
    await this.manager?.cancelDeviceConnection(this.deviceId).catch(() => {});
  }

  // One drop can arrive three ways: a monitor error, a rejected write and a disconnect event.
  private readonly drop = () => {
    if (!this.isClosed) this.listener.onDropped();
  };

  private attach(manager: BleManager, { service, notify, write, withResponse }: Route): void {
    const { deviceId } = this;
    const splitter = new LineSplitter();
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(deviceId, service, notify, (error, characteristic) => {
        if (error) return this.drop();
        for (const line of splitter.split(decode(characteristic?.value ?? ''))) {
          if (!this.isClosed) this.listener.onLine(line);
        }
      }),
    );
    const method = withResponse
      ? 'writeCharacteristicWithResponseForDevice'
      : 'writeCharacteristicWithoutResponseForDevice';
    this.queue = new WriteQueue(
      (packet) => manager[method](deviceId, service, write, encode(packet)),
      this.drop,
    );
  }
}
