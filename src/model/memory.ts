// Every rule for what is remembered of a pin. The link, the store and the saved format only call these.
import { changesMeaning, isNearerOff, isWritable, offValueOf, staysOff } from './pins';
import { fromZero } from './tally';
import type { PinMemory, PinSetup, PinState, PinView, Tally } from './types';

export const blankMemory = (setup: PinSetup): PinMemory => ({
  reported: null,
  wanted: offValueOf(setup),
  asked: null,
  hasFailSafe: false,
  isEditPending: false,
  reason: null,
  tally: null,
});

/** Of two values that the pin may hold, the one that is safe to ask for again. A servo has none. */
function saferOf(setup: PinSetup, one: number, other: number | null): number | null {
  const off = offValueOf(setup);
  if (off === null || other === null || staysOff(setup)) return off;
  return isNearerOff(setup, one, other) ? one : other;
}

/** True if the user has asked for less than that, and the board has not confirmed it. */
export const isAboveAsked = (setup: PinSetup, { asked }: PinMemory, value: number) =>
  asked !== null && isNearerOff(setup, asked, value);

/** Seen on, or asked to be. */
export const mayBeOn = (setup: PinSetup, { reported, asked }: PinMemory) =>
  [reported, asked].some((value) => value !== null && value !== offValueOf(setup));

export const afterRequest = (setup: PinSetup, memory: PinMemory, value: number): PinMemory => ({
  ...memory,
  asked: value,
  wanted: saferOf(setup, value, memory.wanted),
  reason: null,
});

/** The board holds that value. It is overtaken if a newer request is on its way. */
export function afterReport(
  setup: PinSetup,
  memory: PinMemory,
  value: number,
  isOvertaken = false,
): PinMemory {
  if (memory.asked !== null && (isOvertaken || isAboveAsked(setup, memory, value)))
    return { ...memory, reported: value, wanted: saferOf(setup, memory.asked, value) };
  return { ...memory, reported: value, wanted: staysOff(setup) ? offValueOf(setup) : value, asked: null };
}

export function afterUndriven(setup: PinSetup, memory: PinMemory): PinMemory {
  const wasPulsing =
    setup.behaviour === 'PULSE' && memory.asked !== null && memory.asked !== offValueOf(setup);
  return { ...memory, reported: null, asked: null, reason: wasPulsing ? 'pulseUnknown' : memory.reason };
}

export function afterAllOff(setup: PinSetup, memory: PinMemory): PinMemory {
  const off = offValueOf(setup);
  return off === null ? memory : afterRequest(setup, memory, off);
}

/** The board may have lost power before it had recorded an off. `wasInUse` rules out another phone's later on. */
export function afterReset(setup: PinSetup, memory: PinMemory, wasInUse: boolean): PinMemory {
  const off = offValueOf(setup);
  if (!isWritable(setup.mode)) return memory;
  if (setup.startUp === 'LAST') return wasInUse && memory.wanted === off ? { ...memory, asked: off } : memory;
  const restarted = { ...afterUndriven(setup, memory), hasFailSafe: false };
  const owesOff = setup.startUp === 'STAY_OFF' || (off !== null && memory.wanted === off);
  return owesOff ? { ...restarted, wanted: off, asked: off } : restarted;
}

/** A halt has kept it from its value. */
export const isHeldBack = (setup: PinSetup, { reported, wanted, asked }: PinMemory) =>
  asked === null &&
  (reported === null || (reported === offValueOf(setup) && reported !== (wanted ?? reported)));

/** The session has ended. Only a fail-safe that the board had confirmed is taken to have acted. */
export const afterFailSafe = (setup: PinSetup, memory: PinMemory): PinMemory =>
  memory.hasFailSafe && mayBeOn(setup, memory)
    ? { ...memory, reported: offValueOf(setup), wanted: offValueOf(setup), asked: null, reason: 'failSafe' }
    : memory;

function tallyAfterEdit(before: PinSetup, after: PinSetup, tally: Tally | null): Tally | null {
  if (!tally || before.pullUp !== after.pullUp) return null;
  return before.activeLow === after.activeLow ? tally : fromZero(tally);
}

export function afterEdit(before: PinSetup, after: PinSetup, memory: PinMemory): PinMemory {
  const off = offValueOf(after);
  if (changesMeaning(before, after)) {
    // Off counts as asked for, so that it is written even with restore switched off.
    const reported = before.mode === after.mode ? memory.reported : null;
    return { ...blankMemory(after), reported, asked: off, isEditPending: true };
  }
  const isForBoard =
    before.failSafe !== after.failSafe ||
    before.pullUp !== after.pullUp ||
    (before.startUp === 'LAST') !== (after.startUp === 'LAST');
  const tally = tallyAfterEdit(before, after, memory.tally);
  return { ...memory, tally, isEditPending: memory.isEditPending || isForBoard };
}

/** New options are on their way, and until they are confirmed the board may hold either. */
export const afterOptionsSent = (setup: PinSetup, memory: PinMemory): PinMemory => ({
  ...memory,
  hasFailSafe: false,
  asked: memory.asked ?? (memory.hasFailSafe && mayBeOn(setup, memory) ? memory.reported : null),
});

export const afterSetUp = (taken: PinSetup, memory: PinMemory): PinMemory => ({
  ...memory,
  hasFailSafe: taken.failSafe,
  isEditPending: false,
});

/** It is, or may be, another machine, so nothing is asked of it before it has been read. */
export const onAnotherBoard = ({ isEditPending }: PinMemory): PinMemory => ({
  reported: null,
  wanted: null,
  asked: null,
  hasFailSafe: false,
  isEditPending,
  reason: null,
  tally: null,
});

export function offlineView(setup: PinSetup, state: PinState | undefined): PinView {
  const { reported = null, asked = null, reason = null, updatedAt = null } = state ?? {};
  const value = reported ?? (updatedAt === null ? null : offValueOf(setup));
  return {
    value,
    status: asked === null ? 'offline' : 'unconfirmed',
    reason,
    ...(state?.tally && { tally: state.tally }),
  };
}
