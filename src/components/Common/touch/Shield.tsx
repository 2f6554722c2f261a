import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

// A browser gives its click to whatever is there just after the finger lifts.
const CLICK_MS = 50;

/** An unseen cover that takes every touch on that area for that long. A new area starts it over. */
export function Shield({ area, ms }: { area: ViewStyle; ms: number }) {
  const [expired, setExpired] = useState<ViewStyle | null>(null);
  const [isTouched, setTouched] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setExpired(area), ms);
    return () => clearTimeout(timer);
  }, [area, ms]);
  if (area === expired && !isTouched) return null;
  const release = () => void setTimeout(() => setTouched(false), CLICK_MS);
  return (
    <View
      style={[styles.shield, area]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setTouched(true)}
      onResponderRelease={release}
      onResponderTerminate={release}
    />
  );
}

const styles = StyleSheet.create({
  // Android's gestures pass through a view that has no background at all.
  shield: { position: 'absolute', backgroundColor: '#00000001' },
});
