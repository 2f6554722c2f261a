import { LONGEST_PULSE_IN_MS, type PinSwitch } from './pins';
import type { Abilities, Behaviour, Feature, PinMode, PinSetup } from './types';

/** A sketch that knows only H, M, W and R. */
export const BASIC_SKETCH: Abilities = {
  features: [],
  isLocked: false,
  lowVoltage: false,
  radioPins: [],
  ownCodePins: [],
};

/** Until its first connection, a board is assumed to have every feature. */
export const has = (abilities: Abilities | null, feature: Feature) =>
  abilities?.features.includes(feature) ?? true;

/** The feature that the sketch needs for that option. Active low needs none, since the app inverts the level. */
function featureFor(option: PinSwitch, mode: PinMode): Feature | null {
  if (option === 'activeLow') return null;
  return mode === 'SERVO' ? 'servoFailSafe' : 'checks';
}

export function honours(abilities: Abilities | null, option: PinSwitch, mode: PinMode): boolean {
  const feature = featureFor(option, mode);
  return feature === null || has(abilities, feature);
}

export const canBehave = (abilities: Abilities | null, behaviour: Behaviour) =>
  behaviour === 'SWITCH' || has(abilities, behaviour === 'HOLD' ? 'checks' : 'pulse');

export const canTime = (abilities: Abilities | null, pulseMs: number) =>
  pulseMs <= LONGEST_PULSE_IN_MS || has(abilities, 'setups');

export const canWork = (abilities: Abilities | null, { behaviour, pulseMs }: PinSetup) =>
  canBehave(abilities, behaviour) && (behaviour !== 'PULSE' || canTime(abilities, pulseMs));

/** What has taken that pin: the radio, or the sketch's own code. Null if the app may control it. */
export function takerOf(abilities: Abilities | null, pinKey: string): 'radio' | 'ownCode' | null {
  if (abilities?.radioPins.includes(pinKey)) return 'radio';
  return abilities?.ownCodePins.includes(pinKey) ? 'ownCode' : null;
}

/** The setup without what that sketch cannot do. */
export const honouredSetup = (setup: PinSetup, abilities: Abilities): PinSetup => ({
  ...setup,
  pullUp: setup.pullUp && honours(abilities, 'pullUp', setup.mode),
  failSafe: setup.failSafe && honours(abilities, 'failSafe', setup.mode),
  startUp: setup.startUp === 'LAST' && !has(abilities, 'identity') ? 'OFF' : setup.startUp,
});
