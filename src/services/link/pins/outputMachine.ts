import {
  afterAllOff,
  afterFailSafe,
  afterReport,
  afterRequest,
  afterUndriven,
  isAboveAsked,
  isHeldBack,
  mayBeOn,
} from '../../../model/memory';
import { clampValue, offValueOf, staysOff } from '../../../model/pins';
import { isStopping, requestOf, SETTLED, write, type OutputState, type Request } from './outputState';
import { takePulseReport, tapPulse, type PulseReport } from './pulseTransitions';

export const CONFIRM_MS = 2000;
/** How long after its end a pulse may be called running, while the board's word is awaited. */
export const PULSE_GRACE_MS = 500;

export interface Start {
  how: 'restore' | 'readBack' | 'leaveUndriven';
  /** The board has just restarted, and drives nothing. */
  isFresh: boolean;
}

export type OutputEvent =
  | ({ type: 'start'; canRead: boolean } & Start)
  | { type: 'ask'; value: number; now: number }
  | { type: 'allOff'; now: number }
  | { type: 'pulse'; report: PulseReport; now: number; isLate: boolean }
  | { type: 'written'; request: Request; isProven: boolean }
  /** Null if the pin is not driven. */
  | { type: 'read'; value: number | null; mayFloat: boolean }
  | { type: 'time'; now: number; canRead: boolean }
  /** The session has ended or is about to, and with it go the fail-safes. */
  | { type: 'lapse'; isSetUp: boolean }
  | { type: 'abandon'; canRead: boolean }
  /** The board has confirmed the pin's mode and options. */
  | { type: 'setUp' };

const restore = (state: OutputState, value: number) => write(state, { value, askedAt: null });

const readAgain = (state: OutputState): OutputState => ({
  ...state,
  phase: { name: 'reading', isFirst: false, ifUndriven: offValueOf(state.setup) },
});

/** A pin that cannot be read is made true again by writing the value that it last had. */
function giveUp(state: OutputState, canRead: boolean): OutputState {
  const { reported } = state.memory;
  if (canRead || reported === null) return readAgain(state);
  return restore({ ...state, memory: { ...state.memory, reason: 'notCarriedOut' } }, reported);
}

/** Written off even where the board has done so itself, since it may never have had the mark. */
function trip(state: OutputState, off: number): OutputState {
  const { setup, memory } = state;
  const isUnasked = mayBeOn(setup, memory) && memory.asked !== off;
  return restore({ ...state, memory: isUnasked ? { ...memory, reason: 'failSafe' } : memory }, off);
}

function start(before: OutputState, { how, isFresh, canRead }: Start & { canRead: boolean }): OutputState {
  const state = { ...before, memory: afterFailSafe(before.setup, before.memory) };
  const { asked, reported } = state.memory;
  const { startUp } = state.setup;
  const off = offValueOf(state.setup);
  const wanted = staysOff(state.setup) ? off : state.memory.wanted;
  // The board has started it as it was told to, and the app must not contradict that.
  const followsBoard =
    canRead && startUp !== 'OFF' && (reported === null || !isHeldBack(state.setup, state.memory));
  if (how !== 'leaveUndriven') {
    if (state.setup.failSafe && off !== null) return trip(state, off);
    // An unconfirmed request for more may have been carried out, so that pin is read first if it can be.
    // So is a Pulse, which may be running.
    const isPlain =
      how === 'restore' &&
      !followsBoard &&
      (asked === wanted || (asked === null && state.setup.behaviour !== 'PULSE'));
    if (wanted !== null && (isPlain || (!canRead && asked !== null))) return restore(state, wanted);
  }
  const ifUndriven = {
    restore: startUp === 'STAY_OFF' ? off : (wanted ?? off),
    readBack: off,
    leaveUndriven: null,
  }[how];
  const reading: OutputState = { ...state, phase: { name: 'reading', isFirst: canRead, ifUndriven } };
  return isFresh ? read(reading, null, false) : reading;
}

function findUndriven(state: OutputState): OutputState {
  const { setup, memory, phase } = state;
  const next = phase.name === 'reading' ? phase.ifUndriven : null;
  // The reset that released it may have gone unheard.
  const hasStopped = ![null, offValueOf(setup), next].includes(memory.reported) && memory.asked === null;
  const told = hasStopped ? { ...memory, reason: 'changedOnBoard' as const } : memory;
  const undriven: OutputState = { ...state, memory: afterUndriven(setup, told), phase: SETTLED };
  return next === null ? undriven : restore(undriven, next);
}

function read(state: OutputState, value: number | null, mayFloat: boolean): OutputState {
  const { setup, memory, phase } = state;
  if (phase.name === 'writing' || (phase.name === 'settled' && (mayFloat || value === memory.reported)))
    return state;
  // A level that may float is believed only as an on that the app has asked of a pin it had seen driven.
  const expected = memory.reported === null ? [] : [memory.reported, memory.asked];
  const isBelieved = !mayFloat || (value !== offValueOf(setup) && expected.includes(value));
  if (value === null || !isBelieved) return findUndriven(state);
  const off = offValueOf(setup);
  const seen = { ...state, memory: { ...memory, reported: value } };
  // No finger and no timer stands behind this on.
  if (setup.behaviour !== 'SWITCH' && off !== null && value !== off) return restore(seen, off);
  const isFirst = phase.name === 'reading' && phase.isFirst;
  // The board's own off during a halt is no reason to forget what the pin is to have afterwards.
  if (isFirst && phase.ifUndriven === null && value === off)
    return { ...seen, memory: { ...seen.memory, asked: null }, phase: SETTLED };
  if (isFirst && memory.wanted !== null && isAboveAsked(setup, memory, value))
    return restore(seen, memory.wanted);
  const isSurprise = value !== (memory.asked ?? memory.reported ?? value);
  const reason = !isSurprise ? memory.reason : memory.asked === null ? 'changedOnBoard' : 'notCarriedOut';
  return {
    ...state,
    memory: { ...afterReport(setup, memory, value), reason },
    phase: { name: 'settled', isProven: !mayFloat },
  };
}

function lapse(before: OutputState, isSetUp: boolean): OutputState {
  const state = { ...before, memory: afterFailSafe(before.setup, before.memory) };
  const off = offValueOf(state.setup);
  if (!state.setup.failSafe) {
    // Its mark may have been taken off too late.
    return !isSetUp && state.phase.name === 'settled' && state.memory.reported !== null
      ? readAgain(state)
      : state;
  }
  if (!mayBeOn(before.setup, before.memory)) return state;
  return off === null ? readAgain(state) : trip(state, off);
}

function ask(state: OutputState, value: number, now: number): OutputState {
  const { setup, memory } = state;
  if (setup.behaviour === 'PULSE' && value !== offValueOf(setup)) return tapPulse(state, now);
  return write({ ...state, memory: afterRequest(setup, memory, value) }, { value, askedAt: now });
}

function written(state: OutputState, done: Request, isProven: boolean): OutputState {
  const { setup, memory, phase } = state;
  const request = requestOf(state);
  const isOvertaken = request ? request !== done : done.value !== memory.asked;
  return {
    ...state,
    memory:
      done.value === null
        ? { ...memory, reported: null, asked: request === done ? null : memory.asked }
        : afterReport(setup, memory, done.value, isOvertaken),
    phase: isOvertaken ? phase : { name: 'settled', isProven },
  };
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
  const { setup, memory, phase } = state;
  const request = requestOf(state);
  switch (event.type) {
    case 'start':
      return start(state, event);
    case 'ask':
      return ask(state, clampValue(setup.mode, event.value), event.now);
    case 'allOff':
      return write(
        { ...state, memory: afterAllOff(setup, memory) },
        { value: offValueOf(setup), askedAt: event.now, isPartOfAllOff: true },
      );
    case 'written':
      return written(state, event.request, event.isProven);
    case 'pulse': {
      if (request && !request.pulseSerial) return state;
      const told = takePulseReport(state, event.report, event.now);
      // A stall may have held the report for longer than the pulse had left.
      return event.isLate && told.phase.name === 'pulsing' ? readAgain(told) : told;
    }
    case 'read':
      return read(state, event.value, event.mayFloat);
    case 'time':
      return passTime(state, event.now, event.canRead);
    case 'lapse':
      return lapse(state, event.isSetUp);
    case 'abandon':
      return request && request.askedAt !== null && !isStopping(state) ? giveUp(state, event.canRead) : state;
    case 'setUp':
      // A pin that has lost its mark is remembered as on only now: until then the board could trip it.
      return phase.name === 'settled' &&
        memory.reported !== null &&
        !isAboveAsked(setup, memory, memory.reported)
        ? { ...state, memory: afterReport(setup, memory, memory.reported) }
        : state;
  }
}
