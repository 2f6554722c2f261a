import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import { Alarm, type Cancel, type Clock } from '../../clock';
import { Listeners } from '../../listeners';
import {
  CONNECT_TIMEOUT_MS,
  type ConnectProblem,
  type RadioProblem,
  type ScanProblem,
  type Sighting,
  type Transport,
  type TransportEvent,
} from '../types';
import { DeviceLink } from './deviceLink';
import { SERIAL_SERVICES, sightingOf } from './modules';
import { connectProblemOf, PROBLEM_IN_STATE, scanProblemOf } from './problems';

export type PermissionCheck = (ask: boolean) => Promise<'denied' | 'deniedForGood' | null>;

const isSettled = (state: State) => state !== State.Unknown && state !== State.Resetting;

export class BleTransport implements Transport {
  private readonly lines = new Listeners<string>();
  private readonly events = new Listeners<TransportEvent>();
  private readonly timeout: Alarm;
  private createdManager: BleManager | null = null;
  private link: DeviceLink | null = null;
  private closing: { deviceId: string; done: Promise<void> } | null = null;
  private stopScan: Cancel = () => {};

  readonly onLine = this.lines.add;
  readonly onState = this.events.add;

  constructor(
    clock: Clock,
    private readonly checkPermission: PermissionCheck,
  ) {
    this.timeout = new Alarm(clock);
  }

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
    const services = Object.values(SERIAL_SERVICES).map(({ service }) => service);
    this.manager
      .startDeviceScan(
        services,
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

  connect(deviceId: string): void {
    this.disconnect();
    const link = new DeviceLink(deviceId, {
      onLine: (line) => this.lines.emit(line),
      onDropped: () => this.end({ type: 'dropped' }),
    });
    this.link = link;
    // Our own timer too: an attempt is known to stay unsettled past the library's timeout.
    this.timeout.set(CONNECT_TIMEOUT_MS, () => this.end({ type: 'failed', problem: 'notInRange' }));
    void this.open(link)
      .catch(connectProblemOf)
      .then((problem) => this.settle(link, problem));
  }

  write(...lines: string[]): void {
    this.link?.write(lines);
  }

  disconnect(): void {
    this.timeout.clear();
    if (this.link) this.closing = { deviceId: this.link.deviceId, done: this.link.close() };
    this.link = null;
  }

  /** Created on first use, because creating it raises the iOS permission prompt. */
  private get manager(): BleManager {
    if (!this.createdManager) {
      this.createdManager = new BleManager();
      this.createdManager.onStateChange((state) => {
        if (state === State.PoweredOn) this.events.emit({ type: 'radioOn' });
        if (state === State.PoweredOff) this.end({ type: 'radioOff' });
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

  private async open(link: DeviceLink): Promise<ConnectProblem | null> {
    // A cancel still under way would end the new link instead of the old.
    if (this.closing?.deviceId === link.deviceId) await this.closing.done;
    const problem = await this.access(false);
    return problem ?? (link.isClosed ? null : link.open(this.manager));
  }

  private settle(link: DeviceLink, problem: ConnectProblem | null): void {
    if (link.isClosed) {
      // It may have connected after all, and would keep the module from everyone else.
      if (this.link?.deviceId !== link.deviceId) void link.close();
    } else if (problem) {
      this.end({ type: 'failed', problem });
    } else {
      this.timeout.clear();
      this.events.emit({ type: 'connected' });
    }
  }

  private end(event: TransportEvent): void {
    this.disconnect();
    this.events.emit(event);
  }
}
