import { catalogueOf, type CataloguePin } from './boards';
import type { BoardProfile, PinConfig, PinMode, PinSetup } from './types';

export const ANALOG_MAX = 1023;

/** It has the board's own LED, and so is the one thing that a new board can switch. */
export const LED_PIN = 'D13';

export const PULSE_MS = { min: 50, max: 86_400_000, usual: 500 };
/** A longer pulse is counted in whole seconds, which the sketch of 1.1.0 cannot do. */
export const LONGEST_PULSE_IN_MS = 60_000;
/** A longer pulse shows its time left, and can be stopped. */
export const BRIEF_PULSE_MS = 5000;

export const defaultVRef = (lowVoltage: boolean) => (lowVoltage ? 3.3 : 5);

export const MAX_VALUE: Record<PinMode, number> = {
  OUTPUT: 1,
  PWM: 255,
  SERVO: 180,
  INPUT: 1,
  ANALOG: ANALOG_MAX,
};

export type PinSwitch = 'pullUp' | 'activeLow' | 'failSafe';

export const SWITCHES_IN_MODE: Record<PinMode, PinSwitch[]> = {
  OUTPUT: ['activeLow', 'failSafe'],
  PWM: ['failSafe'],
  SERVO: ['failSafe'],
  INPUT: ['pullUp', 'activeLow'],
  ANALOG: [],
};

const SWITCHES_OFF: Record<PinSwitch, boolean> = { pullUp: false, activeLow: false, failSafe: false };

export const PLAIN_INPUT = { ...SWITCHES_OFF, mode: 'INPUT', behaviour: 'SWITCH', startUp: 'OFF' } as const;

export const switchesOn = (pin: PinSetup) => SWITCHES_IN_MODE[pin.mode].filter((name) => pin[name]);

export const pinIdOf = (boardId: string, pinKey: string) => `${boardId}:${pinKey}`;

export const isWritable = (mode: PinMode) => mode === 'OUTPUT' || mode === 'PWM' || mode === 'SERVO';

export function allowedModes({ kind, pwmCapable }: CataloguePin): PinMode[] {
  if (kind === 'ANALOG') return ['ANALOG'];
  return pwmCapable ? ['OUTPUT', 'PWM', 'SERVO', 'INPUT'] : ['OUTPUT', 'INPUT'];
}

export const isPossible = (pin: PinConfig) =>
  allowedModes(pin).includes(pin.mode) && pin.pulseMs >= PULSE_MS.min && pin.pulseMs <= PULSE_MS.max;

export const clampValue = (mode: PinMode, value: number) =>
  Math.min(MAX_VALUE[mode], Math.max(0, Math.round(value) || 0));

type Polarity = Pick<PinSetup, 'mode' | 'activeLow'>;

/** A servo has no off: it holds its angle. */
export function offValueOf({ mode, activeLow }: Polarity): number | null {
  if (mode === 'OUTPUT') return activeLow ? 1 : 0;
  return mode === 'PWM' ? 0 : null;
}

/** No restore turns such a pin on; only a gesture does. */
export const staysOff = ({ failSafe, behaviour }: PinSetup) => failSafe || behaviour !== 'SWITCH';

export const isOn = ({ activeLow }: Polarity, level: number) => level === (activeLow ? 0 : 1);

export const levelFor = ({ activeLow }: Polarity, on: boolean) => (on === activeLow ? 0 : 1);

export function isNearerOff(pin: Polarity, value: number, than: number): boolean {
  const off = offValueOf(pin);
  return off !== null && Math.abs(value - off) < Math.abs(than - off);
}

export const voltsOf = (value: number, vRef: number) => ((value / ANALOG_MAX) * vRef).toFixed(2);

export function defaultPins({
  id: boardId,
  boardType,
  abilities,
}: Pick<BoardProfile, 'id' | 'boardType' | 'abilities'>): PinConfig[] {
  const isLed = ({ pinKey }: CataloguePin) => pinKey === LED_PIN;
  const ledFirst = [...catalogueOf(boardType)].sort((a, b) => Number(isLed(b)) - Number(isLed(a)));
  return ledFirst.map((pin, order) => ({
    ...pin,
    ...SWITCHES_OFF,
    id: pinIdOf(boardId, pin.pinKey),
    boardId,
    label: pin.pinKey,
    behaviour: 'SWITCH',
    pulseMs: PULSE_MS.usual,
    startUp: 'OFF',
    activeWord: '',
    idleWord: '',
    mode: pin.kind === 'ANALOG' ? 'ANALOG' : isLed(pin) ? 'OUTPUT' : 'INPUT',
    visible: true,
    order,
    displayType: pin.kind === 'ANALOG' ? 'CHART' : null,
    vRef: defaultVRef(pin.kind === 'ANALOG' && Boolean(abilities?.lowVoltage)),
    windowSize: 60,
  }));
}

export const byPinKey = (pins: PinConfig[]): Record<string, PinConfig> =>
  Object.fromEntries(pins.map((pin) => [pin.pinKey, pin]));

export const inOrder = (pins: Record<string, PinConfig> = {}) =>
  Object.values(pins).sort((a, b) => a.order - b.order);

/** From D2 up, as the board lists them. */
export const digitalPinsOf = (pins: Record<string, PinConfig>) =>
  Object.values(pins)
    .filter(({ kind }) => kind === 'DIGITAL')
    .sort((a, b) => Number(a.pinKey.slice(1)) - Number(b.pinKey.slice(1)));

/** True if a value that was right for one setup means something else in the other. */
export const changesMeaning = (before: PinSetup, after: PinSetup) =>
  before.mode !== after.mode ||
  before.behaviour !== after.behaviour ||
  offValueOf(before) !== offValueOf(after);

/** The pin as it is saved: an option that its mode lacks is dropped. */
export function editedPin(before: PinConfig, edits: Partial<PinConfig>): PinConfig {
  const edited = { ...before, ...edits };
  const kept = SWITCHES_IN_MODE[edited.mode].map((name) => [name, edited[name]]);
  const pin: PinConfig = { ...edited, ...SWITCHES_OFF, ...Object.fromEntries(kept) };
  if (pin.mode !== 'OUTPUT') pin.behaviour = 'SWITCH';
  // A Hold must stop with the link, and a Pulse must end on time without it.
  if (pin.behaviour !== 'SWITCH') pin.failSafe = pin.behaviour === 'HOLD';
  return offValueOf(pin) === null || staysOff(pin) ? { ...pin, startUp: 'OFF' } : pin;
}

/** Names in a sentence, cut short if there are many. */
export const listOf = (names: string[]) =>
  names.length > 6 ? `${names.slice(0, 5).join(', ')} and ${names.length - 5} more` : names.join(', ');
