import { changesMeaning, isWritable, MAX_VALUE } from '../../model/pins';
import type { PinMode, PinSetup, PinView, Remembered } from '../../model/types';
import type { Clock } from '../clock';
import { optionsOf, type Command } from '../protocol/commands';
import type { Answer, Step } from './channel';
import { InputValue } from './inputValue';
import { OutputValue, type Request, type Start } from './outputValue';

const THROTTLE_MS = 50;

export interface PinListener {
  onView(pinKey: string, view: PinView): void;
  /** Every analog reading, changed or not. */
  onSample(pinKey: string, value: number): void;
  onRemember(pinKey: string, remembered: Remembered): void;
  onRefusal(pinKey: string, text: string): void;
  /** A board without confirmations no longer holds what it was given. */
  onStateLost(): void;
}

/** Brings one pin of the board in line with the app: mode, options, then value, one command at a time. */
export class PinLink {
  /** The app's value may be out of date, so the pin should be read ahead of the polls. */
  isStale = true;
  lastWriteAt = -Infinity;
  private value: OutputValue | InputValue;
  private boardMode: PinMode | null = null;
  private boardOptions: number | null = null;
  private isBusy = false;
  private isRefused = false;
  private readsUnanswered = 0;
  private shown: PinView | null = null;
  private told: Remembered | null;

  constructor(
    public setup: PinSetup,
    remembered: Remembered | null,
    private readonly checked: boolean,
    private readonly clock: Clock,
    private readonly listener: PinListener,
  ) {
    this.told = remembered;
    this.value = this.newValue(remembered);
  }

  get output(): OutputValue | null {
    return this.value instanceof OutputValue && !this.isRefused ? this.value : null;
  }

  get needsMode(): boolean {
    return this.boardMode !== this.setup.mode;
  }

  /** Someone is waiting for this pin, or it is failing and must not hold up a restore. */
  get isUrgent(): boolean {
    return Boolean(this.output?.request?.isGesture || this.output?.isOverdue);
  }

  get hasWork(): boolean {
    return !this.isRefused && (!this.isSetUp || Boolean(this.output?.request));
  }

  get canWrite(): boolean {
    return (
      this.hasWork && !this.isBusy && (!this.isSetUp || this.clock.now() >= this.lastWriteAt + THROTTLE_MS)
    );
  }

  /** Reading a PWM or servo pin can stop its signal on a sketch that is not ours. */
  get canRead(): boolean {
    const isSignal = this.setup.mode === 'PWM' || this.setup.mode === 'SERVO';
    return !this.isRefused && !this.hasWork && this.readsUnanswered === 0 && (this.checked || !isSignal);
  }

  get needsReading(): boolean {
    return this.output ? this.output.needsReading : this.isStale && this.setup.visible;
  }

  /** The next moment at which time alone changes something. */
  get dueAt(): number {
    if (this.value instanceof InputValue) return this.value.dueAt;
    const { request } = this.value;
    if (!request) return Infinity;
    const moments = [request.dueAt, this.lastWriteAt + THROTTLE_MS];
    return Math.min(...moments.filter((moment) => moment > this.clock.now()));
  }

  private get isSetUp(): boolean {
    return !this.needsMode && (!this.checked || this.boardOptions === optionsOf(this.setup));
  }

  /** Forgets what the board holds, as at a new connection or after a reset. */
  start(how: Start): void {
    this.boardMode = null;
    this.isRefused = false;
    this.isStale = true;
    this.output?.start(how);
    if (!this.checked && this.setup.mode !== 'OUTPUT' && this.output?.needsReading) this.output.doubt();
  }

  reconfigure(setup: PinSetup): void {
    const before = this.setup;
    this.setup = setup;
    this.isStale ||= setup.visible !== before.visible || setup.pullUp !== before.pullUp;
    if (changesMeaning(before, setup)) {
      this.told = null;
      this.shown = null;
      this.value = this.newValue(null);
      // The mode goes out again even if the board has it, since only that clears a refusal.
      this.start('restore');
    } else {
      this.output?.reconfigure(setup);
    }
  }

  nextWrite(): Step | null {
    const { pinKey, mode } = this.setup;
    if (this.needsMode) {
      return this.setUpStep({ verb: 'M', pinKey, mode }, () => (this.boardMode = mode));
    }
    if (!this.isSetUp) return this.setUpStep({ verb: 'O', pinKey, value: optionsOf(this.setup) }, () => {});
    const { output } = this;
    return output?.request ? this.valueStep(output, output.request) : null;
  }

  nextRead(): Step {
    const { value } = this;
    const onAnswer = (answer: Answer) => {
      this.readsUnanswered--;
      if (this.value !== value) return;
      if (answer.kind === 'error') this.refuse(answer.text);
      else if (answer.kind === 'lost' || answer.kind === 'closed') this.missReading();
      else this.take(answer);
    };
    return {
      exchanges: [{ command: { verb: 'R', pinKey: this.setup.pinKey }, onAnswer }],
      begin: () => {
        this.isStale = false;
        this.readsUnanswered++;
      },
    };
  }

  /** A reading, asked for or not. One that does not fit the pin's mode is from before a change. */
  take(answer: Answer): void {
    const { mode, pinKey } = this.setup;
    if (this.needsMode || !('pinKey' in answer) || answer.pinKey !== pinKey) return;
    if (answer.kind === 'undriven') return this.output?.reported(null);
    const isLevel = MAX_VALUE[mode] === 1;
    if (isLevel !== (answer.kind === 'level') || answer.value > MAX_VALUE[mode]) return;

    if (this.value instanceof InputValue) {
      if (mode === 'ANALOG') this.listener.onSample(pinKey, answer.value);
      this.value.reported(answer.value, this.clock.now());
    } else if (this.checked || this.value.needsReading) {
      this.value.reported(answer.value);
    } else if (this.value.view.status === 'confirmed' && this.value.view.value !== answer.value) {
      this.listener.onStateLost();
    }
  }

  /** Lets time pass, and tells the listener what has changed. */
  publish(): void {
    this.value.expire(this.clock.now());
    const { pinKey } = this.setup;
    const remembered = this.output?.remembered;
    if (
      remembered &&
      (remembered.value !== this.told?.value || remembered.confirmed !== this.told.confirmed)
    ) {
      this.told = remembered;
      this.listener.onRemember(pinKey, remembered);
    }
    const view: PinView = this.isRefused ? { value: null, status: 'refused' } : this.value.view;
    if (view.value !== this.shown?.value || view.status !== this.shown.status) {
      this.shown = view;
      this.listener.onView(pinKey, view);
    }
  }

  private newValue(remembered: Remembered | null): OutputValue | InputValue {
    const { mode } = this.setup;
    return isWritable(mode) ? new OutputValue(this.setup, remembered) : new InputValue(mode === 'INPUT');
  }

  private setUpStep(command: Command, onTaken: () => void): Step {
    const onAnswer = (answer: Answer) => {
      this.isBusy = false;
      if (answer.kind === 'error') this.refuse(answer.text);
      if (answer.kind !== 'done' && answer.kind !== 'passed') return;
      this.boardOptions = answer.kind === 'done' ? answer.options : 0;
      onTaken();
    };
    return {
      exchanges: [{ command, onAnswer }],
      begin: () => {
        this.isBusy = true;
        // If the reply is lost, the board may hold the old setting or the new.
        this.boardOptions = null;
        if (command.verb === 'M') this.boardMode = null;
      },
    };
  }

  private valueStep(output: OutputValue, request: Request): Step {
    const { pinKey, mode } = this.setup;
    const write: Command = { verb: 'W', pinKey, value: request.value };
    const onAnswer = (answer: Answer) => {
      this.isBusy = false;
      if (answer.kind === 'error') this.refuse(answer.text);
      else if (answer.kind === 'passed') output.written(request, 'sent');
      else if (answer.kind === 'done') output.written(request, 'confirmed');
      else if (answer.kind !== 'level') return;
      else if (answer.value === request.value) output.written(request, 'confirmed');
      // The write was lost, or the mode before it.
      else this.boardMode = null;
    };
    const isReadBack = !this.checked && mode === 'OUTPUT';
    return {
      exchanges: isReadBack
        ? [
            { command: write, onAnswer: () => {} },
            { command: { verb: 'R', pinKey }, onAnswer },
          ]
        : [{ command: write, onAnswer }],
      begin: () => {
        this.isBusy = true;
        this.lastWriteAt = this.clock.now();
        output.markSent(request, this.lastWriteAt);
      },
    };
  }

  // Our sketch counts a level as told once it has left, so a lost one must be asked for again.
  private missReading(): void {
    this.isStale ||= this.checked && this.setup.mode === 'INPUT';
  }

  private refuse(text: string): void {
    this.isRefused = true;
    this.listener.onRefusal(this.setup.pinKey, text);
  }
}
