import { honouredSetup } from '../../../model/abilities';
import { afterOptionsSent, afterSetUp } from '../../../model/memory';
import { MAX_VALUE } from '../../../model/pins';
import type { Abilities, PinMemory, PinSetup, PinView } from '../../../model/types';
import type { Clock } from '../../clock';
import { optionsOf, type Command } from '../../protocol/commands';
import type { Reading } from '../../protocol/reports';
import type { Answer, Dialect } from '../session/dialect';
import type { Step } from '../session/step';
import type { Epoch } from './epoch';

export interface PinContext {
  clock: Clock;
  abilities: Abilities;
  dialect: Dialect;
  epoch: Epoch;
  isSilent(): boolean;
  /** When the board counts as silent, unless it answers before. */
  silentAt(): number;
  dateOf(msAgo: number): string;
  /** Every analog reading, changed or not. */
  onSample(pinKey: string, value: number): void;
  onRefusal(pinKey: string, text: string): void;
  /** An output has changed on a board that has no other way to show a reset. */
  onReset(): void;
}

/** The scheduler's lanes for writes, most urgent first. */
export type WriteLane = 'off' | 'press' | 'gesture' | 'restore';

/** How much of the pin's setup the board has confirmed. */
type Taken = 'nothing' | 'mode' | 'everything' | 'refused';

/** What inputs and outputs share: the mode and then the options go out, and the pin can be read. */
export abstract class Pin {
  lastWriteAt = -Infinity;
  abstract memory: PinMemory;
  protected isReading = false;
  private taken: Taken = 'nothing';
  private isSettingUp = false;

  constructor(
    public setup: PinSetup,
    protected readonly context: PinContext,
  ) {}

  /** The app's value is in doubt, so the pin is read ahead of the polls. */
  abstract get needsReading(): boolean;
  /** The moments at which time alone changes something. */
  abstract get deadlines(): number[];
  abstract passTime(now: number): void;
  protected abstract get ownView(): PinView;
  protected abstract takeReading(reading: Reading): void;

  get needsMode(): boolean {
    return this.taken === 'nothing';
  }

  get isRefused(): boolean {
    return this.taken === 'refused';
  }

  get isSetUp(): boolean {
    return this.taken === 'everything';
  }

  /** Something is still to be written, now or later. */
  get hasWork(): boolean {
    return !this.isSetUp && !this.isRefused;
  }

  /** Null if it has nothing to write at this moment. */
  get lane(): WriteLane | null {
    return !this.isSetUp && !this.isRefused && !this.isSettingUp ? 'restore' : null;
  }

  get canRead(): boolean {
    return this.isSetUp && !this.hasWork && !this.isReading && this.isReadable;
  }

  protected get isReadable(): boolean {
    return this.context.dialect.canRead(this.setup.mode);
  }

  view(isSilent: boolean): PinView {
    if (this.isRefused) return { value: null, status: 'refused', reason: null };
    const view = this.ownView;
    return isSilent && view.status !== 'pending' && view.status !== 'unknown'
      ? { ...view, status: 'silent' }
      : view;
  }

  /** For an edit that leaves the meaning of its values as it was. */
  edit(setup: PinSetup, memory: PinMemory): void {
    const options = this.options;
    this.setup = setup;
    this.memory = memory;
    if (this.isSetUp) this.takeOptions(options);
  }

  nextWrite(): Step {
    const { pinKey, mode } = this.setup;
    const { options } = this;
    const command: Command = this.needsMode
      ? { verb: 'M', pinKey, mode }
      : { verb: 'O', pinKey, value: options };
    return {
      command,
      begin: () => {
        this.isSettingUp = true;
        if (command.verb === 'O') this.memory = afterOptionsSent(this.setup, this.memory);
      },
      onAnswer: (answer) => {
        this.isSettingUp = false;
        this.takeRefusal(answer);
        if (answer.kind === 'done') this.takeOptions(answer.options ?? this.options);
      },
    };
  }

  nextRead(): Step {
    return {
      command: { verb: 'R', pinKey: this.setup.pinKey },
      begin: () => (this.isReading = true),
      onAnswer: (answer) => {
        this.isReading = false;
        this.takeRefusal(answer);
        if ('pinKey' in answer) this.take(answer);
        else this.missReading();
      },
    };
  }

  /** A reading, asked for or not. One that does not fit the pin's mode is from before a change. */
  take(reading: Reading): void {
    const { kind, pinKey, value } = reading;
    const max = MAX_VALUE[this.setup.mode];
    const fits = value === null || ((max === 1) === (kind === 'level') && value <= max);
    if (this.isSetUp && pinKey === this.setup.pinKey && fits) this.takeReading(reading);
  }

  protected missReading(): void {}

  protected finishSetUp(): void {}

  protected forgetSetup(): void {
    this.taken = 'nothing';
  }

  protected takeRefusal(answer: Answer): void {
    if (answer.kind !== 'error') return;
    this.taken = 'refused';
    this.context.onRefusal(this.setup.pinKey, answer.text);
  }

  private get options(): number {
    return this.context.dialect.hasSessions
      ? optionsOf(honouredSetup(this.setup, this.context.abilities))
      : 0;
  }

  private takeOptions(options: number): void {
    this.taken = options === this.options ? 'everything' : 'mode';
    if (!this.isSetUp) return;
    this.memory = afterSetUp(honouredSetup(this.setup, this.context.abilities), this.memory);
    this.finishSetUp();
  }
}
