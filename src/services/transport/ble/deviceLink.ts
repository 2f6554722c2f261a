import type { ModuleFamily } from '../../../model/types';
import { LineSplitter } from '../lineSplitter';
import type { Traffic } from '../types';
import { WriteQueue } from '../writeQueue';
import type { Adapter, Peripheral, Route } from './adapter';
import { familyOffering, routeThrough, SERIAL_SERVICES } from './modules';

interface DeviceListener {
  onTraffic(traffic: Traffic): void;
  onLine(line: string): void;
  onDropped(): void;
}

/** One attempt to connect to one module, and the link if it succeeds. Silent once closed. */
export class DeviceLink {
  isClosed = false;
  private readonly peripheral: Peripheral;
  private readonly splitter = new LineSplitter();
  private queue: WriteQueue | null = null;

  constructor(
    readonly deviceId: string,
    adapter: Adapter,
    private readonly listener: DeviceListener,
  ) {
    this.peripheral = adapter.peripheral(deviceId, this.drop);
  }

  /** Resolves to null if there is no route, or if closed meanwhile. Rejects with the library's errors. */
  async open(): Promise<ModuleFamily | null> {
    const { peripheral } = this;
    await peripheral.connect();
    if (this.isClosed) return null;
    const family = familyOffering(await peripheral.discoverServices());
    if (!family) return null;
    const route = routeThrough(family, await peripheral.characteristicsOf(SERIAL_SERVICES[family].service));
    if (!route || this.isClosed) return null;
    await peripheral.listen(route, (packet) => this.receive(packet));
    this.queue = new WriteQueue((packet) => this.send(route, packet), this.drop);
    return family;
  }

  write(lines: string[]): void {
    this.queue?.add(lines);
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.queue?.clear();
    this.queue = null;
    return this.peripheral.close();
  }

  // One drop can arrive three ways: a monitor error, a rejected write and a disconnect event.
  private readonly drop = () => {
    if (!this.isClosed) this.listener.onDropped();
  };

  private send(route: Route, bytes: string): Promise<unknown> {
    this.listener.onTraffic({ direction: 'sent', bytes });
    return this.peripheral.write(route, bytes);
  }

  private receive(bytes: string): void {
    if (!this.isClosed) this.listener.onTraffic({ direction: 'received', bytes });
    for (const line of this.splitter.split(bytes)) if (!this.isClosed) this.listener.onLine(line);
  }
}
