import type { ModuleFamily } from '../../model/types';
import type { Cancel } from '../clock';

/** Reasons that the phone itself cannot use Bluetooth. */
const RADIO_PROBLEMS = ['bluetoothOff', 'unsupported', 'denied', 'deniedForGood', 'locationOff'] as const;

export type RadioProblem = (typeof RADIO_PROBLEMS)[number];
export type ScanProblem = RadioProblem | 'scanningTooOften' | 'scanFailed';
export type ChooserProblem = 'noneChosen' | 'browserRefuses' | 'unsupported';
export type ConnectProblem =
  | RadioProblem
  | 'notInRange'
  | 'refused'
  | 'forgotten'
  | 'notPaired'
  | 'noSerialService'
  | 'mustChoose'
  | 'browserRefuses';

export const isRadioProblem = (problem: string): problem is RadioProblem =>
  RADIO_PROBLEMS.some((known) => known === problem);

export interface Sighting {
  deviceId: string;
  name: string | null;
  address: string | null;
  rssi: number | null;
  /** Null where only connecting can tell. */
  moduleFamily: ModuleFamily | null;
}

/** Bytes as they cross the radio, one character each. */
export interface Traffic {
  direction: 'sent' | 'received';
  bytes: string;
}

export type TransportEvent =
  /** The module has answered, and may now ask for its PIN. */
  | { type: 'found' }
  | { type: 'connected'; moduleFamily: ModuleFamily }
  | { type: 'failed'; problem: ConnectProblem }
  | { type: 'dropped' }
  | { type: 'radioOn' }
  | { type: 'radioOff' };

export interface Transport {
  /** What stands in the way of Bluetooth, if anything. Shows the system's prompt only if `ask`. */
  access(ask: boolean): Promise<RadioProblem | null>;
  /** Finds modules that advertise a serial service, or with `findsAll` every device. */
  scan(
    onSighting: (sighting: Sighting) => void,
    onProblem: (problem: ScanProblem) => void,
    findsAll: boolean,
  ): Cancel;
  /** Ends any scan, also one that connecting has started. */
  endScans(): void;
  /** Ends any other link first. The outcome arrives through `onState`, or never if the module is not there. */
  connect(deviceId: string): void;
  /** Lines given together share a packet where they fit. Without a link they are dropped. */
  write(...lines: string[]): void;
  /** A write is under way, and more would wait behind it. */
  readonly isWriting: boolean;
  onWritten(listener: () => void): Cancel;
  onLine(listener: (line: string) => void): Cancel;
  onTraffic(listener: (traffic: Traffic) => void): Cancel;
  onState(listener: (event: TransportEvent) => void): Cancel;
  /** Also abandons an attempt under way. What has not left within `lingerMs` is dropped. Raises no event. */
  disconnect(lingerMs?: number): void;
}

/** The system's own list of modules, where the app may not scan. */
export interface Chooser {
  /** Works only from a tap. */
  choose(findsAll: boolean): Promise<Sighting | ChooserProblem>;
  hasChosen(deviceId: string): boolean;
}
