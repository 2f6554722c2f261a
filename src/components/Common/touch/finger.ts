import { PointerType, type TouchData } from 'react-native-gesture-handler';
import type { ScrollArea } from './scrollArea';

// Phones start to scroll at 8 to 10 points.
const SCROLL_SLOP = 8;
// A thumb that sets out to scroll often drifts sideways first.
const DRAG_SLOP = 16;
// It may still turn into a scroll until it has come this far, or has rested this long.
const SURE_DRAG = { across: 36, moreAcrossThanDown: 26, restMs: 250 };
const HOLD_DELAY_MS = 80;
// A thumb that holds may wander off its button by this much.
const HOLD_REACH = 100;

export interface FingerHandlers {
  /** At once and for every finger, whatever the touch turns out to be. */
  onLand?(): void;
  onTap?(x: number): void;
  onDrag?(x: number): void;
  /** Every true is followed by a false, however the touch ends. */
  onHold?(isHeld: boolean): void;
  /** How long the finger rests before it holds. */
  holdDelayMs?: number;
}

/** Decides whether the first touch on one control is a tap, a drag, a hold, or belongs to the scrolling list. */
export class Finger {
  isHeld = false;
  private handlers: FingerHandlers | null = null;
  private pointer = PointerType.TOUCH;
  private start: TouchData | null = null;
  private last: TouchData | null = null;
  private isDragging = false;
  private holdTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly area: ScrollArea,
    private readonly showPressed: (isPressed: boolean) => void,
  ) {}

  /** Null disables the control. */
  setHandlers(handlers: FingerHandlers | null): void {
    if (!handlers) this.cancel();
    this.handlers = handlers;
  }

  down([touch]: TouchData[], pointer: PointerType): void {
    const stopsScroll = pointer !== PointerType.MOUSE && pointer !== PointerType.KEY && this.area.isMoving();
    if (!touch || !this.handlers || stopsScroll) return;
    // A held key repeats under the same id.
    if (touch.id !== this.start?.id) this.handlers.onLand?.();
    if (this.start) return;
    this.start = touch;
    this.pointer = pointer;
    this.area.report(this, true);
    this.showPressed(true);
    const { onHold, holdDelayMs = HOLD_DELAY_MS } = this.handlers;
    if (onHold) this.holdTimer = setTimeout(() => this.hold(), holdDelayMs);
  }

  move(touches: TouchData[]): void {
    const touch = this.ownOf(touches);
    if (!touch || !this.start) return;
    this.last = touch;
    const { across, down } = this.travel;
    if (!this.handlers?.onDrag) {
      if (this.isHeld ? Math.hypot(across, down) > HOLD_REACH : down > SCROLL_SLOP || across > DRAG_SLOP)
        this.cancel();
      return;
    }
    if (this.isDragging) return this.drag();
    if (down > Math.max(this.isHeld ? DRAG_SLOP : SCROLL_SLOP, across / 2)) return this.cancel();
    if (!this.isHeld && across <= DRAG_SLOP) return;
    if (!this.isHeld) this.hold();
    clearTimeout(this.holdTimer);
    if (across > SURE_DRAG.across && across - down > SURE_DRAG.moreAcrossThanDown) this.drag();
    else this.holdTimer = setTimeout(() => this.dragIfSideways(), SURE_DRAG.restMs);
  }

  up(touches: TouchData[]): void {
    const touch = this.ownOf(touches);
    if (!touch) return;
    this.move(touches);
    this.dragIfSideways();
    if (this.start && !this.isHeld) {
      if (this.handlers?.onHold) this.hold();
      else this.handlers?.onTap?.(touch.x);
    }
    this.cancel();
  }

  /** A key that is lifted in another window is never heard of. */
  blur(): void {
    if (this.pointer === PointerType.KEY) this.cancel();
  }

  cancel(): void {
    if (!this.start) return;
    const wasHeld = this.isHeld;
    clearTimeout(this.holdTimer);
    this.start = null;
    this.isHeld = this.isDragging = false;
    this.area.report(this, false);
    this.showPressed(false);
    if (wasHeld) this.handlers?.onHold?.(false);
  }

  private hold(): void {
    this.isHeld = true;
    this.area.report(this, true);
    this.handlers?.onHold?.(true);
  }

  private dragIfSideways(): void {
    const { across, down } = this.travel;
    if (this.isHeld && !this.isDragging && down <= across / 2) this.drag();
  }

  private drag(): void {
    this.isDragging = true;
    if (this.last) this.handlers?.onDrag?.(this.last.x);
  }

  private get travel() {
    const along = (axis: 'absoluteX' | 'absoluteY') =>
      this.last && this.start ? Math.abs(this.last[axis] - this.start[axis]) : 0;
    return { across: along('absoluteX'), down: along('absoluteY') };
  }

  private ownOf(touches: TouchData[]): TouchData | undefined {
    return touches.find(({ id }) => id === this.start?.id);
  }
}
