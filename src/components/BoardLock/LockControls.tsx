import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { whyNoLock } from '../../constants/Wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import { codeOf } from '../../model/key';
import { keysInUse, shareableKeyOf } from '../../model/lock';
import type { BoardProfile } from '../../model/types';
import { selectPhase } from '../../reducers/selectors';
import { isAttempt } from '../../services/connection/machine';
import { lockBoard, unlockBoard } from '../../store/lockActions';
import { ActionRow } from '../Common/ActionRow';
import { CopyBox } from '../Common/CopyBox';
import { Confirm } from '../Common/Prompt';
import { Text } from '../Common/Text';

const FORMER = 'Earlier keys, in case a board that you used here before is still locked:';

function describe({ lockSeen, nextLockStep, abilities }: BoardProfile): [title: string, note: string] {
  switch (lockSeen) {
    case 'keyless':
      return ['Locked, and this phone lacks its key', 'Edit board shows the key on a phone that has it.'];
    case 'locked':
      return ['Locked', 'Another phone needs this key. Keep a copy, in case this phone is lost.'];
    case 'open':
      return has(abilities, 'lock')
        ? ['Not locked', 'Anyone in range can switch and read its pins.']
        : ['Cannot be locked', whyNoLock(abilities)];
    case null:
      return [
        'Not known whether it is locked',
        nextLockStep === 'lock'
          ? 'If no phone has used it yet, it is locked as it connects.'
          : 'The next connection will tell.',
      ];
  }
}

export function LockControls({ board }: { board: BoardProfile }) {
  const { id, lockSeen, abilities } = board;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((root) => selectPhase(root, id));
  const [isAsking, setIsAsking] = useState(false);
  const canChange = has(abilities, 'lock') && (lockSeen === 'open' || lockSeen === 'locked');
  const isConnected = phase.name === 'connected';
  const ownKey = shareableKeyOf(board);
  const formerKeys = keysInUse(board).filter((key) => key !== ownKey);
  const [title, note] = describe(board);
  const status = isAttempt(phase) ? 'Waiting for the board…' : title;
  const question = {
    title: `Unlock ${board.name}?`,
    text: 'Anyone in range can then switch and read its pins. Locking it again makes a new key.',
    verb: 'Unlock it',
    onConfirm: () => dispatch(unlockBoard(id)),
  };
  useAnnouncement(status);
  return (
    <>
      <Text role="status" aria-live="polite">
        {status}
      </Text>
      {!isAttempt(phase) && (
        <Text variant="note">
          {canChange && !isConnected ? `As last seen: connect to change it. ${note}` : note}
        </Text>
      )}
      {ownKey && <CopyBox text={codeOf(ownKey)} />}
      {isConnected && lockSeen === 'locked' && (
        <ActionRow icon="lock-open-variant-outline" label="Unlock" onPress={() => setIsAsking(true)} />
      )}
      {isConnected && canChange && lockSeen === 'open' && (
        <ActionRow icon="lock-outline" label="Lock" onPress={() => dispatch(lockBoard(id))} />
      )}
      {lockSeen === 'keyless' && (
        <ActionRow
          icon="key-outline"
          label="Type the key"
          onPress={() => navigation.navigate('EnterKey', { boardId: id })}
        />
      )}
      {formerKeys.length > 0 && <Text variant="note">{FORMER}</Text>}
      {formerKeys.map((key) => (
        <CopyBox key={key} text={codeOf(key)} />
      ))}
      <Confirm question={isAsking ? question : null} onClose={() => setIsAsking(false)} />
    </>
  );
}
