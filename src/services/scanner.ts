import { Alarm, type Cancel, type Clock } from './clock';
import type { ScanProblem, Sighting, Transport } from './transport/types';

const SCAN_MS = 10_000;
// Signal strength changes with every advertisement, and faster updates than this are unreadable.
const REFRESH_MS = 1000;

export type ScanStatus = 'checking' | 'scanning' | 'stopped' | 'noneFound' | ScanProblem;

interface ScanOptions {
  /** The system may prompt for permission. */
  ask: boolean;
  findsAll: boolean;
}

interface ScanListener {
  onStatus(status: ScanStatus): void;
  onSighting(sighting: Sighting): void;
}

/** Gets access to Bluetooth, then scans for ten seconds. */
export function startScan(
  transport: Transport,
  clock: Clock,
  { ask, findsAll }: ScanOptions,
  listener: ScanListener,
): Cancel {
  const alarm = new Alarm(clock);
  const toldAt = new Map<string, number>();
  let isStopped = false;
  let stopRadio: Cancel = () => {};

  function stop() {
    isStopped = true;
    alarm.clear();
    stopRadio();
  }

  function end(status: ScanStatus) {
    if (isStopped) return;
    stop();
    listener.onStatus(status);
  }

  function onSighting(sighting: Sighting) {
    if (clock.now() - (toldAt.get(sighting.deviceId) ?? -Infinity) < REFRESH_MS) return;
    toldAt.set(sighting.deviceId, clock.now());
    listener.onSighting(sighting);
  }

  listener.onStatus('checking');
  transport
    .access(ask)
    .then((problem) => {
      if (problem) end(problem);
      if (isStopped) return;
      listener.onStatus('scanning');
      alarm.set(SCAN_MS, () => end(toldAt.size > 0 ? 'stopped' : 'noneFound'));
      stopRadio = transport.scan(onSighting, end, findsAll);
    })
    .catch(() => end('scanFailed'));
  return stop;
}
