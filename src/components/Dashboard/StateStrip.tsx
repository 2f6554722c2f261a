import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ConnectionState } from '../../model/types';
import { selectConnectionState, selectPhase } from '../../reducers/selectors';
import { RETRY_DELAYS_MS, type Phase } from '../../services/connection/machine';
import { disconnect, reconnect } from '../../store/controlActions';
import { TextAction } from '../Common/Actions';
import { Icon, type IconName } from '../Common/Icon';
import { Words } from '../Common/Words';

const LOOKS: Record<ConnectionState, [string, IconName, string]> = {
  DISCONNECTED: ['Disconnected', 'link-off', Colors.muted],
  SCANNING: ['Scanning', 'progress-clock', Colors.warning],
  CONNECTING: ['Connecting', 'progress-clock', Colors.warning],
  HANDSHAKING: ['Handshaking', 'progress-clock', Colors.warning],
  CONNECTED: ['Connected', 'link', Colors.onText],
  ERROR: ['Error', 'alert-circle', Colors.error],
};

function retryOf(phase: Phase): string | null {
  if (!('retry' in phase) || phase.retry === 0) return null;
  return `${phase.name === 'waiting' ? 'Waiting for retry' : 'Retry'} ${phase.retry} of ${RETRY_DELAYS_MS.length}`;
}

export function StateStrip({ boardId }: { boardId: string }) {
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => selectPhase(state, boardId));
  const state = useAppSelector((root) => selectConnectionState(root, boardId));
  const [title, icon, color] = LOOKS[state];
  const retry = retryOf(phase);
  const isAtRest = state === 'DISCONNECTED' || state === 'SCANNING' || state === 'ERROR';
  return (
    <View style={[Surfaces.row, styles.strip]}>
      <Icon name={icon} size={20} color={color} />
      <View role="status" aria-live="polite" style={Surfaces.fill}>
        <Words style={styles.state}>
          State:{' '}
          <Words kind="strong" style={styles.state}>
            {title}
          </Words>
        </Words>
        {retry && <Words kind="note">{retry}</Words>}
      </View>
      {isAtRest ? (
        <TextAction label="Reconnect" onPress={() => dispatch(reconnect(boardId))} />
      ) : (
        <TextAction label="Disconnect" onPress={() => dispatch(disconnect())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: Colors.strip,
    paddingLeft: Space.large,
    paddingRight: Space.small,
    paddingVertical: 2,
  },
  state: { fontSize: 15 },
});
