// An Output, PWM or servo pin. docs/architecture.md draws these states.
import {
  afterFailSafe,
  afterReport,
  afterRequest,
  afterUndriven,
  isAboveAsked,
  mayBeOn,
} from '../../../model/memory';
import { clampValue, offValueOf } from '../../../model/pins';
import type { PinMemory, PinSetup, PinView } from '../../../model/types';

export const CONFIRM_MS = 2000;

export interface Request {
  value: number;
  /** Null for a restore, which is nobody's gesture. */
  askedAt: number | null;
}

export type OutputPhase =
  /** Only the board can say what the pin holds. `ifUndriven` is written if it holds nothing. */
  | { name: 'reading'; isFirst: boolean; ifUndriven: number | null }
  /** Late after two seconds, which only an off outlives. */
  | { name: 'writing'; request: Request; isLate: boolean }
  | { name: 'settled'; isProven: boolean };

export interface OutputState {
  setup: PinSetup;
  memory: PinMemory;
  phase: OutputPhase;
}

export interface Start {
  how: 'restore' | 'readBack' | 'leaveUndriven';
  /** The board has just restarted, and drives nothing. */
  isFresh: boolean;
}

export type OutputEvent =
  | ({ type: 'start'; canRead: boolean } & Start)
  | { type: 'ask'; value: number; now: number }
  | { type: 'written'; request: Request; isProven: boolean }
  /** Null if the pin is not driven. */
  | { type: 'read'; value: number | null; mayFloat: boolean }
  | { type: 'time'; now: number; canRead: boolean }
  /** The session has ended or is about to, and with it go the fail-safes. */
  | { type: 'lapse'; isSetUp: boolean }
  | { type: 'abandon'; canRead: boolean }
  /** The board has confirmed the pin's mode and options. */
  | { type: 'setUp' };

const SETTLED: OutputPhase = { name: 'settled', isProven: true };

const restore = (state: OutputState, value: number): OutputState => ({
  ...state,
  phase: { name: 'writing', request: { value, askedAt: null }, isLate: false },
});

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

export const requestOf = ({ phase }: OutputState) => (phase.name === 'writing' ? phase.request : null);

/** A write that stops something, as opposed to one that restores an off. */
export function isStopping(state: OutputState): boolean {
  const request = requestOf(state);
  return (
    request?.value === offValueOf(state.setup) &&
    (request.askedAt !== null || mayBeOn(state.setup, state.memory))
  );
}

/** Written off even where the board has done so itself, since it may never have had the mark. */
function trip(state: OutputState, off: number): OutputState {
  const { setup, memory } = state;
  const isUnasked = mayBeOn(setup, memory) && memory.asked !== off;
  return restore({ ...state, memory: isUnasked ? { ...memory, reason: 'failSafe' } : memory }, off);
}

function start(before: OutputState, { how, isFresh, canRead }: Start & { canRead: boolean }): OutputState {
  const state = { ...before, memory: afterFailSafe(before.setup, before.memory) };
  const { asked } = state.memory;
  const off = offValueOf(state.setup);
  const wanted = state.setup.failSafe ? off : state.memory.wanted;
  if (how !== 'leaveUndriven') {
    if (state.setup.failSafe && off !== null) return trip(state, off);
    // An unconfirmed request for more may have been carried out, so that pin is read first if it can be.
    const isPlain = how === 'restore' && (asked === null || asked === wanted);
    if (wanted !== null && (isPlain || (!canRead && asked !== null))) return restore(state, wanted);
  }
  const ifUndriven = { restore: wanted ?? off, readBack: off, leaveUndriven: null }[how];
  const reading: OutputState = { ...state, phase: { name: 'reading', isFirst: canRead, ifUndriven } };
  return isFresh ? read(reading, null, false) : reading;
}

function findUndriven({ setup, memory, phase }: OutputState): OutputState {
  const next = phase.name === 'reading' ? phase.ifUndriven : null;
  // The reset that released it may have gone unheard.
  const hasStopped = ![null, offValueOf(setup), next].includes(memory.reported) && memory.asked === null;
  const reason = hasStopped ? 'changedOnBoard' : memory.reason;
  const undriven: OutputState = { setup, memory: { ...afterUndriven(memory), reason }, phase: SETTLED };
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
  if (
    phase.name === 'reading' &&
    phase.isFirst &&
    memory.wanted !== null &&
    isAboveAsked(setup, memory, value)
  )
    return restore({ ...state, memory: { ...memory, reported: value } }, memory.wanted);
  const isSurprise = value !== (memory.asked ?? memory.reported ?? value);
  const reason = !isSurprise ? memory.reason : memory.asked === null ? 'changedOnBoard' : 'notCarriedOut';
  return {
    setup,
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

/** Returns the same object for an event that changes nothing. */
export function nextOutput(state: OutputState, event: OutputEvent): OutputState {
  const { setup, memory, phase } = state;
  const request = requestOf(state);
  switch (event.type) {
    case 'start':
      return start(state, event);
    case 'ask': {
      const value = clampValue(setup.mode, event.value);
      const asking: OutputPhase = { name: 'writing', request: { value, askedAt: event.now }, isLate: false };
      return { setup, memory: afterRequest(setup, memory, value), phase: asking };
    }
    case 'written': {
      const isOvertaken =
        event.request.value !== (request?.value ?? memory.asked) ||
        (request !== null && request !== event.request);
      return {
        setup,
        memory: afterReport(setup, memory, event.request.value, isOvertaken),
        phase: isOvertaken ? phase : { name: 'settled', isProven: event.isProven },
      };
    }
    case 'read':
      return read(state, event.value, event.mayFloat);
    case 'time':
      if (
        phase.name !== 'writing' ||
        phase.isLate ||
        event.now < (phase.request.askedAt ?? Infinity) + CONFIRM_MS
      )
        return state;
      return isStopping(state)
        ? { ...state, phase: { ...phase, isLate: true } }
        : giveUp(state, event.canRead);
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

export function outputViewOf({ setup, memory: { reported, reason }, phase }: OutputState): PinView {
  const value = reported ?? offValueOf(setup);
  switch (phase.name) {
    case 'reading':
      return { value, reason, status: phase.isFirst ? 'waiting' : 'unknown' };
    case 'writing':
      if (phase.request.askedAt === null) return { value, reason, status: 'restoring' };
      return { value: phase.request.value, reason, status: phase.isLate ? 'unknown' : 'pending' };
    case 'settled':
      return {
        value,
        reason,
        status: reported === null ? 'undriven' : phase.isProven ? 'confirmed' : 'sent',
      };
  }
}
