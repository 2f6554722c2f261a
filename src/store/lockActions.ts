import { newKey } from '../model/key';
import { keyToSet } from '../model/lock';
import { lockEdited } from '../reducers/events';
import { selectPhase } from '../reducers/selectors';
import type { Thunk } from './thunk';

/** Carried out when the board can. A key is never replaced or dropped here, since the board may hold it. */
export const wishLock =
  (boardId: string, lockWish: 'lock' | 'unlock' | null): Thunk =>
  (dispatch, getState) => {
    const key = getState().boards[boardId]?.key ?? (lockWish === 'lock' ? newKey() : null);
    dispatch(lockEdited({ boardId, key, lockWish }));
  };

/** It becomes the profile's key only once it has opened the board. */
export const enterKey =
  (boardId: string, typedKey: string): Thunk =>
  (dispatch, _, { board }) => {
    dispatch(lockEdited({ boardId, typedKey }));
    board.connect(boardId);
  };

/** True once the connected board has said that it is unlocked. */
export const unlockNow =
  (boardId: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { board }) => {
    const isUnlocked = () => !getState().boards[boardId]?.abilities?.isLocked;
    const [profile, phase] = [getState().boards[boardId], selectPhase(getState(), boardId)];
    // A key that is on its way would lock it after all.
    if (!profile || phase.name !== 'connected' || keyToSet(profile, phase.abilities)) return false;
    dispatch(wishLock(boardId, isUnlocked() ? null : 'unlock'));
    await board.waitFor(isUnlocked);
    dispatch(wishLock(boardId, null));
    return isUnlocked();
  };
