// Between a saved pin and its form.
import { durationOf } from './duration';
import type { PinEdits, TypedPin } from './fields';
import type { PinConfig } from './types';

export const typedPinOf = (pin: PinConfig): TypedPin => ({
  label: pin.label,
  mode: pin.mode,
  pullUp: pin.pullUp,
  activeLow: pin.activeLow,
  failSafe: pin.failSafe,
  behaviour: pin.behaviour,
  pulseMs: durationOf(pin.pulseMs),
  startUp: pin.startUp,
  activeWord: pin.activeWord,
  idleWord: pin.idleWord,
  displayType: pin.displayType,
  vRef: String(pin.vRef),
  windowSize: String(pin.windowSize),
});

/** A field that is not on show cannot be corrected, so it falls back to what is saved. */
export function withoutHidden(typed: TypedPin, saved: TypedPin): TypedPin {
  const { pulseMs } = typed.mode === 'OUTPUT' && typed.behaviour === 'PULSE' ? typed : saved;
  const { activeWord, idleWord } = typed.mode === 'INPUT' ? typed : saved;
  const { windowSize } = typed.displayType === 'CHART' ? typed : saved;
  return { ...typed, pulseMs, activeWord, idleWord, windowSize };
}

/** Another pin takes everything but the label. */
export const editsFor = ({ label }: PinConfig, edits: PinEdits): PinEdits => ({ ...edits, label });
