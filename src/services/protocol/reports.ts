import { ANALOG_MAX } from '../../model/pins';
import type { Abilities } from '../../model/types';

export type Report =
  | { kind: 'hello'; board: string }
  | { kind: 'level' | 'value'; pinKey: string; value: number }
  | { kind: 'error'; text: string }
  | { kind: 'opened'; board: string; fresh: boolean; abilities: Abilities }
  | { kind: 'done'; options: number }
  | { kind: 'undriven'; pinKey: string }
  | { kind: 'beat'; nextPush: number }
  | { kind: 'closed'; fresh: boolean };

export const FLAG = { fresh: 1, lowVoltage: 2 } as const;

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
  [/^K(?:,(\d{1,3}))?$/, (options) => ({ kind: 'done', options: Number(options) })],
  [/^U,(D\d{1,2})$/, (pinKey) => ({ kind: 'undriven', pinKey })],
  [/^B,(\d)$/, (nextPush) => ({ kind: 'beat', nextPush: Number(nextPush) })],
  [/^Z,([01])$/, (fresh) => ({ kind: 'closed', fresh: fresh === '1' })],
  [
    /^V,(\w{1,16}),(\d{1,3})((?:,D\d{1,2})*)$/,
    (board, flags, radioPins) => ({
      kind: 'opened',
      board,
      fresh: (Number(flags) & FLAG.fresh) !== 0,
      abilities: {
        checked: true,
        lowVoltage: (Number(flags) & FLAG.lowVoltage) !== 0,
        radioPins: radioPins.split(',').slice(1),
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
