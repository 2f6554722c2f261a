import { createContext } from 'react';

// A fling reports on every frame, so a longer silence means that it has ended.
const AT_REST_MS = 150;

interface Touch {
  readonly isHeld: boolean;
  cancel(): void;
}

/** What the fingers on one list share: while it moves they work nothing, and while one holds it stays still. */
export class ScrollArea {
  private readonly touches = new Set<Touch>();
  private readonly listeners = new Set<() => void>();
  private offset = 0;
  private movedAt = -Infinity;

  isMoving = () => performance.now() - this.movedAt < AT_REST_MS;

  isLocked = () => [...this.touches].some((touch) => touch.isHeld);

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  scrolledTo(offset: number): void {
    if (offset === this.offset) return;
    this.offset = offset;
    this.movedAt = performance.now();
    this.cancelTouches();
  }

  cancelTouches = () => this.touches.forEach((touch) => touch.cancel());

  report(touch: Touch, isDown: boolean): void {
    if (isDown) this.touches.add(touch);
    else this.touches.delete(touch);
    this.listeners.forEach((listener) => listener());
  }
}

/** Inside one, every Touchable follows a finger of its own. */
export const ScrollAreaContext = createContext<ScrollArea | null>(null);
