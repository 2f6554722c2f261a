import { canWork, has } from '../../../model/abilities';
import { mayBeOn } from '../../../model/memory';
import { isOn, levelFor, offValueOf, staysOff } from '../../../model/pins';
import type { PinMemory, PinSetup, PinStart, PinView, Reason } from '../../../model/types';
import type { Command } from '../../protocol/commands';
import type { Reading } from '../../protocol/reports';
import type { Step } from '../session/step';
import { SESSION_TIMEOUT_MS } from '../session/timing';
import { CONFIRM_MS, nextOutput, PULSE_GRACE_MS, type OutputEvent } from './outputMachine';
import {
  isStopping,
  outputViewOf,
  requestOf,
  secondsUntil,
  type OutputPhase,
  type OutputState,
  type Request,
} from './outputState';
import { Pin, type PinContext, type WriteLane } from './pin';
import { serialAfter, type PulseReport } from './pulseTransitions';

const THROTTLE_MS = 50;
const MERGING_INTERVALS = 5;
// Sent within this time, a write arrives before it expires or else meets a closed session.
const SEND_WITHIN_MS = CONFIRM_MS - SESSION_TIMEOUT_MS - 50;

/** An Output, PWM or servo pin: puts its machine's requests on the wire, and feeds it the answers. */
export class OutputPin extends Pin {
  private phase: OutputPhase = { name: 'reading', ifStopped: null };
  private reason: Reason | null = null;
  private lastSerial: number | null = null;
  /** Unanswered requests, oldest first. A repeated off appears more than once. */
  private readonly inFlight: Request[] = [];
  /** An on has gone out since the last confirmed off. Its reply may be all that was lost. */
  private hasSentOn = false;
  /** The app knows of a session's end before the board does, so the next reading may be from before the trip. */
  private isReadingEarly = false;

  constructor(setup: PinSetup, memory: PinMemory, start: PinStart, context: PinContext) {
    super(setup, memory, start, context);
    this.handle({ type: 'start', start, canRead: this.isReadable });
  }

  get needsReading(): boolean {
    const { phase } = this;
    if (phase.name === 'settled') return Boolean(phase.isStale);
    return phase.name === 'reading' || (phase.name === 'pulsing' && phase.isOver);
  }

  get deadlines(): number[] {
    if (this.phase.name === 'pulsing') {
      const { endsAt } = this.phase;
      const nextSecondAt = endsAt - 1000 * (secondsUntil(endsAt, this.context.clock.now()) - 1);
      return [nextSecondAt, endsAt + PULSE_GRACE_MS];
    }
    const request = requestOf(this.state);
    return request ? [(request.askedAt ?? Infinity) + CONFIRM_MS, this.lastWriteAt + THROTTLE_MS] : [];
  }

  override get hasWork(): boolean {
    return super.hasWork || (!this.isRefused && (this.phase.name === 'writing' || this.inFlight.length > 0));
  }

  override get lane(): WriteLane | null {
    const request = requestOf(this.state);
    if (!request) return super.lane;
    const lane = this.laneFor(request);
    if (!this.isSetUp) return super.lane && lane;
    const now = this.context.clock.now();
    const isThrottled = this.setup.mode !== 'OUTPUT' && now < this.lastWriteAt + THROTTLE_MS;
    if (isThrottled || this.isUnanswered || (this.needsSerial && this.isReading)) return null;
    if (isStopping(this.state)) return lane;
    // A slider's value waits for the write before it, and a newer one replaces it meanwhile.
    const isHeld = this.inFlight.length > 0 && lane !== 'press';
    return isHeld || now > (request.askedAt ?? Infinity) + SEND_WITHIN_MS ? null : lane;
  }

  /** A servo has an off only if the board holds its fail-safe. */
  get hasOff(): boolean {
    const { setup, context } = this;
    return (
      !this.isRefused && (setup.mode !== 'SERVO' || (setup.failSafe && has(context.abilities, 'allOff')))
    );
  }

  get awaitsAllOff(): boolean {
    return Boolean(requestOf(this.state)?.isPartOfAllOff);
  }

  /** Its latest request has gone out, and has had no answer. */
  get isUnanswered(): boolean {
    return this.inFlight.at(-1) === requestOf(this.state);
  }

  /** It has the fail-safe, has been asked to stop, and may still be running. */
  get awaitsFailSafeOff(): boolean {
    const hasFailSafe = this.setup.failSafe && this.context.dialect.hasSessions && this.isSetUp;
    return hasFailSafe && isStopping(this.state) && !this.isKnownOff;
  }

  protected get ownView(): PinView {
    const view = outputViewOf(this.state, this.context.clock.now());
    // Until the board has the mode, it may still drive the pin in the old one.
    return view.status === 'undriven' && this.needsMode ? { ...view, status: 'waiting' } : view;
  }

  override view(isSilent: boolean): PinView {
    const view = super.view(isSilent);
    const mayHaveTripped =
      view.status === 'silent' && staysOff(this.setup) && mayBeOn(this.setup, this.memory);
    return mayHaveTripped ? { ...view, status: 'unknown' } : view;
  }

  /** A change may have gone unheard. A basic sketch's readings prove nothing. */
  markUnread(): void {
    if (this.setup.visible && this.context.dialect.tellsUndriven) this.handle({ type: 'missed' });
  }

  /** Restores a value that was held back after repeated resets. */
  resume(): void {
    this.handle({ type: 'resume' });
  }

  ask(value: number): void {
    const { setup, context } = this;
    // While the board is silent the tile does not say Running, so a tap must not be ignored as if it did.
    if (this.phase.name === 'pulsing' && context.isSilent()) this.markUnread();
    const isPossible = canWork(context.abilities, setup) || !isOn(setup, value);
    if (!isPossible || this.isRefused) return;
    const isMerged =
      setup.behaviour === 'HOLD' &&
      !isOn(setup, value) &&
      requestOf(this.state)?.value === levelFor(setup, true);
    this.handle({ type: 'ask', value, now: context.clock.now() });
    if (isMerged) this.skipNeedlessOff();
  }

  turnOffWithAll(): void {
    if (this.hasOff) this.handle({ type: 'allOff', now: this.context.clock.now() });
  }

  /** For when the app is covered or in the background, where the finger's release would not be seen. */
  releaseHold(): void {
    if (this.setup.behaviour === 'HOLD' && mayBeOn(this.setup, this.memory))
      this.ask(levelFor(this.setup, false));
  }

  noteSessionClosed(): void {
    this.handle({ type: 'sessionClosed', isSetUp: this.isSetUp });
    this.isReadingEarly = this.needsReading;
  }

  /** Stops retrying a gesture that is not for off. */
  abandon(): void {
    this.handle({ type: 'abandon', canRead: this.isReadable });
  }

  passTime(now: number): void {
    if (this.phase.name !== 'settled') this.handle({ type: 'time', now, canRead: this.isReadable });
  }

  override nextWrite(): Step {
    const request = requestOf(this.state);
    if (!request || !this.isSetUp) return super.nextWrite();
    if (this.needsSerial) return this.nextRead();
    // If a fail-safe pin's off cannot get through, ending the link stops it.
    const mayBeLate = isStopping(this.state) && !this.awaitsFailSafeOff;
    return {
      command: this.commandFor(request),
      expiresAt: mayBeLate ? Infinity : (request.askedAt ?? Infinity) + CONFIRM_MS,
      begin: () => {
        this.inFlight.push(request);
        this.hasSentOn ||= request.value !== offValueOf(this.setup);
        this.lastWriteAt = this.context.clock.now();
      },
      onAnswer: (answer) => {
        this.inFlight.shift();
        this.takeRefusal(answer);
        if (answer.kind === 'ignored') this.forgetSetup();
        if (answer.kind === 'pulse') this.takePulse(answer);
        if (answer.kind !== 'done') return;
        this.hasSentOn = [request, ...this.inFlight].some(({ value }) => value !== offValueOf(this.setup));
        this.handle({ type: 'written', request, isProven: answer.isProven });
      },
    };
  }

  protected takeReading(reading: Reading): void {
    // It was read before the trip, or before the write that is on its way.
    const isOutdated = this.isReadingEarly || this.inFlight.length > 0;
    this.isReadingEarly = false;
    if (isOutdated) return;
    if (reading.kind === 'pulse' && this.setup.behaviour === 'PULSE') return this.takePulse(reading);
    // Another profile may have pulsed it.
    const value = reading.kind === 'pulse' ? levelFor(this.setup, reading.msLeft > 0) : reading.value;
    const mayFloat = !this.context.dialect.tellsUndriven;
    const { seen } = this.memory;
    if (mayFloat && this.phase.name === 'settled' && seen.value !== null && value !== seen.value)
      this.context.onReset();
    else this.handle({ type: 'read', value, mayFloat });
  }

  /** A Hold's press is sent at once, unless it follows the last write so soon that the presses may merge. */
  private get isFirstPress(): boolean {
    const { clock, intervalMs } = this.context;
    return (
      this.setup.behaviour === 'HOLD' && clock.now() - this.lastWriteAt > MERGING_INTERVALS * intervalMs()
    );
  }

  private get needsSerial(): boolean {
    return this.lastSerial === null && Boolean(requestOf(this.state)?.isPulse);
  }

  private get state(): OutputState {
    const { setup, memory, phase, reason, lastSerial } = this;
    return { setup, memory, phase, reason, lastSerial };
  }

  private get isKnownOff(): boolean {
    return this.memory.seen.value === offValueOf(this.setup) && !this.hasSentOn;
  }

  /** A press that never went out needs no off of its own. */
  private skipNeedlessOff(): void {
    const [request, last] = [requestOf(this.state), this.inFlight.at(-1)];
    if (!request) return;
    if (last?.value === request.value) this.phase = { name: 'writing', request: last, isLate: false };
    else if (this.isKnownOff) this.handle({ type: 'written', request, isProven: true });
  }

  private takePulse(report: PulseReport): void {
    const { clock, isSilent } = this.context;
    this.handle({ type: 'pulse', report, now: clock.now(), isLate: isSilent() });
  }

  private laneFor({ askedAt, isPartOfAllOff }: Request): WriteLane {
    if (!isStopping(this.state))
      return askedAt === null ? 'restore' : this.isFirstPress ? 'press' : 'gesture';
    // Where All off takes a write for each pin, those that may be running go first.
    return isPartOfAllOff && this.isKnownOff ? 'gesture' : 'off';
  }

  private commandFor({ value, isPulse }: Request): Command {
    const { pinKey, mode, pulseMs } = this.setup;
    if (isPulse) return { verb: 'P', pinKey, ms: pulseMs, serial: serialAfter(this.lastSerial ?? 0) };
    return value === null ? { verb: 'Q', pinKey } : { verb: 'W', pinKey, mode, value };
  }

  private handle(event: OutputEvent): void {
    ({
      memory: this.memory,
      phase: this.phase,
      reason: this.reason,
      lastSerial: this.lastSerial,
    } = nextOutput(this.state, event));
  }
}
