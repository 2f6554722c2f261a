import { useContext } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_SIZE } from '../../constants/Layout';
import { isBareClick } from './touch/press';
import { ScrollAreaContext } from './touch/scrollArea';
import { useFinger } from './touch/useFinger';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  /** Either takes the place of `onPress` for fingers and a browser's keys. A screen reader still presses. */
  onHold?(isHeld: boolean): void;
  onLand?(): void;
  holdDelayMs?: number;
  /** The touch ends as the finger leaves the control. */
  endsOutside?: boolean;
}

/** Large enough for a thumb, and dims when pressed. */
export function Touchable(props: TouchableProps) {
  const hasOwnFinger = useContext(ScrollAreaContext) ?? props.onHold ?? props.onLand;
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

// In a browser these keys work the control as a finger does, so they must not click it as well.
const KEYS_DO_NOT_CLICK = {
  onKeyDown: (event: KeyboardEvent) => ['Enter', ' '].includes(event.key) && event.preventDefault(),
};

/** Takes touches from Gesture Handler alone. React Native's may be those of a finger on another control. */
function FingerTouchable({
  style,
  onPress,
  onHold,
  onLand,
  holdDelayMs,
  endsOutside,
  ...props
}: TouchableProps) {
  const handlers = onLand ? { onLand } : { onTap: () => onPress?.(), onHold, holdDelayMs };
  const { finger, gesture, isPressed } = useFinger(
    props['aria-label'] ?? '',
    props.disabled ? null : handlers,
    endsOutside,
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Pressable
        role="button"
        style={[styles.target, isPressed && styles.pressed, style]}
        onPress={(press) => isBareClick(press) && onPress?.()}
        onAccessibilityTap={() => !props.disabled && onPress?.()}
        onBlur={() => finger.blur()}
        {...KEYS_DO_NOT_CLICK}
        {...props}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
