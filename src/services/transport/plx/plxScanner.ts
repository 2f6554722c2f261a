import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import { Alarm, type Cancel, type Clock } from '../../clock';
import { Listeners } from '../../listeners';

// Android refuses a sixth scan in this time.
const SCAN_LIMIT_MS = 30_000;
const MOST_SCANS = 5;
const LOOK_MS = 3000;

/** The library's one scan, shared by the user's search and the search for a saved module. */
export class PlxScanner {
  /** Modules that the system has seen since Bluetooth came on. */
  readonly seen = new Set<string>();
  private readonly sightings = new Listeners<string>();
  private starts: number[] = [];
  private stopCurrent: Cancel | null = null;

  constructor(
    private readonly getManager: () => BleManager,
    private readonly clock: Clock,
  ) {}

  start(
    services: string[] | null,
    onDevice: (device: Device) => void,
    onError: (error: unknown) => void,
  ): Cancel {
    // Starting a second scan would leak the first.
    this.stop();
    const manager = this.getManager();
    const isRunning = () => this.stopCurrent === stop;
    const stop: Cancel = () => {
      if (!isRunning()) return;
      this.stopCurrent = null;
      manager.stopDeviceScan().catch(() => {});
    };
    const fail = (error: unknown) => {
      if (!isRunning()) return;
      stop();
      onError(error);
    };
    this.stopCurrent = stop;
    this.starts = [...this.recentStarts, this.clock.now()];
    manager
      .startDeviceScan(
        services,
        { scanMode: ScanMode.LowLatency, allowDuplicates: true },
        (error, device) => {
          if (error) return fail(error);
          if (!device || !isRunning()) return;
          this.seen.add(device.id);
          onDevice(device);
          this.sightings.emit(device.id);
        },
      )
      .catch(fail);
    return stop;
  }

  stop(): void {
    this.stopCurrent?.();
  }

  /**
   * Android cannot reach a module with a random address until a scan has seen it. Calls back once
   * one has, or after `LOOK_MS`, since most modules need no scan.
   */
  lookFor(deviceId: string, onDone: () => void): Cancel {
    const isShared = this.stopCurrent !== null;
    if (this.seen.has(deviceId) || (!isShared && this.recentStarts.length >= MOST_SCANS)) {
      onDone();
      return () => {};
    }
    const timeout = new Alarm(this.clock);
    const finish = () => {
      stopListening();
      stopScan?.();
      timeout.clear();
      onDone();
    };
    const stopListening = this.sightings.add((id) => id === deviceId && finish());
    const stopScan = isShared ? null : this.start(null, () => {}, finish);
    timeout.set(LOOK_MS, finish);
    return finish;
  }

  private get recentStarts(): number[] {
    return this.starts.filter((at) => this.clock.now() - at < SCAN_LIMIT_MS);
  }
}
