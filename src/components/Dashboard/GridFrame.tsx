import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Surfaces } from '../../constants/Layout';
import { Shield } from '../Common/touch/Shield';

// Long enough to see that a button has gone, and to stop the finger.
const REACTION_MS = 600;

/** When advice or a toast leaves by itself, a finger on its way there must not work what takes its place. */
export function GridFrame({ children }: { children: ReactNode }) {
  const foot = useRef(Infinity);
  const [revealed, setRevealed] = useState<{ top: number; count: number } | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const top = foot.current;
    foot.current = layout.y + layout.height;
    if (foot.current > top + 1) setRevealed((last) => ({ top, count: (last?.count ?? 0) + 1 }));
  };
  return (
    <>
      <View style={Surfaces.fill} onLayout={onLayout}>
        {children}
      </View>
      {revealed && (
        <Shield
          key={revealed.count}
          area={{ top: revealed.top, bottom: 0, left: 0, right: 0, zIndex: 1 }}
          ms={REACTION_MS}
        />
      )}
    </>
  );
}
