import { afterRestore, openValueOf, withAsked, withSeen } from './memory';
import { isNearerOff, offValueOf, staysOff } from './pins';
import { withSetup } from './setupCode';
import type { BoardProfile, Findings, HeldPin, PinMemory, PinSetup } from './types';

export const hasRestarted = ({ epoch }: BoardProfile, findings: Findings) =>
  findings.isFresh || (epoch !== null && epoch !== findings.epoch);

export const isRestorable = (setup: PinSetup) => !staysOff(setup) && setup.startUp !== 'STAY_OFF';

/** What a restart restores. Null leaves a servo without pulses. `last` is the board's record, if it keeps one. */
export function restoredValue(setup: PinSetup, memory: PinMemory, last: HeldPin['last']): number | null {
  const { seen, asked } = memory;
  const off = offValueOf(setup);
  if (!isRestorable(setup) || staysOff(withSetup(setup, seen.setup))) return off;
  const isOwed = asked?.kind === 'restore' || asked?.kind === 'heldBack';
  const remembered = isOwed ? asked.value : seen.value;
  // The board's record may lag, so it is used only if this phone did not make the last change.
  const value = (last && !last.isMine ? last.value : remembered) ?? off;
  const unconfirmed = isOwed ? null : openValueOf(setup, memory);
  if (unconfirmed === null || value === null) return value;
  // An unconfirmed request is neither replayed nor undone: the value nearer off wins.
  return off === null ? null : isNearerOff(setup, unconfirmed, value) ? unconfirmed : value;
}

/** Asks for the value to be restored. While outputs are halted it is held back, and the pin is turned off. */
export function afterRestart(
  setup: PinSetup,
  memory: PinMemory,
  value: number | null,
  isHalted: boolean,
): PinMemory {
  if (value === null) return withSeen(withAsked(memory, null), { value });
  if (isHalted && value !== offValueOf(setup)) return withAsked(memory, { kind: 'heldBack', value });
  return afterRestore(
    memory.asked?.kind === 'off' && setup.mode !== 'SERVO' ? memory : withAsked(memory, null),
    value,
  );
}
