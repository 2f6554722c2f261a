import { LOCK_PURPOSE } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import type { BoardProfile } from '../../model/types';
import { wishLock } from '../../store/lockActions';
import { DockedCallout } from '../Common/Callout';

/** For a connected board that was never offered the lock. Either answer ends the asking. */
export function LockQuestion({ board: { id, lockWish, abilities } }: { board: BoardProfile }) {
  const dispatch = useAppDispatch();
  if (lockWish !== 'ask' || !abilities || abilities.isLocked || !has(abilities, 'lock')) return null;
  return (
    <DockedCallout
      title="Lock this board?"
      advice={`Anyone in range can switch its pins now. ${LOCK_PURPOSE}`}
      actions={[
        { label: 'Leave unlocked', onPress: () => dispatch(wishLock(id, null)) },
        { label: 'Lock', onPress: () => dispatch(wishLock(id, 'lock')) },
      ]}
    />
  );
}
