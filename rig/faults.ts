import type { Tamper } from './radio/radioModule';
import type { Random } from './random';

type Fault = (packet: string, at: number, random: Random) => string[];

const splice = (packet: string, at: number, removed: number, added: string) =>
  packet.slice(0, at) + added + packet.slice(at + removed);

// Half of the stray bytes are ones that mean something in a line.
const strayByte = (random: Random) =>
  random.chance(0.5) ? random.pick([...'0123456789,\nDAWMK']) : String.fromCharCode(random.int(0, 255));

export const loseByte = (packet: string, at: number) => splice(packet, at, 1, '');

export const flipBit = (packet: string, at: number, bit: number) =>
  splice(packet, at, 1, String.fromCharCode(packet.charCodeAt(at) ^ (1 << bit)));

const FAULTS: Fault[] = [
  (packet, at) => [loseByte(packet, at)],
  (packet, at, random) => [flipBit(packet, at, random.int(0, 7))],
  (packet, at) => [splice(packet, at, 0, packet.charAt(at))],
  (packet, at, random) => [splice(packet, at, 0, strayByte(random))],
  () => [],
  (packet) => [packet, packet],
];

/** Damages packets in both directions, in each way that the link promises to survive. */
export class FaultInjector {
  injected = 0;
  remaining = 0;

  constructor(
    private readonly random: Random,
    private readonly share: number,
  ) {}

  tamper: Tamper = (packet) => {
    if (this.remaining === 0 || !this.random.chance(this.share)) return [packet];
    this.remaining--;
    this.injected++;
    return this.random.pick(FAULTS)(packet, this.random.int(0, packet.length - 1), this.random);
  };
}

/** Hides the question about abilities, so that app and sketch run on the spec's lines alone. */
export const withoutChecks: Tamper = (packet) => [packet.replace(/^a[0-9A-F]{4}\nV\n/, '')];
