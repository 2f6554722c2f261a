// Stands in for the native half of react-native-gesture-handler 2.32, with the habits that its source shows.
import type { Phone } from '../phone/phone';
import type { Engine } from './engine';
import { allIn, topOf, type View } from './views';

/** A finger on the screen. */
export interface Pointer {
  id: number;
  /** Where it landed. The position is counted from this view's corner. */
  view: View;
  x: number;
  y: number;
}

interface Handler {
  tag: number;
  kind: string;
  config: { needsPointerData?: boolean; minDist?: number };
  viewTag?: number;
  /** The fingers that it follows, with the id that it gives each. */
  ids: Map<Pointer, number>;
}

const STATE = { undetermined: 0, failed: 1, began: 2, cancelled: 3 };
const TOUCHES = { down: 1, move: 2, up: 3, cancel: 4 };
const FINGER = 0;
const LONG_PRESS = 'LongPressGestureHandler';
const PAN = 'PanGestureHandler';
const USUAL_SLOP = 8;

export function firstFreeId(taken: number[]): number {
  let id = 0;
  while (taken.includes(id)) id++;
  return id;
}

/** Gestures that watch and never become active. Each gets only the fingers that land on its own view. */
export class Gestures {
  private readonly handlers = new Map<number, Handler>();

  constructor(
    private readonly os: Phone['os'],
    private readonly emit: Engine['emit'],
  ) {}

  readonly module = {
    install: () => true,
    createGestureHandler: (kind: string, tag: number, config: Handler['config']) =>
      void this.handlers.set(tag, { tag, kind, config, ids: new Map() }),
    updateGestureHandler: (tag: number, config: Handler['config']) => this.change(tag, { config }),
    attachGestureHandler: (tag: number, viewTag: number) => this.change(tag, { viewTag }),
    dropGestureHandler: (tag: number) => void this.handlers.delete(tag),
  };

  down(pointer: Pointer, shown: View[]): void {
    for (const handler of [...this.handlers.values()]) {
      if (!allIn(shown.filter(({ tag }) => tag === handler.viewTag)).includes(pointer.view)) continue;
      const { kind, ids } = handler;
      if (kind !== LONG_PRESS && kind !== PAN) throw new Error(`A ${kind} is not modelled`);
      ids.set(pointer, this.os === 'android' ? pointer.id : firstFreeId([...ids.values()]));
      const begin = () => ids.size === 1 && this.tellState(handler, STATE.undetermined, STATE.began);
      if (this.os === 'android') begin();
      this.tellTouches(handler, TOUCHES.down, [pointer]);
      if (this.os === 'ios') begin();
      if (kind === LONG_PRESS && ids.size > 1) this.finish(handler, STATE.failed);
    }
  }

  move(pointer: Pointer, distance: number): void {
    for (const handler of this.following(pointer)) {
      if (handler.kind === PAN && distance >= (handler.config.minDist ?? USUAL_SLOP))
        throw new Error('An active gesture is not modelled');
      this.tellTouches(handler, TOUCHES.move, [pointer]);
    }
  }

  up(pointer: Pointer): void {
    for (const handler of this.following(pointer)) {
      this.tellTouches(handler, TOUCHES.up, [pointer]);
      handler.ids.delete(pointer);
      if (handler.ids.size === 0) this.finish(handler, STATE.failed);
    }
  }

  cancel(pointer: Pointer): void {
    for (const handler of this.following(pointer)) this.finish(handler, STATE.cancelled);
  }

  private change(tag: number, changes: Partial<Handler>): void {
    Object.assign(this.handlers.get(tag) ?? {}, changes);
  }

  private following(pointer: Pointer): Handler[] {
    return [...this.handlers.values()].filter(({ ids }) => ids.has(pointer));
  }

  /** It hears no more of the fingers that are still down. */
  private finish(handler: Handler, state: number): void {
    if (handler.ids.size > 0) this.tellTouches(handler, TOUCHES.cancel, [...handler.ids.keys()]);
    handler.ids.clear();
    this.tellState(handler, STATE.began, state);
  }

  private tellState({ tag }: Handler, oldState: number, state: number): void {
    this.emit('onGestureHandlerStateChange', { handlerTag: tag, oldState, state, pointerType: FINGER });
  }

  private tellTouches({ tag, config, ids }: Handler, eventType: number, changed: Pointer[]): void {
    if (!config.needsPointerData) return;
    const dataOf = (pointer: Pointer) => {
      const { x, y, view } = pointer;
      return { id: ids.get(pointer), x, y, absoluteX: x, absoluteY: topOf(view) + y };
    };
    this.emit('onGestureHandlerEvent', {
      handlerTag: tag,
      state: STATE.began,
      eventType,
      pointerType: FINGER,
      changedTouches: changed.map(dataOf),
      allTouches: [...ids.keys()].map(dataOf),
    });
  }
}
