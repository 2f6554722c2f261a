import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { moduleIdOf } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { BoardProfile } from '../../model/types';
import { deleteBoard } from '../../store/boardActions';
import { DeleteQuestion } from '../BoardLock/DeleteQuestion';
import { ActionRow } from '../Common/ActionRow';
import { Prompt } from '../Common/Prompt';
import { Text } from '../Common/Text';

export function BoardMenu({ board, onClose }: { board: BoardProfile; onClose(): void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    return (
      <DeleteQuestion
        title={`Delete ${board.name}?`}
        loss="This phone forgets its pins, labels and last values."
        boards={[board]}
        onDelete={() => dispatch(deleteBoard(board.id))}
        onClose={onClose}
      />
    );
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
