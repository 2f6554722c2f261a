// Seeded sequences of everything that can happen to a board and its phones, before the referee.
import * as fc from 'fast-check';
import { IS_WHOLE, SEED, TIME_LIMIT_MS } from '../support/runs';
import { isFake } from '../support/scene';
import { anySequence, play } from '../support/sequence';

test.each([
  ['the fake board', 'fake', 60],
  ['a basic sketch', 'basic', 20],
  ['the compiled sketch', 'uno', 1],
  ['the sketch of release 1.0.0', 'uno-1.0.0', 1],
  ['the sketch of release 1.1.0', 'uno-1.1.0', 1],
])(
  'the promises hold through any sequence on %s',
  (_, board, count) =>
    fc.assert(
      fc.asyncProperty(anySequence(board, isFake(board) ? 40 : IS_WHOLE ? 25 : 8), async (sequence) =>
        expect(await play(sequence)).toEqual([]),
      ),
      // Shrinking on the emulator would take minutes.
      { seed: SEED, numRuns: IS_WHOLE ? 20 * count : count, endOnFailure: !isFake(board) },
    ),
  TIME_LIMIT_MS,
);
