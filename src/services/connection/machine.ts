import type { Abilities, ConnectionState } from '../../model/types';
import { isRadioProblem, type ConnectProblem, type RadioProblem } from '../transport/types';

export const SEARCH_MS = 10_000;
/** Bluetooth gives the user 30 s to type a module's PIN. */
export const PAIRING_MS = 35_000;
export const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 8000];

export type Problem = ConnectProblem | 'linkLost' | 'anotherBoards' | 'locked';

/** iOS tells a prompt over the app from leaving it. Android reports both as the background. */
export type Presence = 'active' | 'covered' | 'background';

/** What has come from a board that does not finish the handshake. */
export type Heard = 'nothing' | 'garbage' | 'text' | 'strangeSketch';

/** `retry` counts from 1; 0 is an attempt that the user or auto-connect started. */
export type Phase =
  | { name: 'idle'; problem: Problem | null }
  | { name: 'connecting'; retry: number; problem: Problem | null; isFound?: true }
  | { name: 'greeting'; retry: number }
  /** The link stays open and the hellos go on, with pauses. */
  | { name: 'noSketch'; heard: Heard }
  | { name: 'wrongBoard'; reported: string }
  | { name: 'connected'; abilities: Abilities }
  | { name: 'waiting'; retry: number; problem: Problem }
  /** Retrying is pointless until the user changes something on the phone. */
  | { name: 'blocked'; problem: RadioProblem }
  /** Wanted, but the app is in the background. */
  | { name: 'parked' };

export type ConnectionEvent =
  | { type: 'open' | 'close' | 'found' | 'connected' | 'retryDue' | 'dropped' | 'reset' | 'changed' }
  | { type: 'radioOn' | 'radioOff' | 'background' | 'foreground' }
  | { type: 'silence'; heard: Heard }
  | { type: 'failed'; problem: Problem }
  | { type: 'greeted'; abilities: Abilities }
  | { type: 'wrongBoard'; reported: string };

export const IDLE: Phase = { name: 'idle', problem: null };

const NEEDS_THE_USER: Problem[] = [
  'forgotten',
  'noSerialService',
  'mustChoose',
  'notPaired',
  'anotherBoards',
  'locked',
];

function afterFailure(phase: Phase, problem: Problem, inBackground: boolean): Phase {
  if (isRadioProblem(problem)) return { name: 'blocked', problem };
  if (NEEDS_THE_USER.includes(problem) && (isAttempt(phase) || !inBackground))
    return { name: 'idle', problem };
  // An attempt keeps its count, or each return from a cancelled PIN dialog would raise the next.
  if (inBackground && !isAttempt(phase)) return { name: 'parked' };
  const retry = (isAttempt(phase) ? phase.retry : 0) + 1;
  return retry > RETRY_DELAYS_MS.length ? { name: 'idle', problem } : { name: 'waiting', retry, problem };
}

export const isAttempt = (phase: Phase) => phase.name === 'connecting' || phase.name === 'greeting';

export const isGreeting = (phase: Phase) => phase.name === 'greeting' || phase.name === 'noSketch';

export const holdsLink = (phase: Phase) =>
  isGreeting(phase) ||
  phase.name === 'connecting' ||
  phase.name === 'connected' ||
  phase.name === 'wrongBoard';

/** Returns the same object for an event that means nothing in this phase. */
export function nextPhase(phase: Phase, event: ConnectionEvent, inBackground: boolean): Phase {
  const attempt: Phase = inBackground ? { name: 'parked' } : { name: 'connecting', retry: 0, problem: null };
  switch (event.type) {
    case 'open':
      return attempt;
    case 'close':
      return IDLE;
    case 'found':
      return phase.name === 'connecting' ? { ...phase, problem: null, isFound: true } : phase;
    case 'connected':
      return phase.name === 'connecting' ? { name: 'greeting', retry: phase.retry } : phase;
    case 'reset':
    case 'changed':
      return phase.name === 'connected' ? { name: 'greeting', retry: 0 } : phase;
    case 'silence':
      return isGreeting(phase) ? { name: 'noSketch', heard: event.heard } : phase;
    case 'greeted':
      return isGreeting(phase) ? { name: 'connected', abilities: event.abilities } : phase;
    case 'wrongBoard':
      return isGreeting(phase) ? { name: 'wrongBoard', reported: event.reported } : phase;
    case 'failed':
      return holdsLink(phase) ? afterFailure(phase, event.problem, inBackground) : phase;
    case 'dropped':
      return holdsLink(phase) ? afterFailure(phase, 'linkLost', inBackground) : phase;
    case 'retryDue':
      return phase.name === 'waiting' ? { ...phase, name: 'connecting' } : phase;
    case 'radioOff':
      return phase.name === 'idle' ? phase : { name: 'blocked', problem: 'bluetoothOff' };
    case 'radioOn':
      return phase.name === 'blocked' ? attempt : phase;
    case 'background':
      // An attempt goes on, since this may be the system asking for the module's PIN.
      return phase.name === 'waiting' ? { name: 'parked' } : phase;
    case 'foreground':
      if (phase.name === 'waiting') return { ...phase, name: 'connecting' };
      return phase.name === 'parked' || phase.name === 'blocked' ? attempt : phase;
  }
}

export function connectionStateOf(phase: Phase): ConnectionState {
  switch (phase.name) {
    case 'connecting':
      return 'CONNECTING';
    case 'greeting':
      return 'HANDSHAKING';
    case 'connected':
      return 'CONNECTED';
    case 'idle':
    case 'parked':
      return 'DISCONNECTED';
    case 'waiting':
      return phase.problem === 'linkLost' ? 'DISCONNECTED' : 'ERROR';
    default:
      return 'ERROR';
  }
}
