import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Surfaces } from '../../../constants/Layout';
import { Shield } from './Shield';

// The slowest double tap that systems accept, and how far its second tap strays.
const DOUBLE_TAP_MS = 500;
const REACH = 32;

const RaiseShield = createContext(() => {});

export const useRaiseShield = () => useContext(RaiseShield);

/** For an action that puts something else under the finger, which a second tap must not work. */
export function useShielded(action: () => void): () => void {
  const raise = useRaiseShield();
  return () => {
    raise();
    action();
  };
}

/** Covers the spot of a shielded tap for a moment. The rest of the screen stays in use. */
export function TapShield({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const lastTouch = useRef<{ pageX: number; pageY: number }>(null);
  const [spot, setSpot] = useState<ViewStyle | null>(null);

  const noteTouch = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    lastTouch.current = { pageX, pageY };
    return false;
  };
  const raise = useCallback(() => {
    const touch = lastTouch.current;
    lastTouch.current = null;
    if (!touch || !frame.current) return;
    const { left, top } = frame.current.getBoundingClientRect();
    setSpot({
      left: touch.pageX - left - REACH,
      top: touch.pageY - top - REACH,
      width: 2 * REACH,
      height: 2 * REACH,
    });
  }, []);

  return (
    <View ref={frame} style={[Surfaces.fill, styles.frame]} onStartShouldSetResponderCapture={noteTouch}>
      <RaiseShield value={raise}>{children}</RaiseShield>
      {spot && <Shield area={spot} ms={DOUBLE_TAP_MS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
