import { withAsked, withSeen } from '../../../model/memory';
import type { PinMemory, PinSetup, PinStart, PinView, Tally } from '../../../model/types';
import type { Reading } from '../../protocol/reports';
import type { Step } from '../session/step';
import { Counter } from './counter';
import { inputViewOf, latestOf, nextInput, type InputEvent, type InputState } from './inputMachine';
import { Pin, type PinContext } from './pin';

/** A digital or analog input. */
export class InputPin extends Pin {
  private state: InputState;
  private counter: Counter | null;

  constructor(setup: PinSetup, memory: PinMemory, start: PinStart, context: PinContext) {
    super(setup, withAsked(memory, null), start, context);
    this.state = { name: 'unread', value: memory.seen.value };
    this.counter = this.counterFrom(memory.seen.tally);
  }

  /** The board pushes this pin's changes. Any other input is polled. */
  get isPushed(): boolean {
    return this.setup.mode === 'INPUT' && this.context.dialect.pushesInputs;
  }

  get needsReading(): boolean {
    return this.state.name === 'unread' && this.setup.visible;
  }

  get deadlines(): number[] {
    return [this.state.name === 'holding' ? this.state.until : Infinity, this.countDueAt];
  }

  protected get ownView(): PinView {
    return inputViewOf(this.state, this.counter?.tally ?? undefined);
  }

  private get countDueAt(): number {
    const { counter } = this;
    return counter && this.isSetUp && (this.setup.visible || counter.needsBaseline)
      ? counter.dueAt
      : Infinity;
  }

  nextCount(now: number): Step | undefined {
    return now >= this.countDueAt ? this.counter?.nextStep(this.setup) : undefined;
  }

  resetCount(): void {
    this.counter?.restart();
    this.rememberReading();
  }

  passTime(now: number): void {
    this.handle({ type: 'time', now });
  }

  /** A change may have gone unheard. */
  markUnread(): void {
    this.handle({ type: 'missed' });
    this.counter?.noteChange();
  }

  /** Readings come too often to save each one, so the latest is saved only when this is called. */
  rememberReading(): void {
    this.memory = withSeen(this.memory, { value: latestOf(this.state), tally: this.counter?.tally ?? null });
  }

  override edit(setup: PinSetup, memory: PinMemory): void {
    if (setup.visible !== this.setup.visible || setup.pullUp !== this.setup.pullUp) this.markUnread();
    // The board starts its own count over with the pull-up.
    if (this.counter && setup.pullUp !== this.setup.pullUp) this.counter = this.counterFrom(null);
    if (setup.activeLow !== this.setup.activeLow) this.counter?.restart();
    super.edit(setup, memory);
  }

  protected takeReading({ value }: Reading): void {
    // A hidden pin is muted only at its first push, so one that never changes costs no command.
    if (!this.setup.visible && this.isPushed) this.mute();
    if (value === null || !this.setup.visible) return;
    const isAnalog = this.setup.mode === 'ANALOG';
    // A stall may have delayed this reading by seconds, and a chart would show it as new.
    if (isAnalog && this.context.isSilent()) return;
    if (isAnalog) this.context.owner.tell({ type: 'sample', pinKey: this.setup.pinKey, value });
    if (value !== latestOf(this.state)) this.counter?.noteChange();
    const { clock, silentAt } = this.context;
    this.handle({ type: isAnalog ? 'measured' : 'level', value, now: clock.now(), staleAt: silentAt() });
  }

  // The sketch will not push a level again that it has sent, even if that reply was lost.
  protected override missReading(): void {
    if (this.isPushed) this.markUnread();
  }

  private counterFrom(tally: Tally | null): Counter | null {
    const { epoch } = this.context;
    return this.setup.mode === 'INPUT' && epoch !== null ? new Counter(tally, epoch, this.context) : null;
  }

  private handle(event: InputEvent): void {
    this.state = nextInput(this.state, event);
  }
}
