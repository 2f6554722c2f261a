import { isSameChip } from '../../model/boards';
import type { BoardType, ModuleFamily, Remembered } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import { startHandshake, type Greeting } from '../link/handshake';
import { Link, type LinkConfig, type LinkListener } from '../link/link';
import { ResetWatch } from '../link/resetWatch';
import type { Transport } from '../transport/types';
import {
  ATTEMPT_MS,
  holdsLink,
  IDLE,
  isGreeting,
  nextPhase,
  RETRY_DELAYS_MS,
  type ConnectionEvent,
  type Phase,
  type Presence,
} from './machine';

/** One saved board, as the connection needs it. The functions give its present state. */
export interface BoardSource extends Omit<LinkListener, 'onLost'> {
  deviceId: string;
  boardType: BoardType;
  knownToCheck(): boolean;
  config(): LinkConfig;
  remembered(): Record<string, Remembered | undefined>;
  onModule(moduleFamily: ModuleFamily): void;
  onPhase(phase: Phase): void;
}

/** Runs the life cycle of the connection to one board. Once closed it leaves nothing behind. */
export class Connection {
  private phase: Phase = IDLE;
  private link: Link | null = null;
  private greeting: Greeting | null = null;
  private stopHandshake: Cancel = () => {};
  private stopListening: Cancel = () => {};
  private lastAliveAt: number | null = null;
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
      const isPassing = this.greeting && event.type === 'failed' && event.problem === 'noSerialService';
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
    this.stopWaiting();
    this.startWaiting();
    if (isAway === wasAway) return;
    if (isAway) this.link?.suspend();
    else this.link?.resume();
    this.handle({ type: isAway ? 'background' : 'foreground' });
  }

  request(pinKey: string, value: number): void {
    this.link?.request(pinKey, value);
  }

  refreshConfig(): void {
    this.link?.configure(this.board.config());
  }

  /** Drives the outputs again after repeated resets made the link stop. */
  resumeOutputs(): void {
    this.resets.forgive();
    this.link?.restore();
  }

  private handle(event: ConnectionEvent): void {
    const before = this.phase;
    const phase = nextPhase(before, event, this.presence === 'background');
    if (phase === before) return;
    this.phase = phase;
    this.leave(before, phase);
    this.board.onPhase(phase);
    if (this.phase === phase) this.enter(phase);
  }

  private leave(before: Phase, next: Phase): void {
    if (next.name !== 'noSketch') this.stopWaiting();
    if (this.link) this.lastAliveAt = this.link.aliveAt;
    this.link?.stop();
    this.link = null;
    if (holdsLink(before) && !holdsLink(next)) this.transport.disconnect();
    if (next.name === 'idle') this.stopListening();
  }

  private enter(phase: Phase): void {
    if (phase.name === 'connecting') this.transport.connect(this.board.deviceId);
    if (phase.name === 'connected' && this.greeting) this.startLink(this.greeting);
    if (phase.name !== 'noSketch') this.startWaiting();
  }

  /** For whatever ends the present phase: the module, the sketch's answer, or the next retry. */
  private startWaiting(): void {
    const { phase, deadline } = this;
    if (this.presence !== 'active') return;
    if (isGreeting(phase)) this.greet();
    if (phase.name === 'connecting')
      deadline.set(ATTEMPT_MS, () => this.handle({ type: 'failed', problem: 'notInRange' }));
    if (phase.name === 'waiting')
      deadline.set(RETRY_DELAYS_MS[phase.retry - 1] ?? 0, () => this.handle({ type: 'retryDue' }));
  }

  private stopWaiting(): void {
    this.deadline.clear();
    this.stopHandshake();
  }

  private greet(): void {
    this.stopHandshake = startHandshake(this.transport, this.clock, this.board.knownToCheck(), {
      onSilence: (heard) => this.handle({ type: 'silence', heard }),
      onGreeting: (greeting) => {
        this.greeting = greeting;
        this.handle(
          isSameChip(this.board.boardType, greeting.board)
            ? { type: 'greeted', abilities: greeting.abilities }
            : { type: 'wrongBoard', reported: greeting.board },
        );
      },
    });
  }

  private startLink(greeting: Greeting): void {
    const { transport, clock, board, resets } = this;
    if (greeting.fresh && this.lastAliveAt !== null) resets.reset(this.lastAliveAt);
    if (resets.isHalted) board.onReset(true);
    const listener = { ...board, onLost: () => this.handle({ type: 'dropped' }) };
    this.link = new Link({ transport, clock, greeting, resets, listener }, board.config());
    this.link.start(board.remembered());
  }
}
