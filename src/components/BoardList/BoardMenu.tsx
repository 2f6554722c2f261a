import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { moduleIdOf } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { BoardProfile } from '../../model/types';
import { deleteBoard } from '../../store/boardActions';
import { selectLockWarning, unlockBeforeDeleting } from '../BoardLock/deletion';
import { ActionRow } from '../Common/ActionRow';
import { Confirm, Prompt } from '../Common/Prompt';
import { Text } from '../Common/Text';

export function BoardMenu({ board, onClose }: { board: BoardProfile; onClose(): void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const lockWarning = useAppSelector((state) => selectLockWarning(state, [board]));

  if (isDeleting) {
    const question = {
      title: `Delete ${board.name}?`,
      text: `Its pins, labels and last values are deleted too. This cannot be undone.${lockWarning}`,
      verb: 'Delete',
      onConfirm: async () => {
        if (await dispatch(unlockBeforeDeleting([board]))) dispatch(deleteBoard(board.id));
      },
    };
    return <Confirm question={question} onClose={onClose} />;
  }

  const goTo = (screen: 'RenameBoard' | 'EditBoard') => () => {
    onClose();
    navigation.navigate(screen, { boardId: board.id });
  };
  return (
    <Prompt title={board.name} onCancel={onClose}>
      <View>
        <Text variant="code">{moduleIdOf(board)}</Text>
        <ActionRow icon="form-textbox" label="Rename" onPress={goTo('RenameBoard')} />
        <ActionRow icon="pencil-outline" label="Edit" onPress={goTo('EditBoard')} />
        <ActionRow icon="trash-can-outline" label="Delete" destroys onPress={() => setIsDeleting(true)} />
      </View>
    </Prompt>
  );
}
