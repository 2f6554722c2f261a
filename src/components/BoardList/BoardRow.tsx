import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Colors } from '../../constants/Colors';
import { useAge } from '../../hooks/useAge';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { BOARDS } from '../../model/boards';
import type { BoardProfile, ConnectionState } from '../../model/types';
import { selectConnectionState } from '../../reducers/selectors';
import { openBoard } from '../../store/controlActions';
import { IconAction } from '../Common/Actions';
import { Badge, type BadgeProps } from '../Common/Badge';
import { ListRow } from '../Common/ListRow';
import { Words } from '../Common/Words';

const DISCONNECTED: BadgeProps = { text: 'Disconnected', icon: 'link-off' };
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
  const badge = useAppSelector((state) => BADGES[selectConnectionState(state, board.id)] ?? DISCONNECTED);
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
      label={`${board.name}, ${detail}, ${badge.text}`}
      onPress={open}
      onLongPress={() => onMenu(board)}
      button={
        <IconAction icon="dots-vertical" label={`Options for ${board.name}`} onPress={() => onMenu(board)} />
      }
    >
      <Words kind="note">{detail}</Words>
      <Badge {...badge} />
    </ListRow>
  );
});
