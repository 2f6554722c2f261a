import { isOn } from './pins';
import type { PinSetup, Tally } from './types';

/** A board's own count of one input's edges. */
export interface Count {
  edges: number;
  level: number;
  /** Null if the pin has never chattered. */
  edgesSinceChatter: number | null;
  restarts: number;
  gaps: number;
}

/** Adds what the board has counted since it was last asked. Returns the same object if that is nothing. */
export function afterCount(
  setup: PinSetup,
  tally: Tally | null,
  count: Count,
  epoch: number,
  lastEdgeAt: string,
): Tally {
  const { edges, level, edgesSinceChatter, restarts, gaps } = count;
  const changedAt = edges > 0 ? lastEdgeAt : (tally?.changedAt ?? null);
  if (!tally) return { count: 0, isLowerBound: false, changedAt, edges, epoch, restarts, gaps };
  const continues = tally.epoch === epoch && tally.restarts === restarts && edges >= tally.edges;
  const newEdges = continues ? edges - tally.edges : edges;
  const isUnbroken = continues && tally.gaps === gaps;
  if (isUnbroken && newEdges === 0) return tally;
  // Edges alternate, and the last one led to the present level.
  const activations = Math.floor((newEdges + Number(isOn(setup, level))) / 2);
  const isLowerBound = tally.isLowerBound || !isUnbroken || (edgesSinceChatter ?? Infinity) < newEdges;
  return { count: tally.count + activations, isLowerBound, changedAt, edges, epoch, restarts, gaps };
}

export const fromZero = (tally: Tally): Tally => ({ ...tally, count: 0, isLowerBound: false });

type Counted = Pick<PinSetup, 'mode' | 'pullUp' | 'activeLow'>;

export function tallyAfterEdit(before: Counted, after: Counted, tally: Tally | null): Tally | null {
  if (!tally || before.mode !== after.mode || before.pullUp !== after.pullUp) return null;
  return before.activeLow === after.activeLow ? tally : fromZero(tally);
}
