import { decode, encode } from 'base-64';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import type { Characteristic, Peripheral, Route } from '../ble/adapter';
import { CONNECT_TIMEOUT_MS } from '../types';

export class PlxPeripheral implements Peripheral {
  private readonly subscriptions: Subscription[] = [];
  private hasTried = false;

  constructor(
    private readonly getManager: () => BleManager,
    private readonly deviceId: string,
    private readonly onDropped: () => void,
  ) {}

  private get manager(): BleManager {
    return this.getManager();
  }

  async connect(): Promise<void> {
    this.hasTried = true;
    await this.manager.connectToDevice(this.deviceId, { timeout: CONNECT_TIMEOUT_MS });
  }

  async discoverServices(): Promise<string[]> {
    // Not before connecting: the event also fires for failed attempts and for the cancel of the link before.
    this.subscriptions.push(this.manager.onDeviceDisconnected(this.deviceId, this.onDropped));
    const { serviceUUIDs } = await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.deviceId);
    return (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
  }

  async characteristicsOf(service: string): Promise<Characteristic[]> {
    return (await this.manager.characteristicsForDevice(this.deviceId, service)).map((found) => ({
      uuid: found.uuid.toLowerCase(),
      canNotify: found.isNotifiable || found.isIndicatable,
      canWriteWithResponse: found.isWritableWithResponse,
      canWriteWithoutResponse: found.isWritableWithoutResponse,
    }));
  }

  async listen({ service, notify }: Route, onPacket: (packet: string) => void): Promise<void> {
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(this.deviceId, service, notify, (error, characteristic) =>
        error ? this.onDropped() : onPacket(decode(characteristic?.value ?? '')),
      ),
    );
  }

  write({ service, write, withResponse }: Route, packet: string): Promise<unknown> {
    const method = withResponse
      ? 'writeCharacteristicWithResponseForDevice'
      : 'writeCharacteristicWithoutResponseForDevice';
    return this.manager[method](this.deviceId, service, write, encode(packet));
  }

  async close(): Promise<void> {
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // Rejects when nothing is connected, which is the state we want.
    if (this.hasTried) await this.manager.cancelDeviceConnection(this.deviceId).catch(() => {});
  }
}
