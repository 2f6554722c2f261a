import { whyLeftUnlocked } from '../model/lock';
import { mayBeOn } from '../model/memory';
import { isWritable, listOf } from '../model/pins';
import type { PinConfig, Reason, SavedBoard } from '../model/types';
import { noticeRaised } from '../reducers/notice';
import type { Clock } from '../services/clock';
import type { TakeOver } from '../services/connection/owner';
import type { StoreAccess } from './environment';

// The same error is shown again only after this long without it.
const REPEAT_ERROR_MS = 10_000;
// One toast replaces another, so sentences within this time share a toast.
const TOGETHER_MS = 1000;

const SENTENCES = {
  adopted: (pins) => `The set-up of ${pins} was taken over from the board.`,
  editDropped: (pins) => `The board has a newer set-up of ${pins}, so your edit was dropped.`,
  pulseUnknown: (pins) => `The pulse of ${pins} may or may not have happened.`,
  failSafe: (pins) => `The fail-safe turned off ${pins} because the link had stopped.`,
  stoppedLate: (pins) => `The board had no fail-safe for ${pins}, which kept running until now.`,
  restarted: (pins) => `The restart left ${pins} off.`,
  notCarriedOut: (pins) => `The request for ${pins} did not reach the board in time.`,
  unconfirmed: (pins) => `The last request for ${pins} was never confirmed.`,
  changedOnBoard: (pins) => `Something other than this phone changed ${pins}.`,
} satisfies Record<string, (pins: string) => string>;

const LEFT_UNLOCKED = {
  usedBefore: 'The board was left unlocked, since others may be using it. Edit board can lock it.',
  forbidden: 'The board was left unlocked, since its sketch has ALLOW_LOCK 0.',
  oldSketch: 'The board was left unlocked, since its sketch has no lock.',
};

const LOCKED = 'The board is locked. For a spare key, use Copy set-up in Edit board, and include the key.';

type Topic = keyof typeof SENTENCES;

function sentencesFor(pins: [PinConfig, Topic | 'pulsed' | null][]): string[] {
  const labelsFor = (topic: Topic) => pins.flatMap(([{ label }, own]) => (own === topic ? [label] : []));
  const topics = new Set(pins.flatMap(([, topic]) => (topic && topic !== 'pulsed' ? [topic] : [])));
  return [...topics].map((topic) => SENTENCES[topic](listOf(labelsFor(topic))));
}

/** The toasts of one connection. */
export class BoardNotices {
  private readonly errorsHeardAt = new Map<string, number>();
  private readonly reasonsTold = new Map<string, Reason | null>();
  private recent: { sentence: string; at: number }[] = [];

  constructor(
    private readonly store: StoreAccess,
    private readonly clock: Clock,
  ) {}

  tellLocked(): void {
    this.store.dispatch(noticeRaised({ text: LOCKED, tone: 'success' }));
  }

  tellTakeOver({ findings, pins, restart, areOutputsHalted }: TakeOver, before: SavedBoard): void {
    const unlocked = whyLeftUnlocked(before.profile, findings);
    let hadOutputOn = false;
    for (const { pin } of pins) {
      const memory = before.states[pin.pinKey];
      hadOutputOn ||= memory !== undefined && isWritable(pin.mode) && mayBeOn(pin, memory);
      const isTripTold = memory?.seen.isTripped && this.reasonsTold.get(pin.pinKey) !== null;
      this.reasonsTold.set(pin.pinKey, isTripTold ? 'failSafe' : null);
    }
    // Repeated resets get the advice about the power supply instead.
    const tellsRestart = !areOutputsHalted && (restart === 'inUse' || (restart === 'unseen' && hadOutputOn));
    this.say([
      ...(tellsRestart ? ['The board restarted.'] : []),
      ...sentencesFor(pins.map(({ pin, change }) => [pin, change])),
      ...(unlocked ? [LEFT_UNLOCKED[unlocked]] : []),
    ]);
  }

  /** Says why those pins have changed without a gesture, unless it has said so already. */
  tellReasons(reasons: [PinConfig, Reason | null][]): void {
    const news = reasons.filter(([{ pinKey }, reason]) => reason !== this.reasonsTold.get(pinKey));
    for (const [{ pinKey }, reason] of news) this.reasonsTold.set(pinKey, reason);
    this.say(sentencesFor(news));
  }

  tellError(text: string): void {
    const now = this.clock.now();
    for (const [known, at] of this.errorsHeardAt)
      if (now - at > REPEAT_ERROR_MS) this.errorsHeardAt.delete(known);
    if (!this.errorsHeardAt.has(text)) this.store.dispatch(noticeRaised({ text, tone: 'error' }));
    this.errorsHeardAt.set(text, now);
  }

  private say(sentences: string[]): void {
    if (sentences.length === 0) return;
    const at = this.clock.now();
    this.recent = [
      ...this.recent.filter((said) => at - said.at < TOGETHER_MS),
      ...sentences.map((sentence) => ({ sentence, at })),
    ];
    const text = [...new Set(this.recent.map(({ sentence }) => sentence))].join(' ');
    this.store.dispatch(noticeRaised({ text, tone: 'error' }));
  }
}
