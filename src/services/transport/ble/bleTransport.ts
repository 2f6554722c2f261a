import { Alarm, type Clock } from '../../clock';
import { Listeners } from '../../listeners';
import type { ConnectProblem, Traffic, Transport, TransportEvent } from '../types';
import type { Adapter } from './adapter';
import { DeviceLink } from './deviceLink';

// A Bluetooth stack sometimes gives these for a healthy module, so each gets a second try.
const TRANSIENT_PROBLEMS: ConnectProblem[] = ['notInRange', 'refused', 'noSerialService'];
const SECOND_TRY_AFTER_MS = 300;

/** The one link to a module, over either Bluetooth library. */
export class BleTransport implements Transport {
  private readonly lines = new Listeners<string>();
  private readonly traffic = new Listeners<Traffic>();
  private readonly writes = new Listeners<void>();
  private readonly events = new Listeners<TransportEvent>();
  private readonly secondTry: Alarm;
  private link: DeviceLink | null = null;
  private closing: { deviceId: string; done: Promise<void> } | null = null;

  readonly onLine = this.lines.add;
  readonly onTraffic = this.traffic.add;
  readonly onWritten = this.writes.add;
  readonly onState = this.events.add;
  readonly access: Transport['access'] = (ask) => this.adapter.access(ask);
  readonly scan: Transport['scan'] = (...args) => this.adapter.scan(...args);
  readonly endScans = () => this.adapter.endScans();

  constructor(
    private readonly adapter: Adapter,
    private readonly clock: Clock,
  ) {
    this.secondTry = new Alarm(clock);
    adapter.onPower((isOn) =>
      isOn ? this.events.emit({ type: 'radioOn' }) : this.end({ type: 'radioOff' }),
    );
  }

  get isWriting(): boolean {
    return this.link?.isWriting ?? false;
  }

  connect(deviceId: string): void {
    this.attempt(deviceId, false);
  }

  write(...lines: string[]): void {
    this.link?.write(lines);
  }

  disconnect(lingerMs = 0): void {
    this.secondTry.clear();
    const lingering =
      lingerMs > 0 ? new Promise<void>((done) => this.clock.after(lingerMs, done)) : undefined;
    if (this.link) this.closing = { deviceId: this.link.deviceId, done: this.link.close(lingering) };
    this.link = null;
  }

  private attempt(deviceId: string, isSecond: boolean): void {
    this.disconnect();
    const fail = (problem: ConnectProblem) => {
      if (link.isClosed) return;
      if (isSecond || !TRANSIENT_PROBLEMS.includes(problem)) return this.end({ type: 'failed', problem });
      this.disconnect();
      this.secondTry.set(SECOND_TRY_AFTER_MS, () => this.attempt(deviceId, true));
    };
    const problemOf = (error: unknown) =>
      link.seemsToAwaitPin ? 'notPaired' : this.adapter.problemOf(error);
    const link: DeviceLink = new DeviceLink(deviceId, this.adapter, this.clock, {
      onFound: () => this.events.emit({ type: 'found' }),
      onTraffic: (traffic) => this.traffic.emit(traffic),
      onLine: (line) => this.lines.emit(line),
      onWritten: () => this.writes.emit(),
      onDropped: (error) => {
        const problem = problemOf(error);
        if (link.isOpen && problem !== 'notPaired') this.end({ type: 'dropped' });
        else fail(problem);
      },
    });
    this.link = link;
    void this.open(link, isSecond)
      .catch(problemOf)
      .then((problem) => {
        // It may have connected after all, and would keep the module from everyone else.
        if (link.isClosed && this.link?.deviceId !== deviceId) void link.close();
        if (problem) fail(problem);
      });
  }

  private async open(link: DeviceLink, clearsCache: boolean): Promise<ConnectProblem | null> {
    // A cancel still under way would end the new link instead of the old.
    if (this.closing?.deviceId === link.deviceId) await this.closing.done;
    const problem = await this.access(false);
    if (problem || link.isClosed) return problem;
    const moduleFamily = await link.open(clearsCache);
    if (!moduleFamily) return 'noSerialService';
    if (!link.isClosed) this.events.emit({ type: 'connected', moduleFamily });
    return null;
  }

  private end(event: TransportEvent): void {
    this.disconnect();
    this.events.emit(event);
  }
}
