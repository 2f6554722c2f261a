// Seeded sequences of everything that can happen to a link, with each tile held against its pin throughout.
// SEED=7 RUNS=10 explores another seed, with ten times as many sequences.
import * as fc from 'fast-check';
import { anySequence, play } from '../support/sequence';

const SEED = Number(process.env.SEED ?? 20270106);
const RUNS = Number(process.env.RUNS ?? 1);
const isEmulated = (board) => board.startsWith('uno');

test.each([
  ['the fake board', 'fake', 100],
  ['a basic sketch', 'basic', 50],
  ['the compiled sketch', 'uno', 1],
  ['the sketch of release 1.0.0', 'uno-1.0.0', 1],
  ['the sketch of release 1.1.0', 'uno-1.1.0', 1],
])('the promises hold through any sequence on %s', (_, board, count) =>
  fc.assert(
    fc.asyncProperty(anySequence(board, isEmulated(board) ? 12 : 30), async (sequence) =>
      expect(await play(sequence)).toEqual([]),
    ),
    // Shrinking on the emulator would take minutes.
    { seed: SEED, numRuns: count * RUNS, endOnFailure: isEmulated(board) },
  ),
);
