import { Listeners } from '../../src/services/listeners';
import type { EmulatedClock } from '../emulatedClock';
import type { RadioModule } from '../radio/radioModule';
import type { PinEntry } from './pairing';

export type AppState = 'active' | 'inactive' | 'background';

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
  /** Packets as the app hands them over, after which it cannot take them back. */
  readonly written = new Listeners<string>();
  readonly scanStarts: number[] = [];
  readonly connectStarts: number[] = [];
  readonly appStates = new Listeners<AppState>();
  /** Modules that a scan has seen since Bluetooth came on. */
  readonly seen = new Set<string>();
  readonly paired = new Set<string>();
  /** Faults that the next attempts meet, one each. */
  readonly mishaps: ('gatt133' | 'noServices' | 'dropInDiscovery' | 'busyWrite')[] = [];
  pinEntry: PinEntry = { afterMs: 5000 };
  pairingDialogs = 0;
  /** What Android grants an app that asks. Null keeps the module's own, as the reference radio does. */
  shortIntervalMs: number | null = null;
  state: AdapterState = 'PoweredOn';
  isLocationOn = true;
  /** False for a stack that lets an attempt run past its timeout and its cancel. */
  endsAttempts = true;
  managersCreated = 0;
  /** Scans, monitors and disconnect listeners that have not been removed. */
  openSubscriptions = 0;
  mostWritesAtOnce = 0;
  /** How long each write takes to reach the radio, and so to complete. */
  writeMs = 0;
  private thawAt = 0;
  private readonly backlog: (() => void)[] = [];

  constructor(
    readonly clock: EmulatedClock,
    readonly os: 'ios' | 'android' = 'android',
  ) {
    Phone.current = this;
  }

  moveTo(state: AppState): void {
    // Android holds JavaScript's timers while the app is paused, and iOS once it is suspended.
    this.clock.holdsAppTimers = state === 'background';
    this.appStates.emit(state);
  }

  /** Blocks the app's thread. On thawing its timers fire first, before the news that would calm them. */
  freeze(ms: number): void {
    const { clock } = this;
    const thawAt = clock.now() + ms;
    if (thawAt <= this.thawAt) return;
    this.thawAt = thawAt;
    clock.isAppFrozen = true;
    clock.radioAfter(ms, () => {
      if (thawAt !== this.thawAt) return;
      clock.isAppFrozen = false;
      this.drainBacklog();
    });
  }

  /** Hands the app an event from the Bluetooth stack, as soon as it can take one. */
  deliver(event: () => void): void {
    if (this.clock.isAppFrozen || this.backlog.length > 0) this.backlog.push(event);
    else event();
  }

  /** True, once, if that is the next mishap. */
  meets(mishap: Phone['mishaps'][number]): boolean {
    return this.mishaps[0] === mishap && this.mishaps.shift() !== undefined;
  }

  setState(state: AdapterState): void {
    this.state = state;
    this.seen.clear();
    if (state !== 'PoweredOn') for (const module of this.modules) module.dropLink();
    this.stateChanges.emit(state);
  }

  private drainBacklog(): void {
    this.clock.radioAfter(0, () => {
      if (this.clock.isAppFrozen) return;
      this.backlog.shift()?.();
      if (this.backlog.length > 0) this.drainBacklog();
    });
  }
}
