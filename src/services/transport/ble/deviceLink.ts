import type { ModuleFamily } from '../../../model/types';
import type { Clock } from '../../clock';
import { LineSplitter } from '../lineSplitter';
import type { Traffic } from '../types';
import { WriteQueue } from '../writeQueue';
import type { Adapter, Peripheral, Route } from './adapter';
import { familyOffering, routesThrough, SERIAL_SERVICES } from './modules';

// A module that is gone ends its link sooner than this.
const LONG_WAIT_MS = 15_000;

interface DeviceListener {
  onFound(): void;
  onTraffic(traffic: Traffic): void;
  onLine(line: string): void;
  onWritten(): void;
  onDropped(error?: unknown): void;
}

/** One attempt to connect to one module, and the link if it succeeds. Silent once closed. */
export class DeviceLink {
  isClosed = false;
  private readonly peripheral: Peripheral;
  private readonly splitter = new LineSplitter();
  private queue: WriteQueue | null = null;
  /** The first is in use. The others are dropped once a write has succeeded. */
  private routes: Route[] = [];
  /** When the discovery or the write that is under way began. */
  private waitingSince = Infinity;

  constructor(
    readonly deviceId: string,
    private readonly adapter: Adapter,
    private readonly clock: Clock,
    private readonly listener: DeviceListener,
  ) {
    this.peripheral = adapter.peripheral(deviceId, this.drop);
  }

  get isOpen(): boolean {
    return this.queue !== null;
  }

  get isWriting(): boolean {
    return this.queue?.isWriting ?? false;
  }

  /** The system holds everything back while it asks for a PIN, and gives up with no word of why. */
  get seemsToAwaitPin(): boolean {
    return this.clock.now() - this.waitingSince > LONG_WAIT_MS;
  }

  /** Resolves to null if there is no route, or if closed meanwhile. Rejects with the library's errors. */
  async open(clearsCache: boolean): Promise<ModuleFamily | null> {
    const { peripheral } = this;
    await peripheral.connect(clearsCache);
    if (this.isClosed) return null;
    this.listener.onFound();
    const family = familyOffering(await this.waitFor(peripheral.discoverServices()));
    if (!family) return null;
    this.routes = routesThrough(family, await peripheral.characteristicsOf(SERIAL_SERVICES[family].service));
    if (!this.routes[0] || this.isClosed) return null;
    await peripheral.listen(this.routes[0], (packet) => this.receive(packet));
    this.queue = new WriteQueue(
      (packet) => this.send(packet),
      this.drop,
      () => this.isClosed || this.listener.onWritten(),
    );
    return family;
  }

  write(lines: string[]): void {
    this.queue?.add(lines);
  }

  async close(lingering?: Promise<void>): Promise<void> {
    this.isClosed = true;
    if (lingering) await lingering;
    this.queue?.clear();
    this.queue = null;
    return this.peripheral.close();
  }

  // One drop can arrive three ways: a monitor error, a rejected write and a disconnect event.
  private readonly drop = (error?: unknown) => {
    if (!this.isClosed) this.listener.onDropped(error);
  };

  private async waitFor<Result>(step: Promise<Result>): Promise<Result> {
    this.waitingSince = this.clock.now();
    const result = await step;
    this.waitingSince = Infinity;
    return result;
  }

  private async send(bytes: string): Promise<void> {
    if (!this.isClosed) this.listener.onTraffic({ direction: 'sent', bytes });
    for (const route of this.routes) {
      try {
        await this.waitFor(this.peripheral.write(route, bytes));
        this.routes = [route];
        return;
      } catch (error) {
        // Try the next route only if the module refused the write, since the last route may configure it.
        if (route === this.routes.at(-1) || !this.adapter.isRejectedWrite(error)) throw error;
      }
    }
  }

  private receive(bytes: string): void {
    if (!this.isClosed) this.listener.onTraffic({ direction: 'received', bytes });
    for (const line of this.splitter.split(bytes)) if (!this.isClosed) this.listener.onLine(line);
  }
}
