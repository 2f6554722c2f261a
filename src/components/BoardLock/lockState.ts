import { has } from '../../model/abilities';
import type { RootState } from '../../reducers';
import { selectPhase } from '../../reducers/selectors';

export type LockState = 'keyless' | 'locked' | 'unlocking' | 'unable' | 'locking' | 'open';

/** The lock as last seen, and what is still to be done to it. */
export function selectLockState(state: RootState, boardId: string): LockState {
  const board = state.boards[boardId];
  const phase = selectPhase(state, boardId);
  if (!board) return 'open';
  if ('problem' in phase && phase.problem === 'locked') return 'keyless';
  if (board.abilities?.isLocked) {
    if (!board.key) return 'keyless';
    return board.lockWish === 'unlock' ? 'unlocking' : 'locked';
  }
  if (!has(board.abilities, 'lock')) return 'unable';
  return board.lockWish === 'lock' ? 'locking' : 'open';
}
