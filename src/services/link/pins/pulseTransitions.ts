// What a Pulse adds to an output's machine.
import { afterReport, afterRequest, withSeen } from '../../../model/memory';
import { levelFor } from '../../../model/pins';
import { requestOf, SETTLED, write, type OutputState } from './outputState';

const SERIALS = 9;
// A pulse may seem to end this early, by a fast clock on the board or a slow radio.
const slackMsOf = (pulseMs: number) => 1000 + pulseMs / 100;

export interface PulseReport {
  serial: number;
  msLeft: number;
}

/** The board does nothing for the serial that it had last, so a retry gives no second pulse. */
export const serialAfter = (last: number) => (last % SERIALS) + 1;

/** A tap while one pulse is on its way or running adds none. */
export function tapPulse(state: OutputState, now: number): OutputState {
  const { setup, memory, phase } = state;
  if (phase.name === 'pulsing' || requestOf(state)?.isPulse) return state;
  const value = levelFor(setup, true);
  const lastSerial = phase.name === 'settled' ? state.lastSerial : null;
  return write(
    { ...state, lastSerial, reason: null, memory: afterRequest(setup, memory, value) },
    { value, askedAt: now, isPulse: true },
  );
}

export function takePulseReport(
  state: OutputState,
  { serial, msLeft }: PulseReport,
  now: number,
): OutputState {
  const { setup, memory, lastSerial } = state;
  const value = levelFor(setup, msLeft > 0);
  const isOwn = lastSerial !== null && serial === serialAfter(lastSerial);
  // This report is of the previous pulse, and the new one is still to be sent.
  if (requestOf(state) && !isOwn && msLeft === 0)
    return { ...state, lastSerial: serial, memory: withSeen(memory, { value }) };
  const isOldTap = state.phase.name === 'reading' && state.phase.ifStopped !== null;
  const outcome = isOldTap ? 'pulseUnknown' : isOwn ? 'pulsed' : 'notCarriedOut';
  const isCutShort =
    msLeft === 0 && state.phase.name === 'pulsing' && now + slackMsOf(setup.pulseMs) < state.phase.endsAt;
  // Keep the same memory object if nothing has changed, or each read of a long pulse would cause a save.
  const isNews = memory.asked !== null || memory.seen.value !== value;
  return {
    ...state,
    lastSerial: serial,
    reason: memory.asked?.kind === 'more' ? outcome : isCutShort ? 'changedOnBoard' : state.reason,
    memory: isNews ? afterReport(setup, memory, value) : memory,
    phase: msLeft > 0 ? { name: 'pulsing', endsAt: now + msLeft, isOver: false } : SETTLED,
  };
}
