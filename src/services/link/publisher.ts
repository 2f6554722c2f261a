import type { PinMemory, PinView } from '../../model/types';
import type { Pin } from './pins/pin';

export interface Remembered {
  memory: PinMemory;
  /** Null if the board has not shown the pin's value on this link. */
  seenMsAgo: number | null;
}

export interface PublisherListener {
  onViews(views: Record<string, PinView>): void;
  onRemember(pins: Record<string, Remembered>): void;
}

interface Told {
  view: PinView;
  memory: PinMemory;
  seenAt: number | null;
}

const SEEN: PinView['status'][] = ['confirmed', 'sent', 'undriven'];

// This runs for every pin after every line, so it builds nothing.
function isWithin<Flat extends object>(one: Flat, other: Flat): boolean {
  for (const key in one) if (one[key] !== other[key]) return false;
  return true;
}

const isSame = <Flat extends object>(one: Flat, other?: Flat) =>
  one === other || (other !== undefined && isWithin(one, other) && isWithin(other, one));

/** Tells the store what has changed in the pins' views and memories. */
export class Publisher {
  private readonly told = new WeakMap<Pin, Told>();

  constructor(private readonly listener: PublisherListener) {}

  /** With `isFull`, every memory goes out, to date it. */
  publish(pins: Pin[], board: { isSilent: boolean; lastReplyAt: number }, now: number, isFull = false): void {
    const views: Record<string, PinView> = {};
    const memories: Record<string, Remembered> = {};
    const { isSilent, lastReplyAt } = board;
    for (const pin of pins) {
      const { memory, setup } = pin;
      const view = pin.view(isSilent);
      const before = this.told.get(pin);
      const isNewReport = before !== undefined && memory.reported !== before.memory.reported;
      const seenAt =
        SEEN.includes(view.status) || (isNewReport && !isFull) ? lastReplyAt : (before?.seenAt ?? null);
      this.told.set(pin, { view, memory, seenAt });
      if (!isSame(view, before?.view)) views[setup.pinKey] = view;
      if (isFull || !isSame(memory, before?.memory))
        memories[setup.pinKey] = { memory, seenMsAgo: seenAt === null ? null : now - seenAt };
    }
    if (Object.keys(memories).length > 0) this.listener.onRemember(memories);
    if (Object.keys(views).length > 0) this.listener.onViews(views);
  }
}
