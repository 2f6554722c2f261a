import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { retryOf, STATE_TITLES } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ConnectionState } from '../../model/types';
import { selectConnectionState, selectPhase } from '../../reducers/selectors';
import { allOff, disconnect, reconnect } from '../../store/controlActions';
import { TextAction } from '../Common/Actions';
import { Text } from '../Common/Text';
import { AllOffButton } from './AllOffButton';

const COLORS: Record<ConnectionState, string> = {
  DISCONNECTED: Colors.muted,
  SCANNING: Colors.warning,
  CONNECTING: Colors.warning,
  HANDSHAKING: Colors.warning,
  CONNECTED: Colors.onText,
  ERROR: Colors.error,
};

// Below this the state's own word needs all the room that the two buttons leave.
const ROOM_FOR_PREFIX = 380;

interface Props {
  boardId: string;
  across: number;
  onAllOff?(): void;
}

/** Never scrolls, and keeps its height, so All off is always in one place and no tile moves. */
export function StateStrip({ boardId, across, onAllOff }: Props) {
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => selectPhase(state, boardId));
  const state = useAppSelector((root) => selectConnectionState(root, boardId));
  const retry = retryOf(phase);
  const isAtRest = state === 'DISCONNECTED' || state === 'SCANNING' || state === 'ERROR';
  const turnAllOff = () => {
    dispatch(allOff(boardId));
    onAllOff?.();
  };
  return (
    <View style={styles.strip}>
      <View role="status" aria-live="polite" style={Surfaces.fill}>
        <Text style={styles.state}>
          {across < ROOM_FOR_PREFIX ? '' : 'State: '}
          <Text variant="strong" style={[styles.state, { color: COLORS[state] }]}>
            {STATE_TITLES[state]}
          </Text>
        </Text>
        {retry && <Text variant="caption">{retry}</Text>}
      </View>
      {isAtRest ? (
        <TextAction label="Reconnect" onPress={() => dispatch(reconnect(boardId))} />
      ) : (
        <TextAction label="Disconnect" onPress={() => dispatch(disconnect())} />
      )}
      <AllOffButton onPress={turnAllOff} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.tiny,
    padding: Space.tiny,
    paddingLeft: Space.medium,
    paddingRight: Space.small,
    borderBottomWidth: 1,
    borderColor: Colors.rule,
    backgroundColor: Colors.surface,
  },
  state: { fontSize: 14 },
});
