import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Surfaces } from '../../constants/Layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  /** Puts the thumb in the middle. */
  isUnknown?: boolean;
  disabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A row with a switch at its right, pressed as a whole. It is drawn here because the system's
 * switch has no third position, and can be dragged over by a finger that is scrolling.
 */
export function Toggle({ label, isOn, isUnknown, disabled, onPress, style, children }: Props) {
  const position = isUnknown ? styles.unknown : isOn ? styles.on : styles.off;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={onPress}
      style={[Surfaces.row, style]}
    >
      <View style={Surfaces.fill}>{children}</View>
      <View style={[styles.track, position, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 31, borderRadius: 16, padding: 2, borderWidth: 1, justifyContent: 'center' },
  on: { alignItems: 'flex-end', backgroundColor: Colors.on, borderColor: Colors.onText },
  off: { alignItems: 'flex-start', backgroundColor: Colors.inactive, borderColor: Colors.inactive },
  unknown: { alignItems: 'center', backgroundColor: Colors.warning, borderColor: Colors.warning },
  disabled: { backgroundColor: Colors.rule, borderColor: Colors.rule },
  thumb: { width: 25, height: 25, borderRadius: 13, backgroundColor: Colors.surface },
});
