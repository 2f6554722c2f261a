import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space, TOUCH_SIZE } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Words } from './Words';

export interface Action {
  label: string;
  onPress(): void;
}

interface IconActionProps extends Action {
  icon: IconName;
  color?: string;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, color = Colors.muted, disabled }: IconActionProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.icon}>
      <Icon name={icon} color={disabled ? Colors.inactive : color} />
    </Touchable>
  );
}

export function TextAction({ label, onPress, color = Colors.action }: Action & { color?: string }) {
  return (
    <Touchable onPress={onPress} style={styles.text}>
      <Words color={color} style={styles.label}>
        {label}
      </Words>
    </Touchable>
  );
}

export function MainAction({ label, onPress }: Action) {
  return (
    <Button
      mode="contained"
      buttonColor={Colors.button}
      onPress={onPress}
      contentStyle={styles.main}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
  text: { paddingHorizontal: Space.small, alignItems: 'center' },
  main: { minHeight: TOUCH_SIZE + Space.tiny },
  label: { fontSize: 16, fontWeight: '600' },
});
