import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Surfaces } from '../../../constants/Layout';
import { spotOf } from './press';
import { Shield } from './Shield';

// The slowest double tap that systems accept, and how far its second tap strays.
const DOUBLE_TAP_MS = 500;
const REACH = 32;
const SPOT_SIZE = { width: 2 * REACH, height: 2 * REACH };

type PressHandler = (press?: GestureResponderEvent) => void;

const RaiseShield = createContext<PressHandler>(() => {});

export const useRaiseShield = () => useContext(RaiseShield);

/** For an action that puts something else under the finger, which a second tap must not work. */
export function useShielded(action: () => void): PressHandler {
  const raise = useRaiseShield();
  return (press) => {
    raise(press);
    action();
  };
}

// React Native presses a touched button when any finger lifts, and Android aims every later finger at it.
const hasSeveralFingers = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches.length > 1;

/**
 * Keeps stray taps from the buttons below it. It covers the spot of a shielded tap for a moment, and it
 * takes the touch from them once a second finger lands. Controls with a finger of their own keep that.
 */
export function TapShield({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const [area, setArea] = useState<ViewStyle | null>(null);
  const raise = useCallback<PressHandler>((press) => {
    const spot = spotOf(press);
    if (!spot || !frame.current) return;
    const { left, top } = frame.current.getBoundingClientRect();
    setArea({ left: spot.x - left - REACH, top: spot.y - top - REACH, ...SPOT_SIZE });
  }, []);

  return (
    <View
      ref={frame}
      style={[Surfaces.fill, styles.frame]}
      onStartShouldSetResponderCapture={hasSeveralFingers}
    >
      <RaiseShield value={raise}>{children}</RaiseShield>
      {area && <Shield area={area} ms={DOUBLE_TAP_MS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
