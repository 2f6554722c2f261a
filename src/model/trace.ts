import { ANALOG_MAX } from './pins';
import type { AnalogSample } from './types';

export interface TracePoint extends AnalogSample {
  followsGap: boolean;
}

/** The time that a full window takes at the pace of those readings, or null if they show no pace. */
export function spanOf(points: TracePoint[], windowSize: number): number | null {
  const steps = points
    .slice(1)
    .flatMap(({ t, followsGap }, index) => (followsGap ? [] : [t - (points[index]?.t ?? t)]));
  const total = steps.reduce((sum, step) => sum + step, 0);
  return total > 0 ? (total / steps.length) * (windowSize - 1) : null;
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
