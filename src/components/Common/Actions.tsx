import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button, IconButton } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space, TOUCH_SIZE } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { useShielded } from './touch/TapShield';

export interface Action {
  label: string;
  onPress(): void;
}

interface IconActionProps extends Action {
  icon: IconName;
  color?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({ icon, label, onPress, color = Colors.muted, size, style }: IconActionProps) {
  return (
    <IconButton
      icon={() => <Icon name={icon} size={size} color={color} />}
      iconColor={color}
      accessibilityLabel={label}
      onPress={useShielded(onPress)}
      // Paper's own margin for a miss would reach over the control beside it.
      hitSlop={0}
      style={[styles.icon, style]}
      contentStyle={styles.focusRing}
    />
  );
}

export function TextAction({ label, onPress, color = Colors.action }: Action & { color?: string }) {
  return (
    <Button
      compact
      textColor={color}
      onPress={useShielded(onPress)}
      contentStyle={styles.text}
      labelStyle={[styles.label, styles.textLabel]}
    >
      {label}
    </Button>
  );
}

export function MainAction({ label, onPress }: Action) {
  return (
    <Button
      mode="contained"
      buttonColor={Colors.button}
      onPress={useShielded(onPress)}
      contentStyle={styles.main}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  icon: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0 },
  // Paper clips the button to a circle.
  focusRing: { borderRadius: TOUCH_SIZE / 2, outlineOffset: -2 },
  text: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  textLabel: { fontSize: 14, marginHorizontal: Space.small },
  main: { minHeight: TOUCH_SIZE + Space.tiny },
  label: { fontSize: 16, fontWeight: '600' },
});
