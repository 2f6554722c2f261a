// The board owns its pins. As a phone connects, this decides each pin's set-up and whether to restore its value.
import { has } from './abilities';
import { isOwnBoard } from './lock';
import {
  afterFailSafe,
  afterNewMeaning,
  afterRestore,
  BLANK_MEMORY,
  forAnotherBoard,
  hasFailSafe,
  reasonFor,
  reasonForOpenTap,
  withAsked,
  withSeen,
} from './memory';
import { changesMeaning, isPossible, isWritable, offValueOf, staysOff } from './pins';
import { afterRestart, isRestorable, hasRestarted, restoredValue } from './restart';
import { NO_SETUP, withSetup } from './setupCode';
import type {
  Findings,
  HeldPin,
  PinConfig,
  PinMemory,
  PinSetup,
  PinStart,
  Reason,
  SavedBoard,
} from './types';
import { chooseSetup, offerSetup, type SetupChoice } from './whoseSetup';

/** A saved board, with what the new connection has learned. */
interface TakeOverInput extends SavedBoard {
  findings: Findings;
  restoreOnConnect: boolean;
  /** The app was connected until just now. */
  wasInUse: boolean;
  /** The board has reset after too many restores in a row, so its outputs must stay off. */
  halts: boolean;
}

export interface PinTakenOver extends Omit<SetupChoice, 'needsSetup'> {
  start: PinStart;
}

export const isBlank = (pins: Findings['pins']) =>
  Object.values(pins).every(({ setup }) => setup === NO_SETUP);

/** What the board holds if it is as this phone left it, or has only restarted since. */
export function expectedPin(pin: PinSetup, { seen }: PinMemory, isAfterRestart: boolean): HeldPin {
  const setup = seen.setup ?? NO_SETUP;
  const held = withSetup(pin, setup);
  if (setup === NO_SETUP || !isWritable(held.mode)) return { setup, value: null };
  const off = offValueOf(held);
  const value = staysOff(held) ? off : seen.value;
  if (!isAfterRestart) return { setup, value };
  return { setup, value: held.startUp === 'LAST' ? value : off, last: { value, isMine: true } };
}

function setupOf(own: PinConfig, { profile, states, findings }: TakeOverInput): SetupChoice {
  const saved = states[own.pinKey] ?? BLANK_MEMORY;
  const memory = isOwnBoard(profile, findings.identity) ? saved : forAnotherBoard(saved);
  const reported = findings.pins[own.pinKey];
  const knowsBoard = profile.identity === findings.identity;
  if (!reported) return { pin: own, memory, change: null, needsSetup: true };
  if (reported.setup === NO_SETUP || !isPossible(withSetup(own, reported.setup)))
    return offerSetup(own, memory, !knowsBoard && !profile.isPasted && !isBlank(findings.pins));
  const choice = chooseSetup(own, memory, reported.setup, knowsBoard);
  // Take a new servo's angle as seen, or it would be reported as changed elsewhere.
  const isNewServo = choice.pin.mode === 'SERVO' && memory.seen.setup !== choice.memory.seen.setup;
  const value = choice.memory.seen.value ?? reported.value;
  return isNewServo ? { ...choice, memory: withSeen(choice.memory, { value }) } : choice;
}

/** Whether the pin is still without the value that it had before the board restarted. */
function awaitsRestore(
  { pin, memory }: SetupChoice,
  held: HeldPin | undefined,
  input: TakeOverInput,
): boolean {
  const { profile, findings, wasInUse } = input;
  const isUnfinished = memory.asked?.kind === 'restore';
  if (held)
    return (
      Boolean(held.last) &&
      findings.identity === profile.identity &&
      (findings.epoch !== profile.epoch || isUnfinished)
    );
  // A basic sketch cannot tell that it has restarted.
  if ((isUnfinished && wasInUse) || (!has(findings.abilities, 'checks') && isRestorable(pin))) return true;
  // The sketch of 1.1.0 reports no last values, and may have started this pin at a value that another phone set.
  const hasOwnValue =
    !has(findings.abilities, 'setups') && withSetup(pin, memory.seen.setup).startUp === 'LAST';
  return findings.isFresh && (wasInUse || !hasOwnValue || !isRestorable(pin));
}

/** Drops a restore that is no longer due. If the pin has its value already, that is not shown as a change. */
function withoutRestore(memory: PinMemory, value: PinStart['value']): PinMemory {
  if (memory.asked?.kind !== 'restore') return memory;
  return withAsked(memory.asked.value === value ? withSeen(memory, { value }) : memory, null);
}

function reasonIfStopped(
  { pin, memory }: SetupChoice,
  held: HeldPin | undefined,
  isRestart: boolean,
  { restoreOnConnect, isHalted }: { restoreOnConnect: boolean; isHalted: boolean },
): Reason {
  const isRestored = restoreOnConnect || withSetup(pin, memory.seen.setup).startUp === 'LAST';
  const wouldReturn = isRestored && !isHalted && restoredValue(pin, memory, undefined) !== offValueOf(pin);
  if (isRestart && !wouldReturn) return 'restarted';
  if (hasFailSafe(pin, memory)) return 'failSafe';
  return pin.failSafe && !held ? 'stoppedLate' : 'changedOnBoard';
}

function takePin(own: PinConfig, input: TakeOverInput): PinTakenOver {
  const { profile, findings, restoreOnConnect } = input;
  const choice = setupOf(own, input);
  const { pin, change, needsSetup } = choice;
  const reported = findings.pins[pin.pinKey];
  const held = reported?.setup && withSetup(pin, reported.setup).mode === pin.mode ? reported : undefined;
  const needsMode = reported ? !held : !has(findings.abilities, 'setups');
  const isRestart = hasRestarted(profile, findings);
  // After repeated resets only this phone's values are held back, not those that others have set since.
  const isHalted = input.halts || (profile.areOutputsHalted && held?.last?.isMine !== false);
  const ifStopped = reasonIfStopped(choice, held, isRestart, { restoreOnConnect, isHalted });
  const taken = (memory: PinMemory, start?: Partial<PinStart>): PinTakenOver => ({
    pin,
    change,
    memory,
    start: { needsMode, needsSetup, ifStopped, ...start },
  });

  if (!isWritable(pin.mode) || changesMeaning(withSetup(pin, choice.memory.seen.setup), pin)) {
    const reason = reasonForOpenTap(pin, choice.memory, null);
    return taken(afterNewMeaning(pin, choice.memory), { restore: { reason } });
  }
  const memory = isRestart
    ? withSeen(choice.memory, { isTripped: false })
    : afterFailSafe(pin, choice.memory);
  // A sketch with no record drives nothing as it starts.
  const value = findings.isFresh && !has(findings.abilities, 'identity') ? null : held?.value;
  const isDue = awaitsRestore(choice, held, input);
  // An older sketch may not have stopped a fail-safe pin.
  if ((isDue && (restoreOnConnect || isHalted)) || (pin.failSafe && !held)) {
    const restored = restoredValue(pin, memory, held?.last);
    const reason = reasonFor(pin, memory, isHalted ? null : restored, ifStopped);
    return taken(afterRestart(pin, memory, restored, isHalted), { value, restore: { reason } });
  }
  const asIs = withoutRestore(memory, value);
  // With restore off, the value that the pin has is written, or the next phone would bring the old one back.
  const isDeclined = isDue && typeof value === 'number' && held?.last?.value !== value && !asIs.asked;
  return isDeclined
    ? taken(afterRestore(asIs, value), { value, restore: { reason: reasonFor(pin, asIs, value, ifStopped) } })
    : taken(asIs, { value });
}

const anyAsks = (pins: PinTakenOver[], kind: 'restore' | 'heldBack') =>
  pins.some(({ memory }) => memory.asked?.kind === kind);

export function takeOver(input: TakeOverInput): { pins: PinTakenOver[]; areOutputsHalted: boolean } {
  const { profile, findings } = input;
  const takeAll = (halts: boolean) =>
    Object.values(input.pins).map((pin) => takePin(pin, { ...input, halts }));
  // A board that started with everything held off halts the outputs only if one of them was on.
  const halts = input.halts || (findings.isHeldOff && anyAsks(takeAll(true), 'heldBack'));
  const pins = takeAll(halts);
  const isRestore = findings.epoch !== profile.epoch && anyAsks(pins, 'restore');
  return {
    areOutputsHalted: halts || profile.areOutputsHalted,
    pins: isRestore ? pins.map((pin) => ({ ...pin, start: { ...pin.start, needsMode: true } })) : pins,
  };
}
