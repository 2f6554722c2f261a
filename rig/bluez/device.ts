import { DBusError, Variant } from '@jellybrick/dbus-next';
import type { Cancel } from '../../src/services/clock';
import type { EmulatedClock } from '../emulatedClock';
import type { GattCharacteristic } from '../radio/gatt';
import { PACKET_BYTES, type RadioModule } from '../radio/radioModule';
import { bytes, flag, pathTo, text, texts, type ObjectTree } from './objectTree';

const ADVERTISING_MS = 100;
const DISCOVERY_MS = 60;
const NOTIFY_DESCRIPTOR = '00002902-0000-1000-8000-00805f9b34fb';

const refusal = (name: string, reason: string) => new DBusError(`org.bluez.Error.${name}`, reason);

const flagsOf = (characteristic: GattCharacteristic) => [
  ...(characteristic.isNotifiable ? ['notify'] : []),
  ...(characteristic.isIndicatable ? ['indicate'] : []),
  ...(characteristic.isWritableWithResponse ? ['write'] : []),
  ...(characteristic.isWritableWithoutResponse ? ['write-without-response'] : []),
];

/**
 * One module as BlueZ shows it. Its service and subscription outlast a link, as with BlueZ's default cache.
 * If a characteristic vanishes under a write, Chromium answers none of that page's Bluetooth calls again.
 */
export class Device {
  private readonly path: string;
  private notifyingPath: string | null = null;
  /** Fails a call that waits on the radio, for when the link ends first. */
  private readonly waiting = new Set<Cancel>();
  private cancelStep: Cancel = () => {};

  constructor(
    private readonly module: RadioModule,
    private readonly tree: ObjectTree,
    private readonly clock: EmulatedClock,
    private readonly adapterPath: string,
  ) {
    this.path = `${adapterPath}/dev_${module.identity.id.replaceAll(':', '_')}`;
  }

  /** What a scan hears. A module that is off or connected is silent. */
  advertise(): void {
    if (!this.module.isReachable || this.module.isConnected) return;
    const { id, name, gatt, rssi } = this.module.identity;
    const RSSI = new Variant('n', rssi);
    if (this.tree.has(this.path)) return this.tree.change(this.path, { RSSI });
    this.tree.add(
      this.path,
      'org.bluez.Device1',
      {
        ...(name === null ? {} : { Name: text(name) }),
        Alias: text(name ?? id),
        Address: text(id),
        Adapter: pathTo(this.adapterPath),
        UUIDs: texts([gatt.service]),
        RSSI,
        Paired: flag(false),
        Connected: flag(false),
        ServicesResolved: flag(false),
      },
      { Connect: () => this.connect(), Disconnect: () => this.disconnect() },
    );
  }

  private async connect(): Promise<void> {
    if (this.module.isConnected) return;
    if (this.waiting.size > 0) throw refusal('InProgress', 'Operation already in progress');
    await this.onRadio((done) => this.linkWhenHeard(done));
  }

  private linkWhenHeard(done: () => void): void {
    this.cancelStep = this.clock.radioAfter(ADVERTISING_MS, () => {
      if (!this.module.isReachable) return this.linkWhenHeard(done);
      this.module.connect({
        onPacket: (packet) => {
          if (this.notifyingPath) this.tree.change(this.notifyingPath, { Value: bytes(packet) });
        },
        onLinkLost: () => this.disconnect(),
      });
      this.tree.change(this.path, { Connected: flag(true) });
      this.cancelStep = this.clock.radioAfter(DISCOVERY_MS, () => this.resolveServices());
      done();
    });
  }

  private disconnect(): void {
    this.cancelStep();
    this.module.disconnect();
    this.waiting.forEach((fail) => fail());
    this.tree.change(this.path, { ServicesResolved: flag(false) });
    this.tree.change(this.path, { Connected: flag(false) });
  }

  private resolveServices(): void {
    const path = `${this.path}/service0010`;
    if (!this.tree.has(path)) this.addService(path);
    this.tree.change(this.path, { ServicesResolved: flag(true) });
  }

  private addService(path: string): void {
    const { service, characteristics } = this.module.identity.gatt;
    this.tree.add(path, 'org.bluez.GattService1', {
      UUID: text(service),
      Device: pathTo(this.path),
      Primary: flag(true),
    });
    characteristics.forEach((each, index) => this.addCharacteristic(path, `${path}/char002${index}`, each));
  }

  private addCharacteristic(servicePath: string, path: string, characteristic: GattCharacteristic): void {
    const notify = (isOn: boolean) => {
      if (characteristic.uuid === this.module.identity.gatt.fromBoard)
        this.notifyingPath = isOn ? path : null;
      this.tree.change(path, { Notifying: flag(isOn) });
    };
    this.tree.add(
      path,
      'org.bluez.GattCharacteristic1',
      {
        UUID: text(characteristic.uuid),
        Service: pathTo(servicePath),
        Flags: texts(flagsOf(characteristic)),
        Notifying: flag(false),
        Value: bytes(''),
      },
      {
        StartNotify: () => notify(true),
        StopNotify: () => notify(false),
        WriteValue: (value: Buffer, { type }: { type?: Variant<string> }) =>
          this.write(characteristic, value.toString('latin1'), type?.value),
      },
    );
    if (!characteristic.isNotifiable && !characteristic.isIndicatable) return;
    this.tree.add(`${path}/desc0030`, 'org.bluez.GattDescriptor1', {
      UUID: text(NOTIFY_DESCRIPTOR),
      Characteristic: pathTo(path),
    });
  }

  private async write(characteristic: GattCharacteristic, packet: string, type?: string): Promise<void> {
    const { uuid, isWritableWithResponse, isWritableWithoutResponse } = characteristic;
    if (!this.module.isConnected) throw refusal('Failed', 'Not connected');
    const wantsResponse = type ? type === 'request' : isWritableWithResponse;
    if (!(wantsResponse ? isWritableWithResponse : isWritableWithoutResponse))
      throw refusal('NotSupported', 'Operation is not supported');
    if (packet.length > PACKET_BYTES) throw refusal('InvalidValueLength', 'The value is too long');
    if (uuid !== this.module.identity.gatt.toBoard) return;
    if (wantsResponse) await this.onRadio((done) => this.module.write(packet, done));
    else this.module.write(packet, () => {});
  }

  private onRadio(start: (done: () => void) => void): Promise<void> {
    let fail: Cancel;
    return new Promise<void>((resolve, reject) => {
      fail = () => reject(refusal('Failed', 'Not connected'));
      this.waiting.add(fail);
      start(resolve);
    }).finally(() => this.waiting.delete(fail));
  }
}
