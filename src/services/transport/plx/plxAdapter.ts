import { BleManager, State } from 'react-native-ble-plx';
import type { Clock } from '../../clock';
import { Listeners } from '../../listeners';
import type { Adapter, Peripheral } from '../ble/adapter';
import { SERVICE_UUIDS } from '../ble/modules';
import type { RadioProblem } from '../types';
import { PlxPeripheral } from './plxPeripheral';
import { PlxScanner } from './plxScanner';
import { connectProblemOf, isRejectedWrite, PROBLEM_IN_STATE, scanProblemOf } from './problems';
import { sightingOf } from './sighting';

export type PermissionCheck = (ask: boolean) => Promise<'denied' | 'deniedForGood' | null>;

const isSettled = (state: State) => state !== State.Unknown && state !== State.Resetting;

/** A phone's Bluetooth, through react-native-ble-plx. */
export class PlxAdapter implements Adapter {
  private readonly power = new Listeners<boolean>();
  private createdManager: BleManager | null = null;
  private readonly scanner: PlxScanner;

  readonly onPower = this.power.add;
  readonly problemOf = connectProblemOf;
  readonly isRejectedWrite = isRejectedWrite;

  constructor(
    private readonly os: string,
    private readonly checkPermission: PermissionCheck,
    clock: Clock,
  ) {
    this.scanner = new PlxScanner(() => this.manager, clock);
  }

  async access(ask: boolean): Promise<RadioProblem | null> {
    return (await this.checkPermission(ask)) ?? PROBLEM_IN_STATE[await this.settledState()] ?? null;
  }

  readonly scan: Adapter['scan'] = (onSighting, onProblem, findsAll) =>
    this.scanner.start(
      findsAll ? null : SERVICE_UUIDS,
      (device) => onSighting(sightingOf(device)),
      (error) => onProblem(scanProblemOf(error)),
    );

  endScans(): void {
    this.scanner.stop();
  }

  peripheral(deviceId: string, onDropped: (error?: unknown) => void): Peripheral {
    return new PlxPeripheral(
      () => this.manager,
      this.os === 'android' ? this.scanner : null,
      deviceId,
      onDropped,
    );
  }

  /** Created on first use, because creating it raises the iOS permission prompt. */
  private get manager(): BleManager {
    if (!this.createdManager) {
      this.createdManager = new BleManager();
      this.createdManager.onStateChange((state) => {
        if (state !== State.PoweredOn) this.scanner.seen.clear();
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
