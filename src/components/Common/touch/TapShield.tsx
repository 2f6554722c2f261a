import { createContext, useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Surfaces } from '../../../constants/Layout';

// The slowest double tap that systems accept, and how far its second tap strays.
const DOUBLE_TAP_MS = 500;
const REACH = 44;

interface Spot {
  left: number;
  top: number;
}

const RaiseShield = createContext(() => {});

/** For an action that puts something else under the finger, which a second tap must not work. */
export function useShielded(action: () => void): () => void {
  const raise = useContext(RaiseShield);
  return () => {
    raise();
    action();
  };
}

/** Covers the spot of a shielded tap for a moment. The rest of the screen stays in use. */
export function TapShield({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const lastTouch = useRef<{ pageX: number; pageY: number }>(null);
  const [spot, setSpot] = useState<Spot | null>(null);
  const [isTouched, setTouched] = useState(false);

  const noteTouch = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    lastTouch.current = { pageX, pageY };
    return false;
  };
  const raise = useCallback(() => {
    const touch = lastTouch.current;
    lastTouch.current = null;
    if (!touch || !frame.current) return;
    const { left, top } = frame.current.getBoundingClientRect();
    setSpot({ left: touch.pageX - left - REACH, top: touch.pageY - top - REACH });
  }, []);

  // A browser gives its click to whatever is there when the finger lifts, so the shield outstays it.
  useEffect(() => {
    if (!spot || isTouched) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot, isTouched]);

  return (
    <View ref={frame} style={[Surfaces.fill, styles.frame]} onStartShouldSetResponderCapture={noteTouch}>
      <RaiseShield value={raise}>{children}</RaiseShield>
      {spot && (
        <View
          style={[styles.shield, spot]}
          onStartShouldSetResponder={() => true}
          onResponderGrant={() => setTouched(true)}
          onResponderRelease={() => setTouched(false)}
          onResponderTerminate={() => setTouched(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // Android's gestures pass through a view that has no background at all.
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, backgroundColor: '#00000001' },
});
