// What a Pulse adds to an output's machine. Its on stays in `asked` until the board says that it is over.
import { afterReport, afterRequest } from '../../../model/memory';
import { levelFor } from '../../../model/pins';
import { SETTLED, write, type OutputState } from './outputState';

const SERIALS = 9;

export interface PulseReport {
  serial: number;
  msLeft: number;
}

/** Only a settled pin is pulsed: a tap while one is on its way, running or in doubt does nothing. */
export function tapPulse(state: OutputState, now: number): OutputState {
  const { setup, memory, phase } = state;
  if (phase.name !== 'settled') return state;
  const value = levelFor(setup, true);
  const pulseSerial = (state.pulseSerial % SERIALS) + 1;
  return write(
    { ...state, pulseSerial, memory: afterRequest(setup, memory, value) },
    { value, askedAt: now, pulseSerial },
  );
}

export function takePulseReport(
  state: OutputState,
  { serial, msLeft }: PulseReport,
  now: number,
): OutputState {
  const { setup, memory } = state;
  const [on, off] = [levelFor(setup, true), levelFor(setup, false)];
  const told = { ...state, pulseSerial: serial };
  // All off was pressed while the board was out of reach.
  if (msLeft > 0 && memory.asked === off) return write(told, { value: off, askedAt: now });
  if (msLeft > 0) {
    const phase = { name: 'pulsing', endsAt: now + msLeft, isOver: false } as const;
    return { ...told, memory: afterRequest(setup, memory, on), phase };
  }
  // A tap from before this link cannot be matched to the board's number.
  const outcome =
    serial === state.pulseSerial ? 'pulsed' : state.pulseSerial ? 'notCarriedOut' : 'pulseUnknown';
  const reason = memory.asked === on ? outcome : memory.reason;
  return { ...told, memory: { ...afterReport(setup, memory, off), reason }, phase: SETTLED };
}
