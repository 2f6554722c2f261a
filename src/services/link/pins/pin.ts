import { has, honouredSetup } from '../../../model/abilities';
import { afterSetUp, withSeen } from '../../../model/memory';
import { MAX_VALUE } from '../../../model/pins';
import { encodeSetup } from '../../../model/setupCode';
import type { Abilities, PinMemory, PinSetup, PinStart, PinView } from '../../../model/types';
import type { Clock } from '../../clock';
import { optionsOf, type Command } from '../../protocol/commands';
import type { Reading } from '../../protocol/reports';
import type { LinkOwner } from '../news';
import type { Answer, Dialect } from '../session/dialect';
import type { Step } from '../session/step';

export interface PinContext {
  clock: Clock;
  abilities: Abilities;
  dialect: Dialect;
  epoch: number | null;
  owner: LinkOwner;
  intervalMs(): number;
  isSilent(): boolean;
  /** When the board counts as silent, unless it answers before. */
  silentAt(): number;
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
  protected isReading = false;
  private isMuted = false;
  private taken: Taken;
  /** The set-up code that the board is known to hold, or null. */
  private heldCode: number | null;
  private isSettingUp = false;

  constructor(
    public setup: PinSetup,
    public memory: PinMemory,
    { needsMode, needsSetup }: PinStart,
    protected readonly context: PinContext,
  ) {
    const lacksCode = needsSetup && this.takesCode;
    this.heldCode = lacksCode ? null : encodeSetup(setup);
    this.taken = needsMode ? 'nothing' : lacksCode ? 'mode' : 'everything';
  }

  /** The app's value may be stale, so the pin is read ahead of the polls. */
  abstract get needsReading(): boolean;
  /** The moments at which time alone changes something. */
  abstract get deadlines(): number[];
  abstract markUnread(): void;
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

  /** The store's memory of the pin after an edit. With an earlier edit still on its way, the board may hold either. */
  memoryAfterEdit(memory: PinMemory): PinMemory {
    return this.taken === 'mode' ? withSeen(memory, { setup: null }) : memory;
  }

  /** For an edit that leaves the meaning of its values as it was. */
  edit(setup: PinSetup, memory: PinMemory): void {
    const { options } = this;
    this.memory = encodeSetup(setup) === encodeSetup(this.setup) ? memory : this.memoryAfterEdit(memory);
    this.setup = setup;
    this.isMuted &&= !setup.visible;
    if (this.isSetUp) this.takeOptions(options);
  }

  nextWrite(): Step {
    const command = this.setUpCommand;
    return {
      command,
      begin: () => {
        this.isSettingUp = true;
        if (command.verb === 'U') this.heldCode = null;
      },
      onAnswer: (answer) => {
        this.isSettingUp = false;
        this.takeRefusal(answer);
        if (answer.kind !== 'done') return;
        if (command.verb === 'U') this.heldCode = command.code;
        this.takeOptions(answer.options ?? this.options);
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

  protected forgetSetup(): void {
    this.taken = 'nothing';
  }

  protected takeRefusal(answer: Answer): void {
    if (answer.kind !== 'error') return;
    this.taken = 'refused';
    this.context.owner.tell({ type: 'error', text: `${this.setup.pinKey}: ${answer.text}` });
  }

  protected mute(): void {
    const { options } = this;
    this.isMuted = true;
    this.takeOptions(options);
  }

  private get takesCode(): boolean {
    return this.setup.mode !== 'ANALOG' && has(this.context.abilities, 'setups');
  }

  private get lacksCode(): boolean {
    return this.takesCode && this.heldCode !== encodeSetup(this.setup);
  }

  private get setUpCommand(): Command {
    const { pinKey, mode } = this.setup;
    if (this.needsMode) return { verb: 'M', pinKey, mode };
    return this.lacksCode
      ? { verb: 'U', pinKey, code: encodeSetup(this.setup) }
      : { verb: 'O', pinKey, value: this.options };
  }

  private get options(): number {
    const { dialect, abilities } = this.context;
    return dialect.hasSessions ? optionsOf(honouredSetup(this.setup, abilities), this.isMuted) : 0;
  }

  private takeOptions(options: number): void {
    this.taken = this.lacksCode || options !== this.options ? 'mode' : 'everything';
    if (this.isSetUp)
      this.memory = afterSetUp(honouredSetup(this.setup, this.context.abilities), this.memory);
  }
}
