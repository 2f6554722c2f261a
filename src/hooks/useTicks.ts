import { useEffect, useReducer } from 'react';

/** Renders again at that interval, or never for null. */
export function useTicks(intervalMs: number | null): void {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (intervalMs === null) return;
    const timer = setInterval(refresh, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
