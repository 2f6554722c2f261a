import { LOCK_PURPOSE, whyNoLock } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import type { BoardProfile } from '../../model/types';
import { leaveLock, lockBoard, unlockBoard } from '../../store/lockActions';
import { DockedCallout } from '../Common/Callout';

const OPEN = 'Anyone in range can switch its pins now.';

/** For a connected board. Either answer ends the asking. */
export function LockQuestion({ board: { id, nextLockStep, abilities } }: { board: BoardProfile }) {
  const dispatch = useAppDispatch();
  const leave = (label: string) => ({ label, onPress: () => dispatch(leaveLock(id)) });
  const canLock = has(abilities, 'lock');
  const answers = [leave('Leave unlocked'), { label: 'Lock', onPress: () => dispatch(lockBoard(id)) }];
  if (nextLockStep === 'askUnlock') {
    return (
      <DockedCallout
        title="Unlock this board?"
        advice="You asked for that while it was not connected. Anyone in range could then switch its pins."
        actions={[leave('Keep it locked'), { label: 'Unlock', onPress: () => dispatch(unlockBoard(id)) }]}
      />
    );
  }
  if (nextLockStep === 'askAgain') {
    return (
      <DockedCallout
        title="This board is no longer locked"
        advice={`${OPEN} ${canLock ? 'Locking it makes a new key, which other phones will need.' : whyNoLock(abilities)}`}
        actions={canLock ? answers : [leave('OK')]}
      />
    );
  }
  if (nextLockStep !== 'ask' || !canLock) return null;
  return <DockedCallout title="Lock this board?" advice={`${OPEN} ${LOCK_PURPOSE}`} actions={answers} />;
}
