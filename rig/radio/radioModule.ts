import type { Cancel } from '../../src/services/clock';
import { Listeners } from '../../src/services/listeners';
import type { EmulatedClock } from '../emulatedClock';
import type { BoardPort } from './boardPort';
import { hm10Gatt, type Gatt } from './gatt';
import { HarmWatch } from './harmWatch';

const EVENT_MS = 30;
const PACKETS_PER_EVENT = 2;
export const PACKET_BYTES = 20;
const SUPERVISION_MS = 6000;

export type Direction = 'toBoard' | 'toPhone';

/** Turns a packet into those that arrive in its place. */
export type Tamper = (packet: string, direction: Direction) => string[];

export interface Identity {
  id: string;
  name: string | null;
  gatt: Gatt;
  rssi: number;
  manufacturerData: string | null;
  hidesService?: boolean;
  hasRandomAddress?: boolean;
  demandsPin?: boolean;
}

/** How much a radio carries: a connection event at each interval, with so many packets each way at most. */
export interface Pace {
  intervalMs: number;
  packetsPerEvent: number;
}

export type ModuleOptions = Partial<Identity & Pace>;

interface Central {
  onPacket(packet: string): void;
  onLinkLost(): void;
}

/** By default the reference module: an event every 30 ms, with two 20-byte packets each way at most. */
export class RadioModule {
  readonly identity: Identity;
  /** Packets as they arrive, after any tampering. */
  readonly traffic = new Listeners<{ packet: string; direction: Direction }>();
  /** Packets as the phone hands them to its radio. */
  readonly sent = new Listeners<string>();
  tamper: Tamper = (packet) => [packet];
  /** False when it is switched off or out of range. Packets wait, and the link times out. */
  isReachable = true;
  intervalMs: number;
  packetsPerEvent: number;
  private stalledUntil = 0;
  private central: Central | null = null;
  private fromPhone: { packet: string; onSent: () => void }[] = [];
  private cancelEvent: Cancel = () => {};
  private lastContactAt = 0;
  private readonly harmWatch = new HarmWatch();

  constructor(
    readonly port: BoardPort,
    private readonly clock: EmulatedClock,
    { intervalMs = EVENT_MS, packetsPerEvent = PACKETS_PER_EVENT, ...identity }: ModuleOptions = {},
  ) {
    this.intervalMs = intervalMs;
    this.packetsPerEvent = packetsPerEvent;
    this.identity = {
      id: 'A8:10:87:1C:3F:01',
      name: 'HMSoft',
      gatt: hm10Gatt(),
      rssi: -60,
      manufacturerData: null,
      ...identity,
    };
  }

  get isConnected(): boolean {
    return this.central !== null;
  }

  get isStalled(): boolean {
    return this.clock.now() < this.stalledUntil;
  }

  get packetsWaiting(): number {
    return this.fromPhone.length;
  }

  connect(central: Central): void {
    this.central = central;
    this.lastContactAt = this.clock.now();
    this.port.takeFromBoard(Infinity);
    this.scheduleEvent();
  }

  disconnect(): void {
    this.cancelEvent();
    this.central = null;
    this.fromPhone = [];
  }

  /** Ends the link from the module's side. */
  dropLink(): void {
    const { central } = this;
    this.disconnect();
    central?.onLinkLost();
  }

  /** Packets wait in both directions, and none is lost. */
  stall(ms: number): void {
    this.stalledUntil = Math.max(this.stalledUntil, this.clock.now() + ms);
  }

  write(packet: string, onSent: () => void): void {
    this.sent.emit(packet);
    this.fromPhone.push({ packet, onSent });
  }

  /** Sends the phone a packet that did not come from the board. */
  notify(packet: string): void {
    this.central?.onPacket(packet);
  }

  private scheduleEvent(): void {
    this.cancelEvent = this.clock.radioAfter(this.intervalMs, () => {
      this.scheduleEvent();
      if (this.isStalled) return;
      if (this.isReachable) this.exchange();
      else if (this.clock.now() - this.lastContactAt >= SUPERVISION_MS) this.dropLink();
    });
  }

  private exchange(): void {
    this.lastContactAt = this.clock.now();
    for (const { packet, onSent } of this.fromPhone.splice(0, this.packetsPerEvent)) {
      // Not in write(), where the app would catch the error as a failed write.
      this.harmWatch.inspect(packet);
      this.carry(packet, 'toBoard');
      onSent();
    }
    for (let count = 0; count < this.packetsPerEvent; count++) {
      const packet = this.port.takeFromBoard(PACKET_BYTES);
      if (packet) this.carry(packet, 'toPhone');
    }
  }

  private carry(sent: string, direction: Direction): void {
    for (const packet of this.tamper(sent, direction)) {
      this.traffic.emit({ packet, direction });
      if (direction === 'toBoard') this.port.toBoard(packet);
      else this.notify(packet);
    }
  }
}
