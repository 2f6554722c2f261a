import { ANALOG_MAX } from './pins';
import type { AnalogSample } from './types';

export interface TracePoint extends AnalogSample {
  followsGap: boolean;
}

/** The time that a full window takes at the pace of those readings, or null if they show no pace. */
export function spanOf(points: TracePoint[], windowSize: number): number | null {
  let total = 0;
  let steps = 0;
  points.forEach(({ t, followsGap }, index) => {
    if (index === 0 || followsGap) return;
    total += t - (points[index - 1]?.t ?? t);
    steps++;
  });
  return total > 0 ? (total / steps) * (windowSize - 1) : null;
}

/** An SVG path in the data's own units: ms before the newest reading across, and counts down from the top. */
export function pathOf(points: TracePoint[]): string {
  const newest = points.at(-1)?.t ?? 0;
  return points
    .map(
      ({ t, value, followsGap }, index) =>
        `${index && !followsGap ? 'L' : 'M'}${t - newest} ${ANALOG_MAX - value}`,
    )
    .join('');
}
