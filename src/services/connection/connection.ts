import { has } from '../../model/abilities';
import { isSameChip } from '../../model/boards';
import { hasRestarted } from '../../model/restart';
import { takeOver } from '../../model/takeOver';
import type { Findings } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import { startHandshake } from '../link/handshake';
import { Link } from '../link/link';
import { ResetWatch } from '../link/resetWatch';
import type { LinkStats } from '../link/session/channel';
import type { Dialogue } from '../link/session/dialogue';
import type { Transport } from '../transport/types';
import { isDone, savingMsOf, sendChange, showsDone, requestedLock, type LockChange } from './lockChange';
import {
  holdsLink,
  IDLE,
  isAttempt,
  isGreeting,
  nextPhase,
  PAIRING_MS,
  RETRY_DELAYS_MS,
  SEARCH_MS,
  type ConnectionEvent,
  type Phase,
  type Presence,
} from './machine';
import { CHANGED, learnBoard } from './opening';
import type { BoardOwner } from './owner';

// Readings change all the time, and each save wears the phone's storage.
const REMEMBER_EVERY_MS = 120_000;

/** A random epoch to offer. It differs from the last one, or the board would seem to have restarted. */
function epochOtherThan(last: number | null): number {
  const epoch = 1000 + Math.floor(8999 * Math.random());
  return epoch === last ? epoch + 1 : epoch;
}

const isUnusableBoard = (event: ConnectionEvent) =>
  (event.type === 'failed' && event.problem === 'noSerialService') ||
  (event.type === 'silence' && event.heard === 'strangeSketch');

/** Runs the life cycle of the connection to one board. Once closed it leaves nothing behind. */
export class Connection {
  private phase: Phase = IDLE;
  private link: Link | null = null;
  private hasGreeted = false;
  private stopHandshake: Cancel = () => {};
  private stopListening: Cancel = () => {};
  private hasLinked = false;
  /** Reused until an opening succeeds, so that a restart is still noticed if an earlier attempt was cut short. */
  private epochOffer: number;
  private pending: { change: LockChange; end(isDone: boolean): void } | null = null;
  private readonly deadline: Alarm;
  private readonly resets = new ResetWatch();

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly owner: BoardOwner,
    private readonly stats: LinkStats,
    private presence: Presence = 'active',
  ) {
    this.deadline = new Alarm(clock);
    this.epochOffer = epochOtherThan(owner.saved().profile.epoch);
  }

  open(): void {
    this.stopListening = this.transport.onState((event) => {
      if (event.type === 'connected') this.owner.tell({ type: 'module', moduleFamily: event.moduleFamily });
      this.handle(event);
    });
    this.handle({ type: 'open' });
  }

  close(): void {
    this.handle({ type: 'close' });
  }

  setPresence(presence: Presence): void {
    const [wasAway, isAway] = [this.presence === 'background', presence === 'background'];
    this.presence = presence;
    // Timeouts and the handshake run only while the app is active, so a prompt fails nothing and restores nothing.
    this.restartWaiting();
    if (presence !== 'active') this.link?.releaseHolds();
    if (isAway === wasAway) return;
    this.endChange(false);
    if (isAway) this.link?.suspend();
    else this.link?.resume();
    this.handle({ type: isAway ? 'background' : 'foreground' });
  }

  request(pinKey: string, value: number): void {
    this.link?.request(pinKey, value);
  }

  /** False unless connected. */
  allOff(): boolean {
    const isConnected = this.phase.name === 'connected';
    if (isConnected) this.link?.allOff();
    return isConnected;
  }

  resetCount(pinKey: string): void {
    this.link?.resetCount(pinKey);
  }

  refreshConfig(): void {
    if (this.phase.name === 'connected') this.link?.refreshConfig();
  }

  /** True once the board has confirmed the change. If the link ends first, the change is never sent again. */
  async changeLock(change: LockChange): Promise<boolean> {
    if (this.phase.name !== 'connected' || this.presence === 'background') return false;
    return new Promise((end) => {
      this.pending = { change, end };
      this.handle(CHANGED);
    });
  }

  /** Drives the outputs again after repeated resets made the link stop. */
  resumeOutputs(): void {
    this.resets.startOver();
    this.link?.resumeOutputs();
  }

  private handle(event: ConnectionEvent): void {
    const before = this.phase;
    // This board was understood a moment ago, so the phone or the radio is at fault, and a retry may cure it.
    const isTransient = this.hasGreeted && isUnusableBoard(event);
    const phase = nextPhase(
      before,
      isTransient ? { type: 'dropped' } : event,
      this.presence === 'background',
    );
    if (phase === before) return;
    this.phase = phase;
    this.leave(before, phase);
    this.owner.tell({ type: 'phase', phase });
    if (this.phase === phase) this.enter(phase);
  }

  private endChange(isDone: boolean): void {
    this.pending?.end(isDone);
    this.pending = null;
  }

  private leave(before: Phase, next: Phase): void {
    if (this.pending && !isAttempt(next)) this.endChange(showsDone(this.pending.change, next));
    if (next.name === 'connected') return;
    const { link } = this;
    this.link = null;
    if (next.name !== 'noSketch') this.stopWaiting();
    const lingerMs = link && next === IDLE ? link.endSession() : 0;
    link?.stop();
    if (link && before.name === 'connected') this.resets.linkEnded(link);
    if (holdsLink(before) && !holdsLink(next)) this.transport.disconnect(lingerMs);
    if (next.name === 'idle') this.stopListening();
  }

  private enter(phase: Phase): void {
    if (phase.name === 'connecting' && !phase.isFound)
      this.transport.connect(this.owner.saved().profile.deviceId);
    if (phase.name === 'opening') this.openLink(phase);
    if (phase.name !== 'noSketch' && this.phase === phase) this.startWaiting();
  }

  /** Waits for whatever ends the present phase: the module, the sketch's answer, or the next retry. */
  private startWaiting(): void {
    const { phase, deadline } = this;
    if (this.presence !== 'active') return;
    if (isGreeting(phase)) this.greet();
    if (phase.name === 'connected') this.keepRemembering();
    if (phase.name === 'connecting')
      deadline.set(phase.isFound ? PAIRING_MS : SEARCH_MS, () =>
        this.handle({ type: 'failed', problem: phase.isFound ? 'notPaired' : 'notInRange' }),
      );
    if (phase.name === 'waiting')
      deadline.set(RETRY_DELAYS_MS[phase.retry - 1] ?? 0, () => this.handle({ type: 'retryDue' }));
  }

  private restartWaiting(): void {
    this.stopWaiting();
    this.startWaiting();
  }

  private keepRemembering(): void {
    this.deadline.set(REMEMBER_EVERY_MS, () => {
      this.link?.remember();
      this.keepRemembering();
    });
  }

  private stopWaiting(): void {
    this.deadline.clear();
    this.stopHandshake();
  }

  private greet(): void {
    const { abilities: last, boardType } = this.owner.saved().profile;
    const expected = {
      hadChecks: last !== null && has(last, 'checks'),
      wasJustHeard: this.phase.name === 'greeting' && (this.phase.isFresh || this.phase.openings > 0),
    };
    this.stopHandshake = startHandshake(this.transport, this.clock, expected, {
      onSilence: (heard) => this.handle({ type: 'silence', heard }),
      onNotPaired: () => this.handle({ type: 'failed', problem: 'notPaired' }),
      onGreeting: ({ board, abilities, fresh }) => {
        this.hasGreeted = true;
        this.stats.noteGreeting(abilities);
        if (isSameChip(boardType, board)) this.handle({ type: 'greeted', abilities, isFresh: fresh });
        else this.handle({ type: 'wrongBoard', reported: board });
      },
    });
  }

  private openLink(greeting: Extract<Phase, { name: 'opening' }>): void {
    const { transport, clock, owner, stats } = this;
    const { abilities } = greeting;
    this.link = new Link({
      transport,
      clock,
      owner,
      stats,
      abilities,
      onEnd: (type) => this.handle({ type }),
    });
    this.link.open(this.opening(greeting));
  }

  private *opening(greeting: Extract<Phase, { name: 'opening' }>): Dialogue<void> {
    const findings = yield* learnBoard(this.owner, greeting, this.epochOffer);
    if ('type' in findings) return this.handle(findings);
    const pins = this.takeOver(findings);
    const change = this.pending?.change ?? requestedLock(this.owner.saved().profile);
    if (change && !isDone(change, findings)) return yield* this.changingLock(change, findings);
    this.handle({ type: 'opened' });
    this.link?.start(findings.epoch, pins);
  }

  private *changingLock(change: LockChange, findings: Findings): Dialogue<void> {
    this.owner.tell({ type: 'lockChanging' });
    const answer = yield* sendChange(change, findings, this.owner.saved().pins);
    if (answer?.kind === 'error') {
      this.owner.tell({ type: 'lockRefused', text: answer.text });
      this.endChange(false);
    }
    // Only a new greeting shows what the board has kept.
    if (change.kind !== 'clear' || answer?.kind !== 'done') return this.handle(CHANGED);
    const { pending } = this;
    this.pending = null;
    this.close();
    this.clock.after(savingMsOf(findings), () => pending?.end(true));
  }

  private takeOver(findings: Findings) {
    const { settings, ...saved } = this.owner.saved();
    const wasInUse = this.hasLinked;
    const isRestart = hasRestarted(saved.profile, findings);
    const halts = isRestart && this.resets.countAndCheckLimit();
    const taken = takeOver({
      ...saved,
      findings,
      restoreOnConnect: settings.restoreOnConnect,
      wasInUse,
      halts,
    });
    this.hasLinked = true;
    this.epochOffer = epochOtherThan(findings.epoch);
    this.owner.tell({
      type: 'takenOver',
      findings,
      ...taken,
      restart: isRestart ? (wasInUse ? 'inUse' : 'unseen') : null,
    });
    return taken.pins;
  }
}
