import type { ModuleFamily } from '../../model/types';
import type { Cancel } from '../clock';

/** Reasons that the phone itself cannot use Bluetooth. */
const RADIO_PROBLEMS = ['bluetoothOff', 'unsupported', 'denied', 'deniedForGood', 'locationOff'] as const;

export type RadioProblem = (typeof RADIO_PROBLEMS)[number];
export type ScanProblem = RadioProblem | 'scanningTooOften' | 'scanFailed';
export type ConnectProblem = RadioProblem | 'notInRange' | 'refused' | 'forgotten' | 'noSerialService';

export const isRadioProblem = (problem: string): problem is RadioProblem =>
  RADIO_PROBLEMS.some((known) => known === problem);

export interface Sighting {
  deviceId: string;
  name: string | null;
  address: string | null;
  rssi: number | null;
  moduleFamily: ModuleFamily;
}

export type TransportEvent =
  | { type: 'connected' }
  | { type: 'failed'; problem: ConnectProblem }
  | { type: 'dropped' }
  | { type: 'radioOn' }
  | { type: 'radioOff' };

export interface Transport {
  /** What stands in the way of Bluetooth, if anything. Shows the system's prompt only if `ask`. */
  access(ask: boolean): Promise<RadioProblem | null>;
  scan(onSighting: (sighting: Sighting) => void, onProblem: (problem: ScanProblem) => void): Cancel;
  /** Ends any other link first. The outcome arrives through `onState`. */
  connect(deviceId: string): void;
  /** Lines given together share a packet where they fit. Without a link they are dropped. */
  write(...lines: string[]): void;
  onLine(listener: (line: string) => void): Cancel;
  onState(listener: (event: TransportEvent) => void): Cancel;
  /** Also abandons an attempt under way, and empties the write queue. Raises no event. */
  disconnect(): void;
}

export const CONNECT_TIMEOUT_MS = 10_000;
