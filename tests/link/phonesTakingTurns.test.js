import { IS_WHOLE, SEED, TIME_LIMIT_MS } from '../support/runs';
import { takeTurns } from '../support/turns';

const onFake = Array.from({ length: IS_WHOLE ? 30 : 1 }, (_, index) => [
  'fake',
  200,
  SEED + index,
  index % 2 > 0,
]);

// An Uno's chip at half the speed: twice as fast to emulate, and no easier for the sketch.
test.each([...onFake, ['pro8', IS_WHOLE ? 200 : 4, SEED, true]])(
  'on %s, no pin moves unasked in %i turns of two phones and own code (seed %i, locked: %s)',
  async (board, turns, seed, isLocked) => {
    const { amiss, counts } = await takeTurns({ board, seed, turns, isLocked });
    if (IS_WHOLE) process.stdout.write(`${board}, seed ${seed}: ${JSON.stringify(counts)}\n`);
    expect([amiss, counts.turns]).toEqual([[], turns]);
  },
  TIME_LIMIT_MS,
);
