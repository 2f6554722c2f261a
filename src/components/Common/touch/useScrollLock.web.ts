import { useEffect } from 'react';
import type { ScrollArea } from './scrollArea';

/** A browser settles at a touch's start whether it may scroll. After that only refusing its moves stops it. */
export function useScrollLock(area: ScrollArea): { scrollEnabled?: boolean } {
  useEffect(() => {
    const refuse = (event: TouchEvent) => area.isLocked() && event.cancelable && event.preventDefault();
    document.addEventListener('touchmove', refuse, { passive: false });
    return () => document.removeEventListener('touchmove', refuse);
  }, [area]);
  return {};
}
