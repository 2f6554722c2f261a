import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space, Surfaces } from '../../constants/Layout';
import { useAppDispatch } from '../../hooks/useStore';
import type { BoardProfile } from '../../model/types';
import { deleteBoard } from '../../store/boardActions';
import { Icon, type IconName } from '../Common/Icon';
import { Confirm, Prompt } from '../Common/Prompt';
import { Touchable } from '../Common/Touchable';
import { Words } from '../Common/Words';

export function BoardMenu({ board, onClose }: { board: BoardProfile; onClose(): void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    const question = {
      title: `Delete ${board.name}?`,
      text: 'Its pins, labels and last values are deleted too. This cannot be undone.',
      verb: 'Delete',
      onConfirm: () => dispatch(deleteBoard(board.id)),
    };
    return <Confirm question={question} onClose={onClose} />;
  }

  const goTo = (screen: 'RenameBoard' | 'EditBoard') => () => {
    onClose();
    navigation.navigate(screen, { boardId: board.id });
  };
  const items: [IconName, string, () => void][] = [
    ['form-textbox', 'Rename', goTo('RenameBoard')],
    ['pencil-outline', 'Edit', goTo('EditBoard')],
    ['trash-can-outline', 'Delete', () => setIsDeleting(true)],
  ];
  return (
    <Prompt title={board.name} onCancel={onClose}>
      <View>
        {items.map(([icon, label, onPress]) => (
          <Touchable key={label} aria-label={label} onPress={onPress} style={[Surfaces.row, styles.item]}>
            <Icon name={icon} />
            <Words>{label}</Words>
          </Touchable>
        ))}
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'flex-start', gap: Space.large, paddingVertical: Space.medium },
});
