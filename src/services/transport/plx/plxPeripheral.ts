import { decode, encode } from 'base-64';
import { ConnectionPriority, type BleManager, type Subscription } from 'react-native-ble-plx';
import type { Characteristic, Peripheral, Route } from '../ble/adapter';
import type { PlxScanner } from './plxScanner';

// Only a backstop, past the app's own limit: a native attempt would otherwise go on for ever.
const NATIVE_TIMEOUT_MS = 12_000;

export class PlxPeripheral implements Peripheral {
  private readonly subscriptions: Subscription[] = [];
  private hasTried = false;
  private isClosed = false;

  constructor(
    private readonly getManager: () => BleManager,
    /** Null where the system needs no scan before it connects. */
    private readonly scanner: PlxScanner | null,
    private readonly deviceId: string,
    private readonly onDropped: (error?: unknown) => void,
  ) {}

  private get manager(): BleManager {
    return this.getManager();
  }

  async connect(clearsCache: boolean): Promise<void> {
    const { scanner, deviceId } = this;
    if (scanner)
      await new Promise<void>((done) => this.subscriptions.push({ remove: scanner.lookFor(deviceId, done) }));
    if (this.isClosed) return;
    this.hasTried = true;
    await this.manager.connectToDevice(deviceId, {
      timeout: NATIVE_TIMEOUT_MS,
      ...(clearsCache && { refreshGatt: 'OnConnected' }),
    });
    scanner?.seen.add(deviceId);
    // Android stays at 30 to 50 ms unless asked. Asked while connecting, a refusal would fail the attempt.
    this.manager.requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High).catch(() => {});
  }

  async discoverServices(): Promise<string[]> {
    // Not before connecting: the event also fires for failed attempts and for the cancel of the link before.
    this.subscriptions.push(this.manager.onDeviceDisconnected(this.deviceId, () => this.onDropped()));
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
        error ? this.onDropped(error) : onPacket(decode(characteristic?.value ?? '')),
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
    this.isClosed = true;
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // Rejects when nothing is connected, which is the state we want.
    if (this.hasTried) await this.manager.cancelDeviceConnection(this.deviceId).catch(() => {});
  }
}
