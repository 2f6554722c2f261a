import { setTimeout } from 'node:timers/promises';
import type { EmulatedClock } from '../emulatedClock';

const SHORTEST_STEP_MS = 5;
const LONGEST_STEP_MS = 20;

/**
 * Runs the clock against real time until the returned function is called. Time that a busy computer loses
 * is not made up: in a burst the sketch would count a silence that the app never had the chance to break.
 */
export function runInRealTime(clock: EmulatedClock): () => Promise<void> {
  let isRunning = true;
  const run = async () => {
    let last = performance.now();
    while (isRunning) {
      if (performance.now() - last < SHORTEST_STEP_MS) await setTimeout(SHORTEST_STEP_MS);
      const now = performance.now();
      await clock.run(Math.min(now - last, LONGEST_STEP_MS));
      last = now;
    }
  };
  const finished = run();
  return () => {
    isRunning = false;
    return finished;
  };
}
