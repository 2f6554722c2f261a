import { useNavigation } from '@react-navigation/native';
import { LOCK_PURPOSE, unavailableOn } from '../../constants/Wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import { codeOf } from '../../model/key';
import { mayHoldKey } from '../../model/lock';
import type { BoardProfile } from '../../model/types';
import { selectPhase } from '../../reducers/selectors';
import { wishLock } from '../../store/lockActions';
import { ActionRow } from '../Common/ActionRow';
import { CopyBox } from '../Common/CopyBox';
import { Text } from '../Common/Text';
import { selectLockState, type LockState } from './lockState';

const FORBIDDEN = 'Its sketch forbids it: ALLOW_LOCK is 0.';
const FORMER = 'Earlier keys, in case a board that you used here before is still locked:';
const KEEP_IT = 'Type this key on another phone to let it in. Keep a copy, in case this phone is lost.';

export function LockControls({ board }: { board: BoardProfile }) {
  const { id, key, abilities } = board;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const state = useAppSelector((root) => selectLockState(root, id));
  const isConnected = useAppSelector((root) => selectPhase(root, id).name === 'connected');
  const wish = (what: 'lock' | 'unlock', label: string) => (
    <ActionRow
      icon={what === 'lock' ? 'lock-outline' : 'lock-open-variant-outline'}
      label={label}
      onPress={() => dispatch(wishLock(id, what))}
    />
  );
  const wording: Record<LockState, [string, string]> = {
    keyless: ['Locked, and this phone lacks its key', 'Edit board shows the key on a phone that has it.'],
    locked: ['Locked', KEEP_IT],
    unlocking: [isConnected ? 'Unlocking…' : 'Will be unlocked at the next connection', KEEP_IT],
    unable: ['Cannot be locked', has(abilities, 'identity') ? FORBIDDEN : unavailableOn(abilities)],
    locking: [isConnected ? 'Locking…' : 'Will be locked at the next connection', LOCK_PURPOSE],
    open: ['Not locked', 'Anyone in range can switch and read its pins.'],
  };
  const heldKeys = key && mayHoldKey(board) ? [key] : [];
  const [ownKeys, formerKeys] =
    state === 'keyless' ? [[], [...heldKeys, ...board.formerKeys]] : [heldKeys, board.formerKeys];
  const codes = (keys: string[]) => keys.map((held) => <CopyBox key={held} text={codeOf(held)} />);
  const [title, note] = wording[state];
  useAnnouncement(title);
  return (
    <>
      <Text role="status" aria-live="polite">
        {title}
      </Text>
      <Text variant="note">{note}</Text>
      {codes(ownKeys)}
      {state === 'locked' && wish('unlock', 'Unlock')}
      {state === 'unlocking' && wish('lock', 'Keep it locked')}
      {/* Unlock, not no wish: the key may have reached the board just before a drop. */}
      {state === 'locking' && wish('unlock', 'Leave unlocked')}
      {state === 'open' && wish('lock', 'Lock')}
      {state === 'keyless' && (
        <ActionRow
          icon="key-outline"
          label="Type the key"
          onPress={() => navigation.navigate('EnterKey', { boardId: id })}
        />
      )}
      {formerKeys.length > 0 && <Text variant="note">{FORMER}</Text>}
      {codes(formerKeys)}
    </>
  );
}
