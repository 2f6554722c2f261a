import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { familyTitleOf } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { BOARDS } from '../../model/boards';
import { IconAction } from '../Common/Actions';
import { Identity } from '../Common/Identity';

export const BoardHeading = memo(function BoardHeading({ boardId }: { boardId: string }) {
  const navigation = useNavigation();
  const board = useAppSelector((state) => state.boards[boardId]);
  if (!board) return null;
  return (
    <Identity
      icon="chip"
      title={board.name}
      detail={`${BOARDS[board.boardType].title} · ${familyTitleOf(board.moduleFamily)}`}
      action={
        <IconAction
          icon="console"
          label="Diagnostics"
          onPress={() => navigation.navigate('Diagnostics', { boardId })}
        />
      }
    />
  );
});
