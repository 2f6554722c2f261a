import { useNavigation } from '@react-navigation/native';
import { familyTitleOf } from '../../constants/Wording';
import { BOARDS } from '../../model/boards';
import type { BoardProfile } from '../../model/types';
import { IconAction } from '../Common/Actions';
import { Identity } from '../Common/Identity';

export function BoardHeading({ board }: { board: BoardProfile }) {
  const navigation = useNavigation();
  return (
    <Identity
      icon="chip"
      title={board.name}
      detail={`${BOARDS[board.boardType].title} · ${familyTitleOf(board.moduleFamily)}`}
      action={
        <IconAction
          icon="console"
          label="Diagnostics"
          onPress={() => navigation.navigate('Diagnostics', { boardId: board.id })}
        />
      }
    />
  );
}
