import { useContext } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_SIZE } from '../../constants/Layout';
import { ScrollAreaContext } from './touch/scrollArea';
import { useFinger } from './touch/useFinger';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  /** Takes the place of `onPress` for fingers and keys. A screen reader still presses. */
  onHold?(isHeld: boolean): void;
  holdDelayMs?: number;
}

/** Large enough for a thumb, and dims when pressed. */
export function Touchable(props: TouchableProps) {
  const hasOwnFinger = useContext(ScrollAreaContext) !== null || props.onHold !== undefined;
  return hasOwnFinger ? <FingerTouchable {...props} /> : <PlainTouchable {...props} />;
}

function PlainTouchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

function FingerTouchable({ style, onPress, onHold, holdDelayMs, ...props }: TouchableProps) {
  const handlers = props.disabled ? null : { onTap: () => onPress?.(), onHold, holdDelayMs };
  const { finger, gesture, isPressed } = useFinger(props['aria-label'] ?? '', handlers);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Pressable
        role="button"
        style={[styles.target, isPressed && styles.pressed, style]}
        onPress={() => !finger.isRecent && onPress?.()}
        onAccessibilityTap={() => !props.disabled && onPress?.()}
        onBlur={() => finger.blur()}
        {...props}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
