import { isSameChip } from '../../model/boards';
import type { BoardType, ModuleFamily, Remembered } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import { startHandshake, type Greeting } from '../link/handshake';
import { Link, type LinkConfig, type LinkListener } from '../link/link';
import { ResetWatch } from '../link/resetWatch';
import type { Transport } from '../transport/types';
import {
  holdsLink,
  IDLE,
  isGreeting,
  nextPhase,
  RETRY_DELAYS_MS,
  type ConnectionEvent,
  type Phase,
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
  private readonly retry: Alarm;
  private readonly resets = new ResetWatch();

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly board: BoardSource,
    private inBackground = false,
  ) {
    this.retry = new Alarm(clock);
  }

  open(): void {
    this.stopListening = this.transport.onState((event) => {
      if (event.type === 'connected') this.board.onModule(event.moduleFamily);
      this.handle(event);
    });
    this.handle({ type: 'open' });
  }

  close(): void {
    this.handle({ type: 'close' });
  }

  setInBackground(inBackground: boolean): void {
    this.inBackground = inBackground;
    if (inBackground) this.link?.suspend();
    else this.link?.resume();
    this.handle({ type: inBackground ? 'background' : 'foreground' });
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
    const phase = nextPhase(before, event, this.inBackground);
    if (phase === before) return;
    this.phase = phase;
    this.leave(before, phase);
    this.board.onPhase(phase);
    if (this.phase === phase) this.enter(phase);
  }

  private leave(before: Phase, next: Phase): void {
    this.retry.clear();
    if (!isGreeting(next)) this.stopHandshake();
    if (this.link) this.lastAliveAt = this.link.aliveAt;
    this.link?.stop();
    this.link = null;
    if (holdsLink(before) && !holdsLink(next)) this.transport.disconnect();
    if (next.name === 'idle') this.stopListening();
  }

  private enter(phase: Phase): void {
    if (phase.name === 'connecting') this.transport.connect(this.board.deviceId);
    if (phase.name === 'greeting') this.greet();
    if (phase.name === 'connected' && this.greeting) this.startLink(this.greeting);
    if (phase.name === 'waiting') {
      this.retry.set(RETRY_DELAYS_MS[phase.retry - 1] ?? 0, () => this.handle({ type: 'retryDue' }));
    }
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
