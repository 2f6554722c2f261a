import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useEffect, useReducer } from 'react';

dayjs.extend(relativeTime);

const REFRESH_MS = 20_000;

/** How long ago that was, in words that stay up to date. */
export function useAge(isoTime: string | null | undefined): string | null {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const isTicking = Boolean(isoTime);
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [isTicking]);
  // Shortened to one line of a tile, which would otherwise change height as the board connects.
  return isoTime ? dayjs(isoTime).fromNow().replace('a few ', '') : null;
}
