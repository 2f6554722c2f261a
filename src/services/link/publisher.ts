import type { PinMemory, PinView } from '../../model/types';
import type { LinkOwner, Remembered } from './news';
import type { Pin } from './pins/pin';

interface Published {
  view: PinView;
  memory: PinMemory;
  seenAt: number | null;
}

const SEEN: PinView['status'][] = ['confirmed', 'sent', 'undriven', 'running'];

// This runs for every pin after every line, so it allocates nothing.
function isSubset<Flat extends object>(one: Flat, other: Flat): boolean {
  for (const key in one) if (one[key] !== other[key]) return false;
  return true;
}

const isSame = <Flat extends object>(one: Flat, other?: Flat) =>
  one === other || (other !== undefined && isSubset(one, other) && isSubset(other, one));

/** Tells the store what has changed in the pins' views and memories. */
export class Publisher {
  private readonly published = new WeakMap<Pin, Published>();

  constructor(private readonly owner: LinkOwner) {}

  /** With `isFull`, unchanged memories are published too, to update when each was last seen. */
  publish(
    pins: Pin[],
    board: { isSilent: boolean; isPaused: boolean; lastReplyAt: number },
    now: number,
    isFull = false,
  ): void {
    const views: Record<string, PinView> = {};
    const memories: Record<string, Remembered> = {};
    const { isSilent, isPaused, lastReplyAt } = board;
    for (const pin of pins) {
      const { memory, setup } = pin;
      const before = this.published.get(pin);
      // Keep the last view, or a reply that ends the link would make a stale value look live.
      let view = isFull && before ? before.view : pin.view(isSilent);
      if (isPaused && view.status === 'silent') view = { ...view, status: 'waiting' };
      const isNewReport = before !== undefined && memory.seen.value !== before.memory.seen.value;
      const seenAt =
        SEEN.includes(view.status) || (isNewReport && !isFull) ? lastReplyAt : (before?.seenAt ?? null);
      this.published.set(pin, { view, memory, seenAt });
      if (!isSame(view, before?.view)) views[setup.pinKey] = view;
      if (isFull || memory !== before?.memory)
        memories[setup.pinKey] = { memory, seenMsAgo: seenAt === null ? null : now - seenAt };
    }
    if (Object.keys(memories).length > 0) this.owner.tell({ type: 'memories', memories });
    if (Object.keys(views).length > 0) this.owner.tell({ type: 'views', views });
  }
}
