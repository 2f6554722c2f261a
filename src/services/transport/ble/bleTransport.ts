import type { ModuleFamily } from '../../../model/types';
import { Alarm, type Clock } from '../../clock';
import { Listeners } from '../../listeners';
import {
  CONNECT_TIMEOUT_MS,
  type ConnectProblem,
  type Traffic,
  type Transport,
  type TransportEvent,
} from '../types';
import type { Adapter } from './adapter';
import { DeviceLink } from './deviceLink';

type Outcome =
  { type: 'connected'; moduleFamily: ModuleFamily } | { type: 'failed'; problem: ConnectProblem };

/** The one link to a module, over either Bluetooth library. */
export class BleTransport implements Transport {
  private readonly lines = new Listeners<string>();
  private readonly traffic = new Listeners<Traffic>();
  private readonly events = new Listeners<TransportEvent>();
  private readonly timeout: Alarm;
  private link: DeviceLink | null = null;
  private closing: { deviceId: string; done: Promise<void> } | null = null;

  readonly onLine = this.lines.add;
  readonly onTraffic = this.traffic.add;
  readonly onState = this.events.add;
  readonly access: Transport['access'] = (ask) => this.adapter.access(ask);
  readonly scan: Transport['scan'] = (...listeners) => this.adapter.scan(...listeners);

  constructor(
    private readonly adapter: Adapter,
    clock: Clock,
  ) {
    this.timeout = new Alarm(clock);
    adapter.onPower((isOn) =>
      isOn ? this.events.emit({ type: 'radioOn' }) : this.end({ type: 'radioOff' }),
    );
  }

  connect(deviceId: string): void {
    this.disconnect();
    const link = new DeviceLink(deviceId, this.adapter, {
      onTraffic: (traffic) => this.traffic.emit(traffic),
      onLine: (line) => this.lines.emit(line),
      onDropped: () => this.end({ type: 'dropped' }),
    });
    this.link = link;
    // Our own timer: an attempt is known to stay unsettled past a library's timeout.
    this.timeout.set(CONNECT_TIMEOUT_MS, () => this.end({ type: 'failed', problem: 'notInRange' }));
    void this.open(link)
      .catch((error): Outcome => ({ type: 'failed', problem: this.adapter.problemOf(error) }))
      .then((outcome) => this.settle(link, outcome));
  }

  write(...lines: string[]): void {
    this.link?.write(lines);
  }

  disconnect(): void {
    this.timeout.clear();
    if (this.link) this.closing = { deviceId: this.link.deviceId, done: this.link.close() };
    this.link = null;
  }

  private async open(link: DeviceLink): Promise<Outcome> {
    // A cancel still under way would end the new link instead of the old.
    if (this.closing?.deviceId === link.deviceId) await this.closing.done;
    const problem = await this.access(false);
    if (problem) return { type: 'failed', problem };
    const moduleFamily = link.isClosed ? null : await link.open();
    return moduleFamily
      ? { type: 'connected', moduleFamily }
      : { type: 'failed', problem: 'noSerialService' };
  }

  private settle(link: DeviceLink, outcome: Outcome): void {
    if (link.isClosed) {
      // It may have connected after all, and would keep the module from everyone else.
      if (this.link?.deviceId !== link.deviceId) void link.close();
    } else if (outcome.type === 'failed') {
      this.end(outcome);
    } else {
      this.timeout.clear();
      this.events.emit(outcome);
    }
  }

  private end(event: TransportEvent): void {
    this.disconnect();
    this.events.emit(event);
  }
}
