// The states of an Output, PWM or servo pin, which docs/architecture.md draws.
import { mayBeOn } from '../../../model/memory';
import { BRIEF_PULSE_MS, offValueOf } from '../../../model/pins';
import type { PinMemory, PinSetup, PinView, Reason } from '../../../model/types';

export interface Request {
  /** Null takes a servo's pulses away. */
  value: number | null;
  /** Null for a restore, which the user has not asked for. */
  askedAt: number | null;
  isPartOfAllOff?: boolean;
  isPulse?: boolean;
}

export type OutputPhase =
  /** The pin is being read. `ifStopped` is the reason to give if a connection's first read finds it off. */
  | { name: 'reading'; ifStopped: Reason | null }
  /** After two seconds an off is late, and any other request is given up. */
  | { name: 'writing'; request: Request; isLate: boolean }
  /** The board is timing a pulse. Once it should be over, the board is asked. */
  | { name: 'pulsing'; endsAt: number; isOver: boolean }
  /** Stale after a silence, during which the sketch's own code may have changed the pin. */
  | { name: 'settled'; isProven: boolean; isStale?: true };

export interface OutputState {
  setup: PinSetup;
  memory: PinMemory;
  phase: OutputPhase;
  reason: Reason | null;
  /** The serial of the board's latest pulse: 0 if it has none, and null if it must be read first. */
  lastSerial: number | null;
}

export const SETTLED: OutputPhase = { name: 'settled', isProven: true };

export const write = (state: OutputState, request: Request): OutputState => ({
  ...state,
  // Any other write clears the board's serial, if it arrives.
  lastSerial: request.isPulse ? state.lastSerial : null,
  phase: { name: 'writing', request, isLate: false },
});

export const requestOf = ({ phase }: OutputState) => (phase.name === 'writing' ? phase.request : null);

/** True for an off that the user asked for or that may stop a load. False for restoring a pin that is off already. */
export function isStopping(state: OutputState): boolean {
  const request = requestOf(state);
  return (
    request?.value === offValueOf(state.setup) &&
    (request.askedAt !== null || mayBeOn(state.setup, state.memory))
  );
}

export const secondsUntil = (endsAt: number, now: number) => Math.max(1, Math.ceil((endsAt - now) / 1000));

export function outputViewOf({ setup, memory: { seen }, phase, reason }: OutputState, now: number): PinView {
  const value = seen.value ?? offValueOf(setup);
  switch (phase.name) {
    case 'reading':
      return { value, reason, status: phase.ifStopped ? 'waiting' : 'unknown' };
    case 'writing':
      if (phase.request.askedAt === null) return { value, reason, status: 'restoring' };
      return { value: phase.request.value, reason, status: phase.isLate ? 'unknown' : 'pending' };
    case 'pulsing': {
      const isLong = Math.max(setup.pulseMs, phase.endsAt - now) > BRIEF_PULSE_MS;
      return {
        value,
        reason,
        status: 'running',
        ...(isLong && { secondsLeft: secondsUntil(phase.endsAt, now) }),
      };
    }
    case 'settled':
      if (phase.isStale) return { value, reason, status: 'waiting' };
      return {
        value,
        reason,
        status: seen.value === null ? 'undriven' : phase.isProven ? 'confirmed' : 'sent',
      };
  }
}
