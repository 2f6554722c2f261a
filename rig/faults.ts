import type { Direction, Tamper } from './radio/radioModule';
import type { Random } from './random';

type Fault = (packet: string, at: number, random: Random, oncoming: string) => string[];

const splice = (packet: string, at: number, removed: number, added: string) =>
  packet.slice(0, at) + added + packet.slice(at + removed);

// Half of the stray bytes are ones that mean something in a line.
const strayByte = (random: Random) =>
  random.chance(0.5) ? random.pick([...'0123456789,\nDAWMK']) : String.fromCharCode(random.int(0, 255));

export const loseByte = (packet: string, at: number) => splice(packet, at, 1, '');

export const flipBit = (packet: string, at: number, bit: number) =>
  splice(packet, at, 1, String.fromCharCode(packet.charCodeAt(at) ^ (1 << bit)));

const FAULTS = {
  lostByte: (packet, at) => [loseByte(packet, at)],
  flippedBit: (packet, at, random) => [flipBit(packet, at, random.int(0, 7))],
  repeatedByte: (packet, at) => [splice(packet, at, 0, packet.charAt(at))],
  strayByte: (packet, at, random) => [splice(packet, at, 0, strayByte(random))],
  lost: () => [],
  repeated: (packet) => [packet, packet],
  // Android keeps one value for a characteristic, so a write and a notification can replace each other.
  crossed: (_packet, _at, _random, oncoming) => (oncoming ? [oncoming] : []),
} satisfies Record<string, Fault>;

type FaultName = keyof typeof FAULTS;

/** Damages packets in both directions, in each way that the link promises to survive. */
export class FaultInjector {
  injected = 0;
  remaining = 0;
  private readonly latest: Record<Direction, string> = { toBoard: '', toPhone: '' };

  constructor(
    private readonly random: Random,
    private readonly share: number,
    private readonly kinds = Object.keys(FAULTS) as FaultName[],
  ) {}

  tamper: Tamper = (packet, direction) => {
    this.latest[direction] = packet;
    if (this.remaining === 0 || !this.random.chance(this.share)) return [packet];
    this.remaining--;
    this.injected++;
    const fault: Fault = FAULTS[this.random.pick(this.kinds)];
    const oncoming = this.latest[direction === 'toBoard' ? 'toPhone' : 'toBoard'];
    return fault(packet, this.random.int(0, packet.length - 1), this.random, oncoming);
  };
}

/** Hides the question about abilities, so that app and sketch run on the spec's lines alone. */
export const withoutChecks: Tamper = (packet) => [packet.replace(/^a[0-9A-F]{4}\nV\n/, '')];
