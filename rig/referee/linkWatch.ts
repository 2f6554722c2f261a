import { Listeners } from '../../src/services/listeners';
import { isCheckLine } from '../../src/services/protocol/checks';
import { LineSplitter } from '../../src/services/transport/lineSplitter';
import type { EmulatedClock } from '../emulatedClock';
import type { RadioModule } from '../radio/radioModule';

// The sketch waits 900 ms from the end of a line, and a packet may lie this long in the module's buffer.
const LAPSE_MS = 900;
const BUFFER_MS = 100;
const MOST_FAILED_CHECKS = 8;

/** What the referee knows of the link: what the app has sent, and when it was held up. */
export class LinkWatch {
  readonly writes = new Listeners<{ pinKey: string; value: number }>();
  readonly pulses = new Listeners<string>();
  readonly allOffs = new Listeners<void>();
  /** The last moment of a stall or a freeze. */
  heldUpAt = -Infinity;
  private readonly freezes: { from: number; until: number }[] = [];
  private wasFrozen = false;
  private readonly intactAt: number[] = [];
  private closedAt = -Infinity;

  constructor(
    private readonly module: RadioModule,
    private readonly clock: EmulatedClock,
    isLocked: boolean,
  ) {
    const splitter = new LineSplitter();
    const sent = new Set<string>();
    let isInLine = false;
    let spoiltChecks = 0;
    const closing = isLocked ? /^[XVIL](,\w+)?$/m : /^[XVL](,\w+)?$/m;
    module.sent.add((packet) => {
      sent.add(packet);
      for (const [verb, pinKey = '', value] of splitter.split(packet).map((line) => line.split(','))) {
        if (verb === 'W') this.writes.emit({ pinKey, value: Number(value) });
        if (verb === 'P') this.pulses.emit(pinKey);
        if (verb === 'Q' && !pinKey) this.allOffs.emit();
      }
    });
    module.traffic.add(({ packet, direction }) => {
      if (direction !== 'toBoard') return;
      // A packet that has lost its line end spoils the next one too.
      const isIntact = sent.delete(packet) && !isInLine;
      isInLine = !packet.endsWith('\n');
      spoiltChecks = isIntact ? 0 : spoiltChecks + packet.split('\n').filter(isCheckLine).length;
      if (isLocked && spoiltChecks >= MOST_FAILED_CHECKS) this.closedAt = clock.now();
      if (!isIntact) return;
      this.intactAt.push(clock.now());
      if (closing.test(packet)) this.closedAt = clock.now();
    });
    this.intactAt.push(clock.now());
  }

  /** To be called every few ms. */
  look(): void {
    const { isAppFrozen } = this.clock;
    const now = this.clock.now();
    if (isAppFrozen || this.module.isStalled || !this.module.isReachable) this.heldUpAt = now;
    const freeze = this.freezes.at(-1);
    if (this.wasFrozen && freeze) freeze.until = now;
    else if (isAppFrozen) this.freezes.push({ from: now, until: now });
    this.wasFrozen = isAppFrozen;
  }

  frozenMsSince = (at: number): number =>
    this.freezes.reduce((sum, { from, until }) => sum + Math.max(0, until - Math.max(from, at)), 0);

  /** True if the board has cause to end its session: it was told to, or has heard nothing or only damage. */
  givesCauseToTrip(at: number): boolean {
    const heardAt = this.intactAt.findLast((time) => time < at - BUFFER_MS) ?? -Infinity;
    return at - heardAt >= LAPSE_MS || at - this.closedAt <= BUFFER_MS;
  }
}
