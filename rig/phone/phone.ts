import { Listeners } from '../../src/services/listeners';
import type { EmulatedClock } from '../emulatedClock';
import type { RadioModule } from '../radio/radioModule';

export type AdapterState =
  'Unknown' | 'Resetting' | 'Unsupported' | 'Unauthorized' | 'PoweredOff' | 'PoweredOn';

export interface Write {
  deviceId: string;
  characteristic: string;
  withResponse: boolean;
  packet: string;
}

/** What lies under the Bluetooth library: the adapter, the system's settings and the modules around. */
export class Phone {
  /** The phone that the next `new BleManager()` runs on. */
  static current: Phone;

  readonly modules: RadioModule[] = [];
  readonly stateChanges = new Listeners<AdapterState>();
  readonly writes: Write[] = [];
  readonly scanStarts: number[] = [];
  readonly connectStarts: number[] = [];
  state: AdapterState = 'PoweredOn';
  isLocationOn = true;
  /** False for a stack that lets an attempt run past its timeout and its cancel. */
  endsAttempts = true;
  managersCreated = 0;
  /** Scans, monitors and disconnect listeners that have not been removed. */
  openSubscriptions = 0;
  mostWritesAtOnce = 0;

  constructor(
    readonly clock: EmulatedClock,
    readonly os: 'ios' | 'android' = 'android',
  ) {
    Phone.current = this;
  }

  setState(state: AdapterState): void {
    this.state = state;
    if (state !== 'PoweredOn') for (const module of this.modules) module.dropLink();
    this.stateChanges.emit(state);
  }
}
