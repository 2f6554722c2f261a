import { has } from '../../model/abilities';
import { isSameChip } from '../../model/boards';
import type { Abilities, BoardType, ModuleFamily } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import { startHandshake, type Greeting } from '../link/handshake';
import { Link, type LinkOwner } from '../link/link';
import { ResetWatch } from '../link/resetWatch';
import type { Transport } from '../transport/types';
import {
  holdsLink,
  IDLE,
  isGreeting,
  nextPhase,
  PAIRING_MS,
  RETRY_DELAYS_MS,
  SEARCH_MS,
  type ConnectionEvent,
  type Phase,
  type Presence,
} from './machine';

// Readings change all the time, and each save wears the phone's storage.
const REMEMBER_EVERY_MS = 120_000;

export interface Reset {
  /** As opposed to one found on first connecting. */
  wasInUse: boolean;
  isOneTooMany: boolean;
}

/** One saved board, as the connection needs it. */
export interface BoardSource extends LinkOwner {
  deviceId: string;
  boardType: BoardType;
  lastAbilities(): Abilities | null;
  onReset(reset: Reset): void;
  /** False if it is another profile's board. */
  onIdentity(identity: string | null, provenKey: string | null): boolean;
  onModule(moduleFamily: ModuleFamily): void;
  onPhase(phase: Phase): void;
}

/** Runs the life cycle of the connection to one board. Once closed it leaves nothing behind. */
export class Connection {
  private phase: Phase = IDLE;
  private link: Link | null = null;
  /** A link that has yet to learn which board it has reached, or to set its lock. */
  private opening: Link | null = null;
  /** Lets it in, unless its lock is still to be set. */
  private admit = () => {};
  private hasGreeted = false;
  private stopHandshake: Cancel = () => {};
  private stopListening: Cancel = () => {};
  private hasLinked = false;
  /** A reset has been told of, and no link has started since. */
  private isFresh = false;
  private readonly deadline: Alarm;
  private readonly resets = new ResetWatch();

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly board: BoardSource,
    private presence: Presence = 'active',
  ) {
    this.deadline = new Alarm(clock);
  }

  open(): void {
    this.stopListening = this.transport.onState((event) => {
      if (event.type === 'connected') this.board.onModule(event.moduleFamily);
      // A module that has served this connection has not lost its service; the phone has lost sight of it.
      const isPassing = this.hasGreeted && event.type === 'failed' && event.problem === 'noSerialService';
      this.handle(isPassing ? { type: 'dropped' } : event);
    });
    this.handle({ type: 'open' });
  }

  close(): void {
    this.handle({ type: 'close' });
  }

  setPresence(presence: Presence): void {
    const [wasAway, isAway] = [this.presence === 'background', presence === 'background'];
    this.presence = presence;
    // Time under a prompt or away counts toward no limit, and no output is restored meanwhile.
    this.waitAfresh();
    if (presence !== 'active') this.link?.releaseHolds();
    if (isAway === wasAway) return;
    if (isAway) this.link?.suspend();
    else this.link?.resume();
    this.handle({ type: isAway ? 'background' : 'foreground' });
  }

  request(pinKey: string, value: number): void {
    this.link?.request(pinKey, value);
  }

  /** False without a link. */
  allOff(): boolean {
    this.link?.allOff();
    return this.link !== null;
  }

  resetCount(pinKey: string): void {
    this.link?.resetCount(pinKey);
  }

  refreshConfig(): void {
    if (this.opening) this.admit();
    this.link?.refreshConfig();
  }

  /** Drives the outputs again after repeated resets made the link stop. */
  resumeOutputs(): void {
    this.resets.forgive();
    this.link?.resumeOutputs();
  }

  private handle(event: ConnectionEvent): void {
    const before = this.phase;
    const phase = nextPhase(before, event, this.presence === 'background');
    if (phase === before) return;
    this.phase = phase;
    this.leave(before, phase);
    this.board.onPhase(phase);
    if (event.type === 'reset') this.noteReset();
    if (this.phase === phase) this.enter(phase);
  }

  private leave(before: Phase, next: Phase): void {
    const { link } = this;
    this.link = next.name === 'connected' ? this.opening : null;
    if (this.link) this.opening = null;
    if (next.name !== 'noSketch') this.stopWaiting();
    const lingerMs = link && next === IDLE ? link.sayGoodbye() : 0;
    link?.stop();
    if (link) this.resets.linkEnded(link);
    if (holdsLink(before) && !holdsLink(next)) this.transport.disconnect(lingerMs);
    if (next.name === 'idle') this.stopListening();
  }

  private enter(phase: Phase): void {
    if (phase.name === 'connecting' && !phase.isFound) this.transport.connect(this.board.deviceId);
    if (phase.name === 'connected') this.startLink();
    if (phase.name !== 'noSketch' && this.phase === phase) this.startWaiting();
  }

  /** For whatever ends the present phase: the module, the sketch's answer, or the next retry. */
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

  private waitAfresh(): void {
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
    this.opening?.stop();
    this.opening = null;
  }

  private greet(): void {
    const last = this.board.lastAbilities();
    const expected = {
      hadChecks: last !== null && has(last, 'checks'),
      isAwake: this.isFresh && this.phase.name === 'greeting' && this.phase.retry === 0,
    };
    this.stopHandshake = startHandshake(this.transport, this.clock, expected, {
      onSilence: (heard) => this.handle({ type: 'silence', heard }),
      onNotPaired: () => this.handle({ type: 'failed', problem: 'notPaired' }),
      onGreeting: (greeting) => {
        this.hasGreeted = true;
        if (isSameChip(this.board.boardType, greeting.board)) this.openLink(greeting);
        else this.handle({ type: 'wrongBoard', reported: greeting.board });
      },
    });
  }

  private noteReset(): void {
    if (!this.isFresh)
      this.board.onReset({ wasInUse: this.hasLinked, isOneTooMany: this.resets.isOneTooMany() });
    this.isFresh = true;
  }

  private openLink({ abilities, fresh }: Greeting): void {
    const { transport, clock, board: owner } = this;
    const greetAgain = (type: 'reset' | 'changed') =>
      this.opening ? this.waitAfresh() : this.handle({ type });
    this.admit = () => {};
    if (fresh) this.noteReset();
    this.opening = new Link({
      transport,
      clock,
      abilities,
      owner,
      onIdentity: (identity, provenKey) => {
        if (!owner.onIdentity(identity, provenKey))
          return this.handle({ type: 'failed', problem: 'anotherBoards' });
        this.admit = () =>
          owner.keyToSet(abilities) === undefined && this.handle({ type: 'greeted', abilities });
        this.admit();
      },
      onLockedOut: () => this.handle({ type: 'failed', problem: 'locked' }),
      onLost: () => this.handle({ type: 'dropped' }),
      onChanged: () => greetAgain('changed'),
      // It may have been given another sketch.
      onReset: () => greetAgain('reset'),
    });
    this.opening.open();
  }

  private startLink(): void {
    const { isFresh } = this;
    this.hasLinked = true;
    this.isFresh = false;
    this.link?.start(isFresh);
  }
}
