import type { Cancel } from '../../clock';
import type { Adapter, Peripheral } from '../ble/adapter';
import { SERVICE_UUIDS } from '../ble/modules';
import type { Chooser, ChooserProblem, ConnectProblem, RadioProblem, ScanProblem, Sighting } from '../types';
import { WebPeripheral } from './webPeripheral';

const chooserProblemOf = ({ name, message }: Error): ChooserProblem =>
  // The browser gives one name to a cancelled chooser and to one that it has switched off.
  name === 'NotFoundError' && /cancel/i.test(message) ? 'noneChosen' : 'browserRefuses';

/** A browser's Bluetooth. A page reaches only the modules that the user has chosen since it loaded. */
export class WebAdapter implements Adapter, Chooser {
  private readonly chosen = new Map<string, BluetoothDevice>();
  private choosing: Promise<Sighting | ChooserProblem> | null = null;

  constructor(private readonly bluetooth: Bluetooth) {}

  async access(): Promise<RadioProblem | null> {
    return (await this.bluetooth.getAvailability()) ? null : 'unsupported';
  }

  /** A second request would cancel the first, so a double tap shares it. */
  choose(findsAll: boolean): Promise<Sighting | ChooserProblem> {
    return (this.choosing ??= this.request(findsAll).finally(() => (this.choosing = null)));
  }

  private async request(findsAll: boolean): Promise<Sighting | ChooserProblem> {
    try {
      const filters = SERVICE_UUIDS.map((service) => ({ services: [service] }));
      const device = await this.bluetooth.requestDevice(
        findsAll ? { acceptAllDevices: true, optionalServices: SERVICE_UUIDS } : { filters },
      );
      this.chosen.set(device.id, device);
      return {
        deviceId: device.id,
        name: device.name ?? null,
        address: null,
        rssi: null,
        moduleFamily: null,
      };
    } catch (error) {
      return (await this.access()) ? 'unsupported' : chooserProblemOf(error as Error);
    }
  }

  hasChosen(deviceId: string): boolean {
    return this.chosen.has(deviceId);
  }

  /** Only the browser's own chooser may scan. */
  scan(_: unknown, onProblem: (problem: ScanProblem) => void): Cancel {
    onProblem('unsupported');
    return () => {};
  }

  endScans(): void {}

  /** A page is not told when Bluetooth is switched on or off; its link just drops. */
  onPower(): Cancel {
    return () => {};
  }

  peripheral(deviceId: string, onDropped: () => void): Peripheral {
    return new WebPeripheral(this.chosen.get(deviceId), onDropped, () => this.chosen.delete(deviceId));
  }

  problemOf(error: unknown): ConnectProblem {
    if (!(error instanceof Error)) return 'notInRange';
    if (error.cause === 'mustChoose') return 'mustChoose';
    return /not paired|not authorized|authentication/i.test(error.message) ? 'notPaired' : 'notInRange';
  }

  isRejectedWrite(error: unknown): boolean {
    return error instanceof Error && /not permitted|not supported/i.test(error.message);
  }
}
