import { mayBeOn } from '../../../model/memory';
import type { PinMemory, PinSetup, PinView } from '../../../model/types';
import { LAPSE_MS } from '../session/timing';
import {
  CONFIRM_MS,
  isStopping,
  nextOutput,
  outputViewOf,
  requestOf,
  type OutputEvent,
  type OutputPhase,
  type OutputState,
  type Request,
  type Start,
} from './outputMachine';
import { Pin, type PinContext, type Step, type WriteLane } from './pin';

const THROTTLE_MS = 50;
// Sent within this time, a write arrives before it expires or else meets a closed session.
const SEND_WITHIN_MS = CONFIRM_MS - LAPSE_MS - 50;

/** An Output, PWM or servo pin: puts its machine's requests on the wire, and feeds it the answers. */
export class OutputPin extends Pin {
  private phase: OutputPhase = { name: 'reading', isFirst: true, ifUndriven: null };
  private readonly inFlight = new Set<Request>();
  /** A lapse is announced ahead of the trip, so the next reading may still be from before it. */
  private isReadingEarly = false;

  constructor(
    setup: PinSetup,
    public memory: PinMemory,
    context: PinContext,
  ) {
    super(setup, context);
  }

  get needsReading(): boolean {
    return this.phase.name === 'reading';
  }

  get deadlines(): number[] {
    const request = requestOf(this.state);
    return request ? [(request.askedAt ?? Infinity) + CONFIRM_MS, this.lastWriteAt + THROTTLE_MS] : [];
  }

  override get hasWork(): boolean {
    return super.hasWork || (!this.isRefused && (this.phase.name === 'writing' || this.inFlight.size > 0));
  }

  override get lane(): WriteLane | null {
    const request = requestOf(this.state);
    if (!request) return super.lane;
    const lane = isStopping(this.state) ? 'off' : request.askedAt === null ? 'restore' : 'gesture';
    if (!this.isSetUp) return super.lane && lane;
    const now = this.context.clock.now();
    const isThrottled = this.setup.mode !== 'OUTPUT' && now < this.lastWriteAt + THROTTLE_MS;
    if (isThrottled || this.inFlight.has(request)) return null;
    // Anything but an off waits for the write before it, and a newer value replaces it meanwhile.
    const isHeld = this.inFlight.size > 0 || now > (request.askedAt ?? Infinity) + SEND_WITHIN_MS;
    return lane !== 'off' && isHeld ? null : lane;
  }

  protected get ownView(): PinView {
    const view = outputViewOf(this.state);
    // Until the board has the mode, it may still drive the pin in the old one.
    return view.status === 'undriven' && this.needsMode ? { ...view, status: 'waiting' } : view;
  }

  override view(isSilent: boolean): PinView {
    const view = super.view(isSilent);
    const mayHaveTripped =
      view.status === 'silent' && this.setup.failSafe && mayBeOn(this.setup, this.memory);
    return mayHaveTripped ? { ...view, status: 'unknown' } : view;
  }

  start(start: Start): void {
    this.handle({ type: 'start', ...start, canRead: this.isReadable });
  }

  ask(value: number): void {
    if (!this.isRefused) this.handle({ type: 'ask', value, now: this.context.clock.now() });
  }

  lapse(): void {
    this.handle({ type: 'lapse', isSetUp: this.isSetUp });
    this.isReadingEarly = this.needsReading;
  }

  /** Stops retrying a gesture that is not for off. */
  abandon(): void {
    this.handle({ type: 'abandon', canRead: this.isReadable });
  }

  passTime(now: number): void {
    if (this.phase.name === 'writing') this.handle({ type: 'time', now, canRead: this.isReadable });
  }

  override nextWrite(): Step {
    const request = requestOf(this.state);
    if (!request || !this.isSetUp) return super.nextWrite();
    const { pinKey, mode } = this.setup;
    return {
      command: { verb: 'W', pinKey, mode, value: request.value },
      expiresAt: isStopping(this.state) ? Infinity : (request.askedAt ?? Infinity) + CONFIRM_MS,
      begin: () => {
        this.inFlight.add(request);
        this.lastWriteAt = this.context.clock.now();
      },
      onAnswer: (answer) => {
        this.inFlight.delete(request);
        this.takeRefusal(answer);
        if (answer.kind === 'ignored') this.forgetSetup();
        if (answer.kind === 'done') this.handle({ type: 'written', request, isProven: answer.isProven });
      },
    };
  }

  protected takeValue(value: number | null): void {
    // It was read before the trip, or before the write that is on its way.
    const isOutdated = this.isReadingEarly || this.inFlight.size > 0;
    this.isReadingEarly = false;
    if (isOutdated) return;
    const mayFloat = !this.context.dialect.tellsUndriven;
    const { reported } = this.memory;
    if (mayFloat && this.phase.name === 'settled' && reported !== null && value !== reported)
      this.context.onReset();
    else this.handle({ type: 'read', value, mayFloat });
  }

  protected override finishSetUp(): void {
    this.handle({ type: 'setUp' });
  }

  private get state(): OutputState {
    return { setup: this.setup, memory: this.memory, phase: this.phase };
  }

  private handle(event: OutputEvent): void {
    ({ memory: this.memory, phase: this.phase } = nextOutput(this.state, event));
  }
}
