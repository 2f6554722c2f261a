import { ANALOG_MAX } from '../../model/pins';
import type { Count } from '../../model/tally';
import { FEATURES, type Abilities, type Feature, type HeldPin } from '../../model/types';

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
  | {
      kind: 'summary';
      epoch: number;
      isHeldOff: boolean;
      digests: { ofPins: number; ofLastValues: number } | null;
    }
  | { kind: 'table'; from: string; rows: HeldPin[] }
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

const ROW = /,([0-9A-F]{1,6})(?::(\d{1,3}))?(\/(\d{1,3})?(\*)?)?/g;

const numberOrNull = (digits: string | undefined) => (digits ? Number(digits) : null);

const rowsIn = (text: string) =>
  Array.from(text.matchAll(ROW), ([, setup = '', value, isUnwritten, last, isMine]): HeldPin => ({
    setup: parseInt(setup, 16),
    value: numberOrNull(value),
    ...(isUnwritten && { last: { value: numberOrNull(last), isMine: Boolean(isMine) } }),
  }));

/** Each hex digit stands for four pins, from D2 up and from its lowest bit. */
const pinsInMask = (digits = '') =>
  [...digits].flatMap((digit, place) =>
    [0, 1, 2, 3].flatMap((bit) => ((parseInt(digit, 16) >> bit) & 1 ? [`D${2 + 4 * place + bit}`] : [])),
  );

type Rule = [RegExp, (...fields: string[]) => Report | null];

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
    extensible(/T,(D\d{1,2}),(\d),(\d{1,8})/),
    (pinKey, serial, msLeft) => ({
      kind: 'pulse',
      pinKey,
      value: null,
      serial: Number(serial),
      msLeft: Number(msLeft),
    }),
  ],
  [
    extensible(/Y,(\d{1,10}),(\d{1,10})(?:,(\d{1,5}))?(?:,R(\d{1,5}))?(?:,G(\d{1,5}))?/),
    (edgesAndLevel, seconds, sinceChatter, restarts, gaps) => ({
      kind: 'count',
      edges: Math.floor(Number(edgesAndLevel) / 2),
      level: Number(edgesAndLevel) % 2,
      secondsAgo: Number(seconds),
      edgesSinceChatter: numberOrNull(sinceChatter),
      restarts: Number(restarts),
      gaps: Number(gaps),
    }),
  ],
  [
    extensible(/S,([0-9A-F]{8})(?:,([0-9A-F]{16}))?/),
    (identity, challenge) => ({ kind: 'identity', identity, challenge: challenge || null }),
  ],
  [
    extensible(/J,(\d{1,4})(?:,([01]),([0-9A-F]{8}),([0-9A-F]{8}))?/),
    (epoch, isHeldOff, ofPins, ofLastValues) => ({
      kind: 'summary',
      epoch: Number(epoch),
      isHeldOff: isHeldOff === '1',
      digests: ofPins ? { ofPins: parseInt(ofPins, 16), ofLastValues: parseInt(ofLastValues, 16) } : null,
    }),
  ],
  [
    new RegExp(`^C,(D\\d{1,2})((?:${ROW.source})+)$`),
    (from, rows) => ({ kind: 'table', from, rows: rowsIn(rows) }),
  ],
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
        ownCodePins: pinsInMask(/,T([0-9A-F]+)/.exec(more)?.[1]),
      },
    }),
  ],
];

/** Null for a malformed line. */
export function parseReport(line: string): Report | null {
  for (const [pattern, build] of RULES) {
    const match = pattern.exec(line);
    if (match) return build(...match.slice(1).map((field = '') => field));
  }
  return null;
}
