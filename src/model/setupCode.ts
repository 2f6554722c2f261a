// A pin's set-up as the one number that the board keeps. docs/protocol.md gives its bits.
import { LONGEST_PULSE_IN_MS } from './pins';
import { START_UPS, type PinSetup } from './types';

/** The board holds no set-up for that pin. */
export const NO_SETUP = 0;

const KINDS = [
  { mode: 'ANALOG', behaviour: 'SWITCH' },
  { mode: 'INPUT', behaviour: 'SWITCH' },
  { mode: 'OUTPUT', behaviour: 'SWITCH' },
  { mode: 'OUTPUT', behaviour: 'HOLD' },
  { mode: 'OUTPUT', behaviour: 'PULSE' },
  { mode: 'PWM', behaviour: 'SWITCH' },
  { mode: 'SERVO', behaviour: 'SWITCH' },
  { mode: 'OUTPUT', behaviour: 'PULSE' },
] as const;
const PULSE_IN_SECONDS = 7;

const KIND_BITS = 7;
const ACTIVE_LOW = 8;
const PULL_UP_OR_FAIL_SAFE = 16;
const START_UP_SHIFT = 5;
const LENGTH_SHIFT = 7;

const lengthBitsOf = (pulseMs: number) =>
  pulseMs > LONGEST_PULSE_IN_MS
    ? ((pulseMs / 1000) << LENGTH_SHIFT) | PULSE_IN_SECONDS
    : pulseMs << LENGTH_SHIFT;

const pulseMsOf = (code: number) =>
  (code >> LENGTH_SHIFT) * ((code & KIND_BITS) === PULSE_IN_SECONDS ? 1000 : 1);

export function encodeSetup(setup: PinSetup): number {
  const { mode, behaviour, activeLow, pullUp, failSafe, startUp, pulseMs } = setup;
  return (
    KINDS.findIndex((kind) => kind.mode === mode && kind.behaviour === behaviour) |
    (activeLow ? ACTIVE_LOW : 0) |
    (pullUp || failSafe ? PULL_UP_OR_FAIL_SAFE : 0) |
    (START_UPS.indexOf(startUp) << START_UP_SHIFT) |
    (behaviour === 'PULSE' ? lengthBitsOf(pulseMs) : 0)
  );
}

/** The pin with that set-up, or as it is if there is none. */
export function withSetup<Pin extends PinSetup>(pin: Pin, code: number | null): Pin {
  const kind = code && KINDS[code & KIND_BITS];
  if (!kind) return pin;
  const hasOption = (code & PULL_UP_OR_FAIL_SAFE) !== 0;
  return {
    ...pin,
    ...kind,
    activeLow: (code & ACTIVE_LOW) !== 0,
    pullUp: hasOption && kind.mode === 'INPUT',
    failSafe: hasOption && kind.mode !== 'INPUT',
    startUp: START_UPS[(code >> START_UP_SHIFT) & 3] ?? 'OFF',
    pulseMs: kind.behaviour === 'PULSE' ? pulseMsOf(code) : pin.pulseMs,
  };
}

export const hasSetup = (pin: PinSetup, code: number | null) =>
  Boolean(code) && encodeSetup(withSetup(pin, code)) === encodeSetup(pin);

/** A partial set-up comes from release 1.1.0, which kept no Hold, Pulse, Stay off, servo or input's Active low. */
export const isPartial = (code: number) =>
  KINDS[code & KIND_BITS]?.behaviour !== 'PULSE' && code >> LENGTH_SHIFT === 1;

/** A partial set-up, with what it lacks taken from one that a phone remembers. */
export function completed(code: number, known: PinSetup): PinSetup {
  const held = withSetup(known, code);
  if (held.mode === 'INPUT' && known.mode === 'SERVO' && !held.pullUp) return known;
  if (held.mode !== known.mode) return held;
  if (held.mode === 'INPUT') return { ...held, activeLow: known.activeLow };
  if (known.behaviour !== 'SWITCH') return { ...known, activeLow: held.activeLow };
  const staysOff = known.startUp === 'STAY_OFF' && held.startUp === 'OFF' && !held.failSafe;
  return staysOff ? { ...held, startUp: 'STAY_OFF' } : held;
}
