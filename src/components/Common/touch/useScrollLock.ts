import { useSyncExternalStore } from 'react';
import type { ScrollArea } from './scrollArea';

/** Props that keep a list still while a finger holds one of its controls. */
export function useScrollLock(area: ScrollArea): { scrollEnabled?: boolean } {
  return { scrollEnabled: !useSyncExternalStore(area.subscribe, area.isLocked) };
}
