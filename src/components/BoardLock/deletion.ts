// Deleting a profile deletes its key, so the board is unlocked first, or the question says what that costs.
import { mayHoldKey } from '../../model/lock';
import { listOf } from '../../model/pins';
import type { BoardProfile } from '../../model/types';
import type { RootState } from '../../reducers';
import { noticeRaised } from '../../reducers/notice';
import { selectPhase } from '../../reducers/selectors';
import { unlockNow } from '../../store/lockActions';
import type { Thunk } from '../../store/thunk';
import { selectLockState } from './lockState';

function lockedAmong(state: RootState, boards: BoardProfile[]) {
  const locked = boards.filter(
    (board) => mayHoldKey(board) || selectLockState(state, board.id) === 'keyless',
  );
  const connected = locked.find(({ id }) => selectPhase(state, id).name === 'connected');
  return { connected, others: locked.filter((board) => board !== connected) };
}

/** Paragraphs to add to the question; empty if none of the boards is locked. */
export function selectLockWarning(state: RootState, boards: BoardProfile[]): string {
  const { connected, others } = lockedAmong(state, boards);
  const names = listOf(others.map(({ name }) => name));
  return [
    connected && `${connected.name} is unlocked first.`,
    others.length > 0 &&
      `Not connected, and so left locked: ${names}. To use a locked board again you need its key, which Edit board shows until you delete it, or a jumper from pin 0 to pin 1 at reset.`,
    boards.some(({ formerKeys }) => formerKeys.length > 0) &&
      'The earlier keys that Edit board shows are deleted too.',
  ]
    .map((paragraph) => (paragraph ? `\n\n${paragraph}` : ''))
    .join('');
}

/** True if the boards may now be deleted. */
export const unlockBeforeDeleting =
  (boards: BoardProfile[]): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { connected } = lockedAmong(getState(), boards);
    if (!connected || (await dispatch(unlockNow(connected.id)))) return true;
    const text = `${connected.name} has not confirmed that it is unlocked, so nothing was deleted. Try again.`;
    dispatch(noticeRaised({ text, tone: 'error' }));
    return false;
  };
