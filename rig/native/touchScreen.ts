// Delivers touches as React Native 0.86 does: JSTouchDispatcher and TouchesHelper, or RCTSurfaceTouchHandler.
import type { Phone } from '../phone/phone';
import type { Fabric } from './fabric';
import { firstFreeId, type Gestures, type Pointer } from './gestures';
import { sizeOf, topOf, type View } from './views';

export interface Touch {
  move(dx: number, dy: number): void;
  lift(): void;
}

/** Every touch is told twice: by Gesture Handler, and then by React Native itself. */
export class TouchScreen {
  private pointers: Pointer[] = [];
  /** Where a finger last landed on an untouched screen. */
  private firstTarget: View | null = null;

  constructor(
    private readonly phone: Phone,
    private readonly fabric: Fabric,
    private readonly gestures: Gestures,
  ) {}

  /** Lands that share of the way across the view. */
  land(view: View, across = 0.5): Touch {
    const { width, height } = sizeOf(view);
    const start = { x: width * across, y: height / 2 };
    const pointer = { id: firstFreeId(this.pointers.map(({ id }) => id)), view, ...start };
    if (this.pointers.length === 0) this.firstTarget = view;
    this.pointers.push(pointer);
    this.gestures.down(pointer, this.fabric.shown);
    this.tell('topTouchStart', [pointer]);
    return {
      move: (dx, dy) => {
        pointer.x += dx;
        pointer.y += dy;
        this.gestures.move(pointer, Math.hypot(pointer.x - start.x, pointer.y - start.y));
        this.tell('topTouchMove', this.phone.os === 'android' ? this.pointers : [pointer]);
      },
      lift: () => {
        this.pointers = this.pointers.filter((other) => other !== pointer);
        this.gestures.up(pointer);
        this.tell('topTouchEnd', [pointer]);
      },
    };
  }

  /** The system takes every finger, as for a gesture of its own. */
  cancel(): void {
    const pointers = this.pointers.splice(0);
    for (const pointer of pointers) this.gestures.cancel(pointer);
    this.tell('topTouchCancel', pointers);
  }

  /**
   * A screen reader's double tap. TalkBack clicks the view, as a hardware key does. VoiceOver asks the
   * view to act, and taps its middle if it has no way to.
   */
  activate(view: View): void {
    if (this.phone.os === 'android') {
      if (view.props.focusable) this.fabric.send(view, 'topClick');
    } else if (view.props.onAccessibilityTap) this.fabric.send(view, 'topAccessibilityTap');
    else this.land(view).lift();
  }

  /** Android gives every finger the first one's target, even after that one has lifted. */
  private targetOf({ view }: Pointer): View {
    return (this.phone.os === 'android' && this.firstTarget) || view;
  }

  private tell(type: string, changed: Pointer[]): void {
    const dataOf = (pointer: Pointer) => {
      const target = this.targetOf(pointer);
      const pageY = topOf(pointer.view) + pointer.y;
      return {
        identifier: pointer.id,
        target: target.tag,
        pageX: pointer.x,
        pageY,
        locationX: pointer.x,
        locationY: pageY - topOf(target),
        timestamp: this.phone.clock.now(),
      };
    };
    const lists = { touches: this.pointers.map(dataOf), changedTouches: changed.map(dataOf) };
    for (const pointer of changed)
      this.fabric.send(this.targetOf(pointer), type, { ...dataOf(pointer), ...lists });
  }
}
