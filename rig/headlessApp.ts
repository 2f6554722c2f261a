import { changesMeaning, defaultPins, freshStartOf, SWITCHES_OFF } from '../src/model/pins';
import type { BoardType, PinSetup, PinView, Remembered } from '../src/model/types';
import type { Clock } from '../src/services/clock';
import { Connection } from '../src/services/connection/connection';
import { IDLE, type Phase } from '../src/services/connection/machine';
import type { LinkConfig } from '../src/services/link/link';
import { Listeners } from '../src/services/listeners';
import { BleTransport } from '../src/services/transport/ble/bleTransport';
import { PlxAdapter } from '../src/services/transport/plx/plxAdapter';
import type { Transport } from '../src/services/transport/types';
import { Phone } from './phone/phone';

export interface HeadlessOptions extends Partial<Omit<LinkConfig, 'pins'>> {
  pins?: Record<string, Partial<PinSetup>>;
  remembered?: Record<string, number>;
  transport?: Transport;
}

/** The app's connection, link and Bluetooth adapter, with no store and no screens on top. */
export class HeadlessApp {
  phase: Phase = IDLE;
  readonly views: Record<string, PinView | undefined> = {};
  readonly remembered: Record<string, Remembered | undefined> = {};
  readonly viewChanges = new Listeners<PinView & { pinKey: string }>();
  readonly samples = new Listeners<{ pinKey: string; value: number }>();
  readonly errors: string[] = [];
  /** For each reset noticed, whether it stopped the outputs. */
  readonly resets: boolean[] = [];
  readonly transport: Transport;
  readonly connection: Connection;
  config: LinkConfig;
  private knownToCheck = false;

  constructor(clock: Clock, deviceId: string, boardType: BoardType, options: HeadlessOptions = {}) {
    const { pins = {}, remembered = {}, pollMs = 500, restoreOnConnect = true } = options;
    const setups = defaultPins({ id: deviceId, boardType, abilities: null }).map((pin) => ({
      ...pin,
      ...pins[pin.pinKey],
    }));
    this.config = { pins: setups, pollMs, restoreOnConnect };
    for (const [pinKey, value] of Object.entries(remembered))
      this.remembered[pinKey] = { value, confirmed: true };
    this.transport =
      options.transport ?? new BleTransport(new PlxAdapter(Phone.current.os, async () => null, clock), clock);
    this.connection = new Connection(this.transport, clock, {
      deviceId,
      boardType,
      knownToCheck: () => this.knownToCheck,
      config: () => this.config,
      remembered: () => this.remembered,
      onRoundTrip: () => {},
      onRetry: () => {},
      onModule: () => {},
      onPhase: (phase) => {
        this.phase = phase;
        if (phase.name === 'connected') this.knownToCheck = phase.abilities.checked;
      },
      onView: (pinKey, view) => {
        this.views[pinKey] = view;
        this.viewChanges.emit({ ...view, pinKey });
      },
      onSample: (pinKey, value) => this.samples.emit({ pinKey, value }),
      onRemember: (pinKey, value) => (this.remembered[pinKey] = value),
      onRefusal: (pinKey, text) => this.errors.push(`${pinKey}: ${text}`),
      onBoardError: (text) => this.errors.push(text),
      onReset: (isHalted) => this.resets.push(isHalted),
    });
    this.connection.open();
  }

  /** Connected, with no visible pin still waiting for the board. */
  get isSettled(): boolean {
    const isOpen = ({ pinKey, visible, mode }: PinSetup) =>
      (visible || mode === 'OUTPUT' || mode === 'PWM') &&
      ['waiting', 'pending', 'unknown'].includes(this.views[pinKey]?.status ?? '');
    return this.phase.name === 'connected' && !this.config.pins.some(isOpen);
  }

  change(pinKey: string, changes: Partial<PinSetup>): void {
    const edit = (pin: PinSetup) => {
      const isNewMode = changes.mode !== undefined && changes.mode !== pin.mode;
      const edited = { ...pin, ...(isNewMode ? SWITCHES_OFF : {}), ...changes };
      if (changesMeaning(pin, edited)) this.remembered[pinKey] = freshStartOf(edited);
      return edited;
    };
    this.config = {
      ...this.config,
      pins: this.config.pins.map((pin) => (pin.pinKey === pinKey ? edit(pin) : pin)),
    };
    this.connection.refreshConfig();
  }
}
