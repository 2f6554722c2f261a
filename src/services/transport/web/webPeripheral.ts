import type { Characteristic, Peripheral, Route } from '../ble/adapter';

const mustChoose = () => new Error('The module must be chosen again', { cause: 'mustChoose' });

const textOf = ({ buffer, byteOffset, byteLength }: DataView) =>
  String.fromCharCode(...new Uint8Array(buffer, byteOffset, byteLength));

export class WebPeripheral implements Peripheral {
  private readonly closing = new AbortController();
  private readonly characteristics = new Map<string, BluetoothRemoteGATTCharacteristic>();
  private services: BluetoothRemoteGATTService[] = [];

  constructor(
    private readonly device: BluetoothDevice | undefined,
    private readonly onDropped: () => void,
    private readonly onForgotten: () => void,
  ) {}

  async connect(): Promise<void> {
    if (!this.device?.gatt) throw mustChoose();
    await this.device.gatt.connect().catch((error: Error) => {
      // The browser forgets a module that it has not heard for minutes, and only its chooser finds it again.
      if (!/no longer in range/i.test(error.message)) throw error;
      this.onForgotten();
      throw mustChoose();
    });
    this.on(this.device, 'gattserverdisconnected', () => this.onDropped());
  }

  async discoverServices(): Promise<string[]> {
    const found = await this.device?.gatt?.getPrimaryServices().catch((error: Error) => {
      if (error.name !== 'NotFoundError') throw error;
    });
    this.services = found ?? [];
    return this.services.map(({ uuid }) => uuid);
  }

  async characteristicsOf(service: string): Promise<Characteristic[]> {
    const found = (await this.services.find(({ uuid }) => uuid === service)?.getCharacteristics()) ?? [];
    for (const characteristic of found) this.characteristics.set(characteristic.uuid, characteristic);
    return found.map(({ uuid, properties }) => ({
      uuid,
      canNotify: properties.notify || properties.indicate,
      canWriteWithResponse: properties.write,
      canWriteWithoutResponse: properties.writeWithoutResponse,
    }));
  }

  async listen({ notify }: Route, onPacket: (packet: string) => void): Promise<void> {
    const source = this.characteristic(notify);
    this.on(source, 'characteristicvaluechanged', () => source.value && onPacket(textOf(source.value)));
    // On Linux the last link's subscription survives a drop, and the new link would hear nothing.
    await source.stopNotifications();
    await source.startNotifications();
  }

  write({ write, withResponse }: Route, packet: string): Promise<void> {
    const method = withResponse ? 'writeValueWithResponse' : 'writeValueWithoutResponse';
    return this.characteristic(write)[method](new TextEncoder().encode(packet));
  }

  async close(): Promise<void> {
    this.closing.abort();
    this.device?.gatt?.disconnect();
  }

  private on(target: EventTarget, type: string, listener: () => void): void {
    target.addEventListener(type, listener, { signal: this.closing.signal });
  }

  private characteristic(uuid: string): BluetoothRemoteGATTCharacteristic {
    const found = this.characteristics.get(uuid);
    if (!found) throw new Error(`${uuid} has not been discovered`);
    return found;
  }
}
