import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import type { Action } from './Actions';
import { Icon, type IconName } from './Icon';
import { useShielded } from './touch/TapShield';
import { Touchable } from './Touchable';
import { Text } from './Text';

interface Props extends Action {
  icon: IconName;
  destroys?: boolean;
}

export function ActionRow({ icon, label, destroys, onPress }: Props) {
  const color = destroys ? Colors.error : Colors.action;
  return (
    <Touchable
      aria-label={label}
      onPress={useShielded(onPress)}
      style={[Surfaces.row, styles.row, destroys && styles.narrow]}
    >
      <Icon name={icon} color={color} />
      <Text style={{ color }}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', gap: Space.medium },
  // The question that follows has its answers on the right, so none appears under the finger.
  narrow: { alignSelf: 'flex-start' },
});
