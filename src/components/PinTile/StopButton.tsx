import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import { levelFor } from '../../model/pins';
import type { PinView } from '../../model/types';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import type { ControlProps } from './controlProps';

interface Props extends Pick<ControlProps, 'pin' | 'isLive' | 'onRequest'> {
  view: PinView;
}

/** Keeps its place while idle, so no tile moves, and lies beyond a double tap's reach from the Pulse button. */
export function StopButton({ pin, view, isLive, onRequest }: Props) {
  const canStop = isLive && (view.status === 'unknown' || view.value === levelFor(pin, true));
  const color = canStop ? Colors.error : Colors.muted;
  return (
    <Touchable
      aria-label={`Stop ${spokenNameOf(pin)}`}
      disabled={!canStop}
      onPress={() => onRequest(levelFor(pin, false))}
      style={[Surfaces.row, styles.button, { borderColor: canStop ? color : Colors.rule }]}
    >
      <Icon name="stop" color={color} />
      <Text variant="strong" style={{ color }}>
        Stop
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    marginTop: Space.small,
    marginBottom: 2,
    gap: Space.tiny,
    borderRadius: 22,
    borderWidth: 2,
    backgroundColor: Colors.surface,
  },
});
