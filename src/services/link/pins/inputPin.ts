import type { PinMemory, PinSetup, PinView } from '../../../model/types';
import { inputViewOf, latestOf, nextInput, type InputEvent, type InputState } from './inputMachine';
import { Pin, type PinContext } from './pin';

/** A digital or analog input. */
export class InputPin extends Pin {
  private state: InputState;

  constructor(
    setup: PinSetup,
    public memory: PinMemory,
    context: PinContext,
  ) {
    super(setup, context);
    this.state = { name: 'unread', value: memory.reported };
  }

  /** Otherwise it is polled. */
  get isPushed(): boolean {
    return this.setup.mode === 'INPUT' && this.context.dialect.pushesInputs;
  }

  get needsReading(): boolean {
    return this.state.name === 'unread' && this.setup.visible;
  }

  get deadlines(): number[] {
    return this.state.name === 'holding' ? [this.state.until] : [];
  }

  protected get ownView(): PinView {
    return inputViewOf(this.state);
  }

  passTime(now: number): void {
    this.handle({ type: 'time', now });
  }

  /** A change may have gone unheard. */
  markUnread(): void {
    this.handle({ type: 'missed' });
  }

  /** Readings come too often to be remembered each. */
  rememberReading(): void {
    this.memory = { ...this.memory, reported: latestOf(this.state) };
  }

  override edit(setup: PinSetup, memory: PinMemory): void {
    if (setup.visible !== this.setup.visible || setup.pullUp !== this.setup.pullUp) this.markUnread();
    super.edit(setup, memory);
  }

  protected takeValue(value: number | null): void {
    if (value === null || !this.setup.visible) return;
    const isAnalog = this.setup.mode === 'ANALOG';
    // A stall may have held it for seconds, and a chart would take it for new.
    if (isAnalog && this.context.isSilent()) return;
    if (isAnalog) this.context.onSample(this.setup.pinKey, value);
    this.handle({ type: isAnalog ? 'measured' : 'level', value, now: this.context.clock.now() });
  }

  // The sketch counts a level as told once it has left, and will not push it again.
  protected override missReading(): void {
    if (this.isPushed) this.markUnread();
  }

  private handle(event: InputEvent): void {
    this.state = nextInput(this.state, event);
  }
}
