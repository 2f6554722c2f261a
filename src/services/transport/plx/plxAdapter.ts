import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import type { Cancel } from '../../clock';
import { Listeners } from '../../listeners';
import type { Adapter, Peripheral } from '../ble/adapter';
import { SERVICE_UUIDS } from '../ble/modules';
import type { RadioProblem, ScanProblem, Sighting } from '../types';
import { PlxPeripheral } from './plxPeripheral';
import { connectProblemOf, PROBLEM_IN_STATE, scanProblemOf } from './problems';
import { sightingOf } from './sighting';

export type PermissionCheck = (ask: boolean) => Promise<'denied' | 'deniedForGood' | null>;

const isSettled = (state: State) => state !== State.Unknown && state !== State.Resetting;

/** A phone's Bluetooth, through react-native-ble-plx. */
export class PlxAdapter implements Adapter {
  private readonly power = new Listeners<boolean>();
  private createdManager: BleManager | null = null;
  private stopScan: Cancel = () => {};

  readonly onPower = this.power.add;
  readonly problemOf = connectProblemOf;

  constructor(private readonly checkPermission: PermissionCheck) {}

  async access(ask: boolean): Promise<RadioProblem | null> {
    return (await this.checkPermission(ask)) ?? PROBLEM_IN_STATE[await this.settledState()] ?? null;
  }

  scan(onSighting: (sighting: Sighting) => void, onProblem: (problem: ScanProblem) => void): Cancel {
    // Starting a second scan would leak the first.
    this.stopScan();
    let isScanning = true;
    const stop = () => {
      if (isScanning) this.manager.stopDeviceScan().catch(() => {});
      isScanning = false;
    };
    const fail = (error: unknown) => {
      if (!isScanning) return;
      stop();
      onProblem(scanProblemOf(error));
    };
    this.manager
      .startDeviceScan(
        SERVICE_UUIDS,
        { scanMode: ScanMode.LowLatency, allowDuplicates: true },
        (error, device) => {
          if (error) return fail(error);
          const sighting = device && sightingOf(device);
          if (sighting && isScanning) onSighting(sighting);
        },
      )
      .catch(fail);
    this.stopScan = stop;
    return stop;
  }

  peripheral(deviceId: string, onDropped: () => void): Peripheral {
    return new PlxPeripheral(() => this.manager, deviceId, onDropped);
  }

  /** Created on first use, because creating it raises the iOS permission prompt. */
  private get manager(): BleManager {
    if (!this.createdManager) {
      this.createdManager = new BleManager();
      this.createdManager.onStateChange((state) => {
        if (state === State.PoweredOn || state === State.PoweredOff)
          this.power.emit(state === State.PoweredOn);
      });
    }
    return this.createdManager;
  }

  /** iOS starts in Unknown, and stays there while its prompt is up. */
  private settledState(): Promise<State> {
    return new Promise((resolve) => {
      const subscription = this.manager.onStateChange((state) => {
        if (!isSettled(state)) return;
        subscription.remove();
        resolve(state);
      }, true);
    });
  }
}
