// Whether a pin keeps the phone's set-up or takes the board's, as a phone connects.
import { afterEdit, withSeen } from './memory';
import { changesMeaning, PLAIN_INPUT } from './pins';
import { completed, encodeSetup, hasSetup, isPartial, NO_SETUP, withSetup } from './setupCode';
import type { Findings, PinConfig, PinMemory, SavedBoard } from './types';

export interface SetupChoice {
  pin: PinConfig;
  memory: PinMemory;
  /** The board's set-up has replaced the phone's, or an edit of it. */
  change: 'adopted' | 'editDropped' | null;
  needsSetup: boolean;
}

/** The board's set-up wins. An edit is kept only if the board still has the set-up that the edit was made to. */
export function chooseSetup(
  own: PinConfig,
  memory: PinMemory,
  code: number,
  knowsBoard: boolean,
): SetupChoice {
  const lastSeen = memory.seen.setup;
  const fillsIn = knowsBoard && isPartial(code) && lastSeen !== code;
  const held = fillsIn ? encodeSetup(completed(code, withSetup(own, lastSeen))) : code;
  // Another phone may have made the pin a plain input before this one could send its first set-up.
  const base = lastSeen === NO_SETUP ? encodeSetup({ ...own, ...PLAIN_INPUT }) : (lastSeen ?? held);
  const stands = (knowsBoard && base === held) || hasSetup(own, held);
  const pin = stands ? own : withSetup(own, held);
  const wasEdited = Boolean(lastSeen) && !hasSetup(own, lastSeen);
  const isValueVoid = changesMeaning(withSetup(own, lastSeen), withSetup(own, held));
  return {
    pin,
    memory: withSeen(afterEdit(own, pin, memory), { setup: held, ...(isValueVoid && { value: null }) }),
    change: stands ? null : wasEdited ? 'editDropped' : 'adopted',
    needsSetup: fillsIn || !hasSetup(pin, held),
  };
}

/**
 * For a pin with no set-up on the board. A guest is a phone that is new to a board which another has set up.
 * It does not know the wiring, so it makes the pin a plain input.
 */
export const offerSetup = (own: PinConfig, memory: PinMemory, isGuest: boolean): SetupChoice => ({
  pin: isGuest ? { ...own, ...PLAIN_INPUT } : own,
  memory: withSeen(memory, { setup: memory.seen.setup ?? NO_SETUP }),
  change: null,
  needsSetup: true,
});

/** The board's set-ups that a paste would replace. An older sketch reports none, so those last sent are used. */
export function pasteConflicts(
  { profile, pins, states }: SavedBoard,
  findings: Findings,
): Record<string, number> {
  const conflicts: Record<string, number> = {};
  for (const pin of profile.isPasted ? Object.values(pins) : []) {
    const held = findings.pins[pin.pinKey]?.setup ?? states[pin.pinKey]?.seen.setup;
    if (held && !hasSetup(pin, held)) conflicts[pin.pinKey] = held;
  }
  return conflicts;
}
