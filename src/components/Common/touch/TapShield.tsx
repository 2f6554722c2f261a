import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Surfaces } from '../../../constants/Layout';
import { Shield } from './Shield';

// The slowest double tap that systems accept, and how far its second tap strays.
const DOUBLE_TAP_MS = 500;
const REACH = 32;
const SPOT_SIZE = { width: 2 * REACH, height: 2 * REACH };
// An action this long after the last touch came from a key or a screen reader.
const LONGEST_TAP_MS = 1500;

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
  const touched = useRef<{ area: ViewStyle; at: number }>(null);
  const [spot, setSpot] = useState<ViewStyle | null>(null);

  // Measured as the finger lands, when nothing has to be laid out for it.
  const noteTouch = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const { left = 0, top = 0 } = frame.current?.getBoundingClientRect() ?? {};
    const area = { left: pageX - left - REACH, top: pageY - top - REACH, ...SPOT_SIZE };
    touched.current = { area, at: performance.now() };
    return false;
  };
  const raise = useCallback(() => {
    const touch = touched.current;
    if (touch && performance.now() - touch.at < LONGEST_TAP_MS) setSpot(touch.area);
    touched.current = null;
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
