// How a pin's memory changes: what the phone last saw, and what the board has yet to take.
import { changesMeaning, isNearerOff, offValueOf } from './pins';
import { encodeSetup, hasSetup, withSetup } from './setupCode';
import { tallyAfterEdit } from './tally';
import type { Asked, PinMemory, PinSetup, PinState, PinView, Reason, Seen } from './types';

export const BLANK_MEMORY: PinMemory = {
  seen: { setup: null, value: null, isTripped: false, tally: null },
  asked: null,
};

export const withSeen = ({ seen, asked }: PinMemory, news: Partial<Seen>): PinMemory => ({
  seen: { ...seen, ...news },
  asked,
});

export const withAsked = ({ seen }: PinMemory, asked: Asked | null): PinMemory => ({ seen, asked });

/** For a board that may be another one: only a request for off is kept. */
export const forAnotherBoard = ({ asked }: PinMemory) =>
  withAsked(BLANK_MEMORY, asked?.kind === 'off' ? asked : null);

/** The value of the write that is still open. Null if there is none, or it takes a servo's pulses away. */
export function openValueOf(setup: PinSetup, { asked }: PinMemory): number | null {
  if (!asked || asked.kind === 'heldBack') return null;
  return asked.kind === 'off' ? offValueOf(setup) : asked.value;
}

/** True if the user has asked for less than that, and the board has not confirmed it. */
export function isAboveAsked(setup: PinSetup, memory: PinMemory, value: number): boolean {
  const asked = openValueOf(setup, memory);
  const isLowering = memory.asked?.kind === 'off' || memory.asked?.kind === 'less';
  return isLowering && asked !== null && isNearerOff(setup, asked, value);
}

/** Seen on, or asked to be. */
export const mayBeOn = (setup: PinSetup, memory: PinMemory) =>
  [memory.seen.value, openValueOf(setup, memory)].some(
    (value) => value !== null && value !== offValueOf(setup),
  );

export const wasSeenOn = (setup: PinSetup, memory: PinMemory) => mayBeOn(setup, withAsked(memory, null));

export const hasFailSafe = (setup: PinSetup, { seen }: PinMemory) =>
  Boolean(seen.setup) && withSetup(setup, seen.setup).failSafe;

export function afterRequest(setup: PinSetup, memory: PinMemory, value: number): PinMemory {
  if (value === offValueOf(setup)) return withAsked(memory, { kind: 'off' });
  const isLess = [memory.seen.value, openValueOf(setup, memory)].some(
    (before) => before !== null && isNearerOff(setup, value, before),
  );
  return withAsked(memory, { kind: isLess ? 'less' : 'more', value });
}

/** The off is noted for an input or a servo too, since another phone may have made it an output. */
export const afterAllOff = (setup: PinSetup, memory: PinMemory) =>
  setup.mode === 'SERVO' && memory.asked ? memory : withAsked(memory, { kind: 'off' });

/** Asks for a restore to that value, unless the user has a request open. */
export const afterRestore = (memory: PinMemory, value: number) =>
  ['off', 'less', 'heldBack'].includes(memory.asked?.kind ?? '')
    ? memory
    : withAsked(memory, { kind: 'restore', value });

/** The board has reported that value, or null for not driven. `isOvertaken`: a newer request is on its way. */
export function afterReport(
  setup: PinSetup,
  memory: PinMemory,
  value: number | null,
  isOvertaken = false,
): PinMemory {
  const isStillOwed =
    memory.asked?.kind === 'heldBack'
      ? value === null || value === offValueOf(setup)
      : isOvertaken || (value !== null && isAboveAsked(setup, memory, value));
  return withSeen(isStillOwed ? memory : withAsked(memory, null), { value, isTripped: false });
}

export const afterSetUp = (taken: PinSetup, memory: PinMemory) =>
  taken.mode === 'ANALOG' || hasSetup(taken, memory.seen.setup)
    ? memory
    : withSeen(memory, { setup: encodeSetup(taken) });

/** Once the session has closed, a pin is assumed off only if the board had confirmed its fail-safe. */
export function afterFailSafe(setup: PinSetup, memory: PinMemory): PinMemory {
  const { seen, asked } = memory;
  if (!hasFailSafe(setup, memory) || !wasSeenOn(withSetup(setup, seen.setup), memory)) return memory;
  // A restart or an edit may have stopped it first.
  if (asked?.kind === 'restore') return memory;
  if (hasSetup(setup, seen.setup))
    return withSeen(withAsked(memory, null), { value: offValueOf(setup), isTripped: true });
  // An edit may have reached the board first, so the value is merely in doubt.
  if (asked || seen.value === null) return memory;
  return changesMeaning(withSetup(setup, seen.setup), setup)
    ? afterNewMeaning(setup, memory)
    : withAsked(memory, { kind: 'more', value: seen.value });
}

export function afterEdit(before: PinSetup, after: PinSetup, memory: PinMemory): PinMemory {
  const { seen, asked } = memory;
  const isVoid = changesMeaning(before, after) && asked?.kind !== 'off';
  return withSeen(isVoid ? withAsked(memory, null) : memory, {
    // With a write still open, the last value seen may not be the pin's.
    value: before.mode !== after.mode || (isVoid && asked) ? null : seen.value,
    tally: tallyAfterEdit(before, after, seen.tally),
  });
}

/** A pin whose values are about to mean something else starts off. */
export function afterNewMeaning(setup: PinSetup, memory: PinMemory): PinMemory {
  const off = offValueOf(setup);
  return off === null ? memory : afterRestore(memory, off);
}

/** The reason to show for a tap that the last connection left unconfirmed, unless the pin has its value. */
export function reasonForOpenTap(setup: PinSetup, { asked }: PinMemory, value: number | null): Reason | null {
  if ((asked?.kind !== 'more' && asked?.kind !== 'less') || value === asked.value) return null;
  return setup.behaviour === 'PULSE' ? 'pulseUnknown' : 'unconfirmed';
}

/** Why a new connection finds the pin at that value, if it needs saying. `ifStopped` explains an off. */
export function reasonFor(
  setup: PinSetup,
  memory: PinMemory,
  found: number | null,
  ifStopped: Reason,
): Reason | null {
  const { seen } = memory;
  const off = offValueOf(setup);
  const value = found ?? off;
  const isPulse = setup.behaviour === 'PULSE';
  const tapReason = reasonForOpenTap(setup, memory, value);
  const mayHaveTripped = hasFailSafe(setup, memory) && openValueOf(setup, memory) === seen.value;
  if (tapReason && !mayHaveTripped) return tapReason;
  const isAsAsked = value !== null && value === openValueOf(setup, memory);
  if ((seen.value === null && off !== null) || value === seen.value || isAsAsked)
    return seen.isTripped && value === off ? 'failSafe' : null;
  if (value !== off) return 'changedOnBoard';
  // A pulse ends by itself.
  return isPulse && ifStopped === 'changedOnBoard' ? null : ifStopped;
}

export function offlineView(setup: PinSetup, state: PinState | undefined): PinView {
  const memory = state ?? BLANK_MEMORY;
  const { value, isTripped, tally } = memory.seen;
  const isPulseOpen = setup.behaviour === 'PULSE' && memory.asked?.kind === 'more';
  return {
    value: value ?? (state?.updatedAt ? offValueOf(setup) : null),
    status: openValueOf(setup, memory) === null ? 'offline' : 'unconfirmed',
    reason: isPulseOpen ? 'pulseUnknown' : isTripped ? 'failSafe' : null,
    ...(tally && { tally }),
  };
}
