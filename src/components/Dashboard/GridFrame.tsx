import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Surfaces } from '../../constants/Layout';
import { Shield } from '../Common/touch/Shield';

// Long enough to see that a button has gone, and to stop the finger.
const REACTION_MS = 600;

/** When advice or a toast leaves by itself, a finger on its way there must not work what takes its place. */
export function GridFrame({ children }: { children: ReactNode }) {
  const foot = useRef(Infinity);
  const [revealed, setRevealed] = useState<ViewStyle | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers may report no size.
    if (layout.width === 0) return;
    const top = foot.current;
    foot.current = layout.y + layout.height;
    if (foot.current > top + 1) setRevealed({ top, bottom: 0, left: 0, right: 0, zIndex: 1 });
  };
  return (
    <>
      <View style={Surfaces.fill} onLayout={onLayout}>
        {children}
      </View>
      {revealed && <Shield area={revealed} ms={REACTION_MS} />}
    </>
  );
}
