// Locking, unlocking and clearing. Each ends the board's session, so they are sent while one is being opened.
import { has } from '../../model/abilities';
import { digitalPinsOf } from '../../model/pins';
import type { BoardProfile, Findings, PinConfig } from '../../model/types';
import type { Answer } from '../link/session/dialect';
import { untilAnswered, type Dialogue } from '../link/session/dialogue';
import type { Phase } from './machine';

export type LockChange = { kind: 'lock'; key: string } | { kind: 'unlock' | 'clear' };

export const requestedLock = ({ nextLockStep, key }: BoardProfile): LockChange | null =>
  nextLockStep === 'lock' && key ? { kind: 'lock', key } : null;

export const isDone = ({ kind }: LockChange, { abilities }: Findings) =>
  kind === (abilities.isLocked ? 'lock' : 'unlock');

/** If the reply to a clearing is lost, a blank board confirms it. */
export const showsDone = ({ kind }: LockChange, phase: Phase) =>
  kind === 'clear' ? phase.name === 'asking' && phase.question.identity === null : phase.name === 'connected';

/** The sketch of 1.1.0 confirms a mode before it has saved it. */
export const savingMsOf = ({ abilities }: Findings) => (has(abilities, 'setups') ? 0 : 1500);

/** Gives the board's last answer. */
export function* sendChange(
  change: LockChange,
  { abilities, removalProof }: Findings,
  pins: Record<string, PinConfig>,
): Dialogue<Answer | undefined> {
  if (change.kind === 'lock') return (yield [{ verb: 'L', hex: change.key }])[0];
  if (has(abilities, 'setups'))
    return (yield [{ verb: change.kind === 'clear' ? 'Y' : 'L', hex: removalProof }])[0];

  // An older sketch needs no proof, and is cleared by making every pin an input.
  let answer: Answer | undefined;
  for (const { pinKey } of change.kind === 'clear' ? digitalPinsOf(pins) : []) {
    if (abilities.radioPins.includes(pinKey)) continue;
    answer = yield* untilAnswered({ verb: 'M', pinKey, mode: 'INPUT' });
    if (answer.kind !== 'done') return answer;
  }
  return abilities.isLocked ? (yield [{ verb: 'L' }])[0] : answer;
}
