import { Listeners } from '../../src/services/listeners';
import { isCheckLine } from '../../src/services/protocol/checks';
import { LineSplitter } from '../../src/services/transport/lineSplitter';
import type { EmulatedClock } from '../emulatedClock';
import { Phone } from '../phone/phone';
import type { RadioModule } from '../radio/radioModule';

// The sketch waits 900 ms from the end of a line, and a packet may lie this long in the module's buffer.
const SESSION_TIMEOUT_MS = 900;
const BUFFER_MS = 100;
const MOST_FAILED_CHECKS = 8;
const REFERENCE_TURN_MS = 30;
// The lamp's holds, and the way to the phone.
const JUST_NOW_MS = 500;

/** What the referee knows of the link: what was sent, when it was held up, and how much lateness it excuses. */
export class LinkWatch {
  /** Each line that a phone has handed to its radio, as its fields. */
  readonly commands = new Listeners<string[]>();
  /** The last moment of a stall or a freeze. */
  heldUpAt = -Infinity;
  /** The last moment at which the board had cause to trip its fail-safes. */
  mayHaveClosedAt = -Infinity;
  /** The last moment at which the module had power. */
  reachedAt = -Infinity;
  private readonly freezes: { from: number; until: number }[] = [];
  private wasFrozen = false;
  private readonly intactAt: number[] = [];
  private closedAt = -Infinity;

  constructor(
    private readonly module: RadioModule,
    private readonly clock: EmulatedClock,
    isLocked: boolean,
    private readonly phone = Phone.current,
  ) {
    const splitter = new LineSplitter();
    const sent: string[] = [];
    let isInLine = false;
    let spoiltChecks = 0;
    const closing = isLocked ? /^[XVIL](,\w+)?$/m : /^[XVL](,\w+)?$/m;
    phone.written.add((packet) => {
      sent.push(packet);
      for (const line of splitter.split(packet)) this.commands.emit(line.split(','));
    });
    module.traffic.add(({ packet, direction }) => {
      if (direction !== 'toBoard') return;
      const place = sent.indexOf(packet);
      if (place >= 0) sent.splice(place, 1);
      // A packet that has lost its line end spoils the next one too.
      const isIntact = place >= 0 && !isInLine;
      isInLine = !packet.endsWith('\n');
      spoiltChecks = isIntact ? 0 : spoiltChecks + packet.split('\n').filter(isCheckLine).length;
      if (closing.test(packet) || (isLocked && spoiltChecks >= MOST_FAILED_CHECKS))
        this.closedAt = clock.now();
      // A hello keeps no session open.
      if (isIntact && packet !== 'H\n') this.intactAt.push(clock.now());
    });
    this.intactAt.push(clock.now());
  }

  /** No claim outlives its truth by more than this, whatever the radio does. */
  get staleMs(): number {
    return Math.min(2500, 1000 + 8 * this.slowerByMs);
  }

  /** How old a reading may be when it is shown. */
  get readingAgeMs(): number {
    const wasHeldUp = this.slowerByMs > 0 || this.clock.now() - this.heldUpAt <= this.staleMs;
    return wasHeldUp ? this.staleMs : JUST_NOW_MS;
  }

  /** A release that cannot get through is the fail-safe's job, and that has 1 s from the last packet. */
  get releaseMs(): number {
    return 1000 + 4 * this.slowerByMs;
  }

  /** How much longer than on the reference radio a round of reads may take. */
  get slowRoundMs(): number {
    return 24 * this.slowerByMs;
  }

  private get slowerByMs(): number {
    return this.module.intervalMs + this.phone.writeMs - REFERENCE_TURN_MS;
  }

  /** To be called every few ms. */
  look(): void {
    const { isAppFrozen } = this.clock;
    const now = this.clock.now();
    if (isAppFrozen || this.module.isStalled || !this.module.isReachable) this.heldUpAt = now;
    if (this.givesCauseToTrip(now)) this.mayHaveClosedAt = now;
    if (this.module.isReachable) this.reachedAt = now;
    const freeze = this.freezes.at(-1);
    if (this.wasFrozen && freeze) freeze.until = now;
    else if (isAppFrozen) this.freezes.push({ from: now, until: now });
    this.wasFrozen = isAppFrozen;
  }

  /** For more than that long since then. A frozen app can withdraw nothing. */
  hasAppRun(since: number, ms: number): boolean {
    const frozenMs = this.freezes.reduce(
      (sum, { from, until }) => sum + Math.max(0, until - Math.max(from, since)),
      0,
    );
    return this.clock.now() - since - frozenMs > ms;
  }

  /** True if the board has cause to end its session: it was told to, or has heard nothing or only damage. */
  givesCauseToTrip(at: number): boolean {
    const heardAt = this.intactAt.findLast((time) => time < at - BUFFER_MS) ?? -Infinity;
    return at - heardAt >= SESSION_TIMEOUT_MS || at - this.closedAt <= BUFFER_MS;
  }
}
