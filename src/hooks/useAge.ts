import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useTicks } from './useTicks';

dayjs.extend(relativeTime);

const REFRESH_MS = 20_000;

/** How long ago that was, in words that stay up to date. */
export function useAge(isoTime: string | null | undefined): string | null {
  useTicks(isoTime ? REFRESH_MS : null);
  // Shortened to one line of a tile, which would otherwise change height as the board connects.
  return isoTime ? dayjs(isoTime).fromNow().replace('a few ', '') : null;
}
