import { PUSH_TAGS } from '../../protocol/checks';

const COUNT = PUSH_TAGS.length;

/** Follows the numbers on pushed inputs, to tell when one was lost or repeated. */
export class PushCounter {
  private expected = 0;

  constructor(private readonly onGap: () => void) {}

  restart(): void {
    this.expected = 0;
  }

  /** False for a push that is older than one already seen. */
  accept(number: number): boolean {
    const missed = (number - this.expected + COUNT) % COUNT;
    if (missed > 0) this.onGap();
    if (missed >= COUNT / 2) return false;
    this.expected = (number + 1) % COUNT;
    return true;
  }

  /** A heartbeat names the next number, which shows a loss even if no push follows. */
  compare(next: number): void {
    if (next !== this.expected) this.onGap();
    this.expected = next;
  }
}
