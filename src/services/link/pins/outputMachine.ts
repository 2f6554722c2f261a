import {
  afterAllOff,
  afterFailSafe,
  afterReport,
  afterRequest,
  afterRestore,
  isAboveAsked,
  mayBeOn,
  openValueOf,
  reasonFor,
  reasonForOpenTap,
  wasSeenOn,
  withAsked,
  withSeen,
} from '../../../model/memory';
import { clampValue, offValueOf } from '../../../model/pins';
import type { PinStart, Reason } from '../../../model/types';
import { isStopping, requestOf, SETTLED, write, type OutputState, type Request } from './outputState';
import { takePulseReport, tapPulse, type PulseReport } from './pulseTransitions';

export const CONFIRM_MS = 2000;
/** How long after its end a pulse may be called running, until the board confirms it. */
export const PULSE_GRACE_MS = 500;

export type OutputEvent =
  | { type: 'start'; start: PinStart; canRead: boolean }
  | { type: 'resume' }
  /** A change may have gone unheard. */
  | { type: 'missed' }
  | { type: 'ask'; value: number; now: number }
  | { type: 'allOff'; now: number }
  | { type: 'pulse'; report: PulseReport; now: number; isLate: boolean }
  | { type: 'written'; request: Request; isProven: boolean }
  /** Null if the pin is not driven. */
  | { type: 'read'; value: number | null; mayFloat: boolean }
  | { type: 'time'; now: number; canRead: boolean }
  /** The session has closed or is about to, which trips the fail-safes. */
  | { type: 'sessionClosed'; isSetUp: boolean }
  | { type: 'abandon'; canRead: boolean };

const restore = (state: OutputState, value: number) =>
  write({ ...state, memory: afterRestore(state.memory, value) }, { value, askedAt: null });

const readAgain = (state: OutputState): OutputState => ({
  ...state,
  phase: { name: 'reading', ifStopped: null },
});

/** A PWM pin that cannot be read gets its last value, or a lower one that was asked for. A servo is not moved. */
function giveUp(state: OutputState, canRead: boolean): OutputState {
  const { setup, memory } = state;
  const { value } = memory.seen;
  if (canRead || value === null || setup.mode === 'SERVO') return readAgain(state);
  if (isAboveAsked(setup, memory, value)) return restore(state, openValueOf(setup, memory) ?? value);
  return restore({ ...state, reason: 'notCarriedOut' }, value);
}

function start(before: OutputState, how: PinStart, canRead: boolean): OutputState {
  const { value, ifStopped } = how;
  const reason = how.restore?.reason ?? null;
  const { setup, memory } = before;
  const state: OutputState = {
    ...before,
    reason,
    phase: { name: 'reading', ifStopped: canRead ? ifStopped : null },
  };
  const kind = memory.asked?.kind;
  const off = offValueOf(setup);
  // Any other request may have been carried out or overtaken, so that pin is read first.
  const isOwed =
    kind === 'restore' || kind === 'off' || (!canRead && isAboveAsked(setup, memory, memory.seen.value ?? 0));
  const owed = isOwed ? openValueOf(setup, memory) : kind === 'heldBack' && how.restore ? off : null;
  // Note the reported value, since an off is sent ahead of other restores if the pin is known to be on.
  if (owed !== null)
    return restore(
      owed === off && value !== undefined ? { ...state, memory: withSeen(memory, { value }) } : state,
      owed,
    );
  const isServoToStop = kind === 'off' && setup.failSafe && typeof value === 'number';
  if (isServoToStop) return write(state, { value: null, askedAt: null });
  // A running pulse is read, for its time left.
  const isReported = value !== undefined && (setup.behaviour !== 'PULSE' || value === off);
  return isReported ? read(state, value, false) : state;
}

function reasonOnReading({ setup, memory, phase, reason }: OutputState, found: number | null): Reason | null {
  if (phase.name === 'reading' && phase.ifStopped)
    return reason ?? reasonFor(setup, memory, found, phase.ifStopped);
  const value = found ?? offValueOf(setup);
  const asked = openValueOf(setup, memory);
  const expected = asked ?? memory.seen.value ?? (setup.mode === 'SERVO' ? null : value);
  if (value === expected) return reason;
  return asked === null ? 'changedOnBoard' : (reason ?? 'notCarriedOut');
}

function read(state: OutputState, level: number | null, mayFloat: boolean): OutputState {
  const { setup, memory, phase } = state;
  const { seen } = memory;
  // The board answers with a level, not a pulse report, only if it holds no pulse serial.
  if (phase.name === 'writing') return phase.request.isPulse ? { ...state, lastSerial: 0 } : state;
  if (phase.name === 'settled' && (mayFloat || level === seen.value))
    return phase.isStale ? { ...state, phase: SETTLED } : state;
  const [off, asked] = [offValueOf(setup), openValueOf(setup, memory)];
  // A basic sketch's pin may float. Trust only an on that was seen or asked for, on a pin that was seen driven.
  const isBelieved =
    !mayFloat || (level !== off && seen.value !== null && [seen.value, asked].includes(level));
  const value = isBelieved ? level : null;
  const found: OutputState = {
    ...state,
    lastSerial: 0,
    memory: afterReport(setup, memory, value),
    phase: { name: 'settled', isProven: !mayFloat },
  };
  if (
    value !== null &&
    asked !== null &&
    isAboveAsked(setup, memory, value) &&
    phase.name === 'reading' &&
    phase.ifStopped
  )
    return restore(found, asked);
  const next = { ...found, reason: reasonOnReading(state, value) };
  // Drop a lower value that the tile reports as not carried out, or the next connection would send it.
  if (next.memory.asked?.kind === 'less') next.memory = withAsked(next.memory, null);
  // An output must not float, and a Hold or Pulse pin that is unexpectedly on is turned off.
  const mustStop = value === null || (setup.behaviour !== 'SWITCH' && value !== off);
  if (!mustStop || off === null) return next;
  return restore({ ...next, reason: next.reason ?? reasonForOpenTap(setup, memory, off) }, off);
}

function sessionClosed(state: OutputState, isSetUp: boolean): OutputState {
  const { setup, memory, phase } = state;
  if (!mayBeOn(setup, memory)) return state;
  // The edit that drops its fail-safe may have come too late.
  if (!setup.failSafe)
    return !isSetUp && phase.name === 'settled'
      ? { ...state, phase: { name: 'reading', ifStopped: 'failSafe' } }
      : state;
  const off = offValueOf(setup);
  const isAskedOff = memory.asked?.kind === 'off' || (off !== null && openValueOf(setup, memory) === off);
  const tripped: OutputState = {
    ...state,
    memory: afterFailSafe(setup, memory),
    reason: isAskedOff ? state.reason : wasSeenOn(setup, memory) ? 'failSafe' : 'unconfirmed',
  };
  // The off is written even where the board has done so itself, since it may never have had the fail-safe.
  return off === null ? readAgain(tripped) : restore(tripped, off);
}

function ask(state: OutputState, value: number, now: number): OutputState {
  const { setup, memory } = state;
  if (setup.behaviour === 'PULSE' && value !== offValueOf(setup)) return tapPulse(state, now);
  return write(
    { ...state, reason: null, memory: afterRequest(setup, memory, value) },
    { value, askedAt: now },
  );
}

function written(state: OutputState, done: Request, isProven: boolean): OutputState {
  const { setup, memory } = state;
  const request = requestOf(state);
  const isOvertaken = request ? request !== done : done.value !== openValueOf(setup, memory);
  const next = { ...state, lastSerial: 0, memory: afterReport(setup, memory, done.value, isOvertaken) };
  return isOvertaken ? next : { ...next, phase: { name: 'settled', isProven } };
}

function passTime(state: OutputState, now: number, canRead: boolean): OutputState {
  const { phase } = state;
  if (phase.name === 'pulsing' && now >= phase.endsAt + PULSE_GRACE_MS) return readAgain(state);
  if (phase.name === 'pulsing')
    return now < phase.endsAt || phase.isOver ? state : { ...state, phase: { ...phase, isOver: true } };
  if (phase.name !== 'writing' || phase.isLate || now < (phase.request.askedAt ?? Infinity) + CONFIRM_MS)
    return state;
  return isStopping(state) ? { ...state, phase: { ...phase, isLate: true } } : giveUp(state, canRead);
}

/** Returns the same object for an event that changes nothing. */
export function nextOutput(state: OutputState, event: OutputEvent): OutputState {
  const { setup, memory } = state;
  const request = requestOf(state);
  switch (event.type) {
    case 'start':
      return start(state, event.start, event.canRead);
    case 'resume':
      if (memory.asked?.kind !== 'heldBack') return state;
      return restore({ ...state, reason: null, memory: withAsked(memory, null) }, memory.asked.value);
    case 'missed':
      if (state.phase.name === 'pulsing') return readAgain(state);
      return state.phase.name === 'settled' ? { ...state, phase: { ...state.phase, isStale: true } } : state;
    case 'ask':
      return ask(state, clampValue(setup.mode, event.value), event.now);
    case 'allOff':
      return write(
        { ...state, reason: null, memory: afterAllOff(setup, memory) },
        { value: offValueOf(setup), askedAt: event.now, isPartOfAllOff: true },
      );
    case 'written':
      return written(state, event.request, event.isProven);
    case 'pulse': {
      if (request && !request.isPulse) return state;
      const next = takePulseReport(state, event.report, event.now);
      // After a stall, read again: the time left is stale, and the link may end before the tile shows the outcome.
      const isNews = next.phase.name === 'pulsing' || next.reason !== state.reason;
      return event.isLate && isNews ? readAgain(state) : next;
    }
    case 'read':
      return read(state, event.value, event.mayFloat);
    case 'time':
      return passTime(state, event.now, event.canRead);
    case 'sessionClosed':
      return sessionClosed(state, event.isSetUp);
    case 'abandon':
      return request && request.askedAt !== null && !isStopping(state) ? giveUp(state, event.canRead) : state;
  }
}
