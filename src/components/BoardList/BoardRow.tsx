import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Colors } from '../../constants/Colors';
import { moduleIdOf, troubleOf } from '../../constants/Wording';
import { useAge } from '../../hooks/useAge';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { BOARDS } from '../../model/boards';
import type { BoardProfile, ConnectionState } from '../../model/types';
import { selectConnectionState, selectPhase } from '../../reducers/selectors';
import { hasModule } from '../../services/connection/machine';
import { openBoard } from '../../store/controlActions';
import { IconAction } from '../Common/Actions';
import { Badge, type BadgeProps } from '../Common/Badge';
import { ListRow } from '../Common/ListRow';
import { Text } from '../Common/Text';

const DISCONNECTED: BadgeProps = { text: 'Disconnected', icon: 'link-off' };
const MODULE_ONLY: BadgeProps = { text: 'Module connected', icon: 'link' };
const CONNECTING: BadgeProps = { text: 'Connecting', icon: 'progress-clock', color: Colors.warning };

const BADGES: Partial<Record<ConnectionState, BadgeProps>> = {
  CONNECTING,
  HANDSHAKING: CONNECTING,
  CONNECTED: { text: 'Connected', icon: 'link', color: Colors.onText },
};

interface Props {
  board: BoardProfile;
  onMenu(board: BoardProfile): void;
}

export const BoardRow = memo(function BoardRow({ board, onMenu }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const badge = useAppSelector(
    (state) =>
      BADGES[selectConnectionState(state, board.id)] ??
      (hasModule(selectPhase(state, board.id)) ? MODULE_ONLY : DISCONNECTED),
  );
  const why = useAppSelector((state) => troubleOf(selectPhase(state, board.id), board.boardType)?.title);
  const isConnected = badge === BADGES.CONNECTED;
  const age = useAge(isConnected ? null : board.lastConnectedAt);
  const lastUse = isConnected ? 'In use now' : age ? `Last connected ${age}` : 'Never connected';
  const detail = `${BOARDS[board.boardType].title} · ${lastUse}`;
  const open = () => {
    dispatch(openBoard(board.id));
    navigation.navigate('Dashboard', { boardId: board.id });
  };
  return (
    <ListRow
      icon="chip"
      title={board.name}
      label={[board.name, detail, moduleIdOf(board), badge.text, why].filter(Boolean).join(', ')}
      onPress={open}
      onLongPress={() => onMenu(board)}
      button={
        <IconAction icon="dots-vertical" label={`Options for ${board.name}`} onPress={() => onMenu(board)} />
      }
    >
      <Text variant="note">{detail}</Text>
      <Text variant="code">{moduleIdOf(board)}</Text>
      {/* One line, so that the rows below stay put as attempts come and go. */}
      <Badge
        {...badge}
        {...(why && { icon: 'alert-circle', color: Colors.warning, text: `${badge.text}: ${why}` })}
      />
    </ListRow>
  );
});
