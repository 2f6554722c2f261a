// The states of an Output, PWM or servo pin, which docs/architecture.md draws.
import { mayBeOn } from '../../../model/memory';
import { offValueOf } from '../../../model/pins';
import type { PinMemory, PinSetup, PinView } from '../../../model/types';

export interface Request {
  /** Null takes a servo's pulses away. */
  value: number | null;
  /** Null for a restore, which is nobody's gesture. */
  askedAt: number | null;
  isPartOfAllOff?: boolean;
  /** Makes it a pulse. The board does nothing for a number that it has just had, so a retry gives no second one. */
  pulseSerial?: number;
}

export type OutputPhase =
  /** Only the board can say what the pin holds. `ifUndriven` is written if it holds nothing. */
  | { name: 'reading'; isFirst: boolean; ifUndriven: number | null }
  /** Late after two seconds, which only an off outlives. */
  | { name: 'writing'; request: Request; isLate: boolean }
  /** The board is timing a pulse. Once it should be over, the board is asked. */
  | { name: 'pulsing'; endsAt: number; isOver: boolean }
  | { name: 'settled'; isProven: boolean };

export interface OutputState {
  setup: PinSetup;
  memory: PinMemory;
  phase: OutputPhase;
  /** Of the latest pulse on this link, or 0. */
  pulseSerial: number;
}

export const SETTLED: OutputPhase = { name: 'settled', isProven: true };

export const write = (state: OutputState, request: Request): OutputState => ({
  ...state,
  phase: { name: 'writing', request, isLate: false },
});

export const requestOf = ({ phase }: OutputState) => (phase.name === 'writing' ? phase.request : null);

/** A write that stops something, as opposed to one that restores an off. */
export function isStopping(state: OutputState): boolean {
  const request = requestOf(state);
  return (
    request?.value === offValueOf(state.setup) &&
    (request.askedAt !== null || mayBeOn(state.setup, state.memory))
  );
}

export function outputViewOf({ setup, memory: { reported, asked, reason }, phase }: OutputState): PinView {
  const value = reported ?? offValueOf(setup);
  switch (phase.name) {
    case 'reading':
      return { value, reason, status: phase.isFirst ? 'waiting' : 'unknown' };
    case 'writing':
      if (phase.request.askedAt === null) return { value, reason, status: 'restoring' };
      return { value: phase.request.value, reason, status: phase.isLate ? 'unknown' : 'pending' };
    case 'pulsing':
      return { value: asked, reason, status: 'running' };
    case 'settled':
      return {
        value,
        reason,
        status: reported === null ? 'undriven' : phase.isProven ? 'confirmed' : 'sent',
      };
  }
}
