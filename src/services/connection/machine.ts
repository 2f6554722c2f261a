import type { Abilities, ConnectionState, Findings } from '../../model/types';
import { isRadioProblem, type ConnectProblem, type RadioProblem } from '../transport/types';

export const SEARCH_MS = 10_000;
/** Bluetooth gives the user 30 s to type a module's PIN. */
export const PAIRING_MS = 35_000;
export const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 8000];

const MOST_OPENINGS = 4;

export type Problem = ConnectProblem | 'linkLost' | 'anotherBoards' | 'locked';

/** `covered` is a system prompt over the app, on iOS. Android reports that as `background`. */
export type Presence = 'active' | 'covered' | 'background';

/** What has come from a board that does not finish the handshake. */
export type Heard = 'nothing' | 'garbage' | 'text' | 'strangeSketch';

/** The user must choose whose set-up the board gets. Until then nothing is sent. */
export interface SetupQuestion extends Pick<Findings, 'identity' | 'epoch'> {
  isLocked: boolean;
  /** `blankBoard` and `otherBoard`: this is not the board that the profile knows. */
  about: 'blankBoard' | 'otherBoard' | 'paste';
  /** The board's own set-ups, where they differ from the pasted ones. */
  conflicts: Record<string, number>;
}

/** `retry` counts from 1; 0 is an attempt that the user or auto-connect started. */
export type Phase =
  | { name: 'idle'; problem: Problem | null }
  | { name: 'connecting'; retry: number; problem: Problem | null; isFound?: true }
  /** `openings` counts the openings that this attempt has had to start over. `isFresh`: the board has restarted. */
  | { name: 'greeting'; retry: number; openings: number; isFresh: boolean }
  /** The session is being opened, and the board's identity and pins are read. */
  | { name: 'opening'; retry: number; openings: number; isFresh: boolean; abilities: Abilities }
  | { name: 'asking'; question: SetupQuestion }
  /** The link stays open and the hellos go on, with pauses. */
  | { name: 'noSketch'; heard: Heard; isFresh: boolean }
  | { name: 'wrongBoard'; reported: string }
  | { name: 'connected'; abilities: Abilities }
  | { name: 'waiting'; retry: number; problem: Problem }
  /** Retrying is pointless until the user changes something on the phone. */
  | { name: 'blocked'; problem: RadioProblem }
  /** The app is in the background, and connects when it returns. */
  | { name: 'parked' };

export type ConnectionEvent =
  | {
      type:
        'open' | 'close' | 'found' | 'connected' | 'opened' | 'retryDue' | 'dropped' | 'reset' | 'changed';
    }
  | { type: 'radioOn' | 'radioOff' | 'background' | 'foreground' }
  | { type: 'silence'; heard: Heard }
  | { type: 'failed'; problem: Problem }
  | { type: 'greeted'; abilities: Abilities; isFresh: boolean }
  | { type: 'mustAsk'; question: SetupQuestion }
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
  // An attempt is not parked: that resets its retry count, so a cancelled PIN dialog would come back for ever.
  if (inBackground && !isAttempt(phase)) return { name: 'parked' };
  const retry = (isAttempt(phase) ? phase.retry : 0) + 1;
  return retry > RETRY_DELAYS_MS.length ? { name: 'idle', problem } : { name: 'waiting', retry, problem };
}

export const isAttempt = (phase: Phase) =>
  phase.name === 'connecting' || phase.name === 'greeting' || phase.name === 'opening';

export const isGreeting = (phase: Phase) => phase.name === 'greeting' || phase.name === 'noSketch';

export const holdsLink = (phase: Phase) => !['idle', 'waiting', 'blocked', 'parked'].includes(phase.name);

/** The module is connected to this phone, whatever the board behind it says. */
export const hasModule = (phase: Phase) => holdsLink(phase) && phase.name !== 'connecting';

const GREETING = { name: 'greeting', retry: 0, openings: 0, isFresh: false } as const;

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
      return phase.name === 'connecting' ? { ...GREETING, retry: phase.retry } : phase;
    case 'reset':
    case 'changed':
      if (phase.name === 'connected') return { ...GREETING, isFresh: event.type === 'reset' };
      if (phase.name !== 'opening') return phase;
      if (phase.openings >= MOST_OPENINGS) return afterFailure(phase, 'linkLost', inBackground);
      return { ...GREETING, retry: phase.retry, openings: phase.openings + 1 };
    case 'silence':
      return isGreeting(phase) ? { name: 'noSketch', heard: event.heard, isFresh: phase.isFresh } : phase;
    case 'greeted': {
      if (!isGreeting(phase)) return phase;
      const greeting = phase.name === 'greeting' ? phase : GREETING;
      return {
        ...greeting,
        name: 'opening',
        abilities: event.abilities,
        isFresh: phase.isFresh || event.isFresh,
      };
    }
    case 'opened':
      return phase.name === 'opening' ? { name: 'connected', abilities: phase.abilities } : phase;
    case 'mustAsk':
      return phase.name === 'opening' ? { name: 'asking', question: event.question } : phase;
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
      // No output is restored until the user is back.
      if (phase.name === 'opening') return { ...GREETING, retry: phase.retry };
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
    case 'opening':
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
