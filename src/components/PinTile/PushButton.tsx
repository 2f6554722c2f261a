import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon, type IconName } from '../Common/Icon';
import { Touchable, type TouchableProps } from '../Common/Touchable';
import { Text } from '../Common/Text';

interface Props extends TouchableProps {
  icon: IconName;
  text: string;
  isOn: boolean;
}

/** The face of a Hold or a Pulse. Its height never changes, so nothing moves under a finger. */
export function PushButton({ icon, text, isOn, style, ...props }: Props) {
  const color = isOn ? Colors.text : props.disabled ? Colors.muted : Colors.button;
  return (
    <Touchable
      style={[Surfaces.row, styles.button, style, props.disabled && styles.disabled, isOn && styles.on]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text variant="strong" style={{ color }}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    marginTop: Space.tiny,
    marginBottom: 2,
    paddingHorizontal: Space.small,
    gap: Space.tiny,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: Colors.control,
    backgroundColor: Colors.controlTint,
  },
  // Not dimmed: a Hold is on only while it is pressed.
  on: { opacity: 1, backgroundColor: Colors.on, borderColor: Colors.onText },
  disabled: { backgroundColor: Colors.ground, borderColor: Colors.rule },
});
