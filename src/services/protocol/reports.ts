import { ANALOG_MAX } from '../../model/pins';
import type { Count } from '../../model/tally';
import { FEATURES, type Abilities, type Feature } from '../../model/types';

export type Reading =
  | { kind: 'level' | 'value'; pinKey: string; value: number }
  | { kind: 'undriven'; pinKey: string; value: null }
  | { kind: 'pulse'; pinKey: string; value: null; serial: number; msLeft: number };

export type Report =
  | Reading
  | { kind: 'hello'; board: string }
  | { kind: 'error'; text: string }
  | { kind: 'opened'; board: string; fresh: boolean; abilities: Abilities }
  | { kind: 'identity'; identity: string; challenge: string | null }
  | { kind: 'done'; options: number }
  | ({ kind: 'count'; secondsAgo: number } & Count)
  | { kind: 'epoch'; epoch: number }
  | { kind: 'beat'; nextPush: number }
  | { kind: 'closed'; fresh: boolean };

export const FLAG = {
  fresh: 1,
  lowVoltage: 2,
  servoFailSafe: 4,
  pulse: 8,
  allOff: 16,
  counts: 32,
  identity: 64,
  lock: 128,
  locked: 256,
  setups: 512,
} as const;

// A later sketch may add fields to the end of these replies.
const extensible = (shape: RegExp) => new RegExp(`^${shape.source}((?:,[^,]*)*)$`);

const offers = (flags: number, feature: Feature) => feature === 'checks' || (flags & FLAG[feature]) !== 0;

type Rule = [RegExp, (first: string, second: string, third: string) => Report | null];

const RULES: Rule[] = [
  [/^E,([ -~]+)$/, (text) => ({ kind: 'error', text })],
  // Not anchored: a module's own notice, such as OK+CONN, has no line end and can run into it.
  [/OK,(\w{1,16})$/, (board) => ({ kind: 'hello', board })],
  [/^D,(D\d{1,2}),([01])$/, (pinKey, level) => ({ kind: 'level', pinKey, value: Number(level) })],
  [
    /^A,([AD]\d{1,2}),(\d{1,4})$/,
    (pinKey, value) => (Number(value) <= ANALOG_MAX ? { kind: 'value', pinKey, value: Number(value) } : null),
  ],
  [extensible(/K(?:,(\d{1,3}))?/), (options) => ({ kind: 'done', options: Number(options) })],
  [extensible(/U,(D\d{1,2})/), (pinKey) => ({ kind: 'undriven', pinKey, value: null })],
  [
    extensible(/T,(D\d{1,2}),(\d),(\d{1,5})/),
    (pinKey, serial, msLeft) => ({
      kind: 'pulse',
      pinKey,
      value: null,
      serial: Number(serial),
      msLeft: Number(msLeft),
    }),
  ],
  [
    extensible(/Y,(\d{1,10}),(\d{1,10})(?:,(\d{1,5}))?/),
    (edgesAndLevel, seconds, sinceChatter) => ({
      kind: 'count',
      edges: Math.floor(Number(edgesAndLevel) / 2),
      level: Number(edgesAndLevel) % 2,
      secondsAgo: Number(seconds),
      edgesSinceChatter: sinceChatter ? Number(sinceChatter) : null,
    }),
  ],
  [
    extensible(/S,([0-9A-F]{8})(?:,([0-9A-F]{16}))?/),
    (identity, challenge) => ({ kind: 'identity', identity, challenge: challenge || null }),
  ],
  [extensible(/J,(\d{1,4})/), (epoch) => ({ kind: 'epoch', epoch: Number(epoch) })],
  [extensible(/B,(\d)/), (nextPush) => ({ kind: 'beat', nextPush: Number(nextPush) })],
  [extensible(/Z,([01])/), (fresh) => ({ kind: 'closed', fresh: fresh === '1' })],
  [
    extensible(/V,(\w{1,16}),(\d{1,5})/),
    (board, flags, more) => ({
      kind: 'opened',
      board,
      fresh: (Number(flags) & FLAG.fresh) !== 0,
      abilities: {
        features: FEATURES.filter((feature) => offers(Number(flags), feature)),
        isLocked: (Number(flags) & FLAG.locked) !== 0,
        lowVoltage: (Number(flags) & FLAG.lowVoltage) !== 0,
        radioPins: more.split(',').filter((field) => /^D\d{1,2}$/.test(field)),
      },
    }),
  ],
];

/** Null for a malformed line. */
export function parseReport(line: string): Report | null {
  for (const [pattern, build] of RULES) {
    const match = pattern.exec(line);
    if (match) return build(match[1] ?? '', match[2] ?? '', match[3] ?? '');
  }
  return null;
}
