import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Scroller } from './scroller';
import { cornerOf, type Point, type Slots } from './slots';

const TICK_MS = 16;

interface Props {
  from: number;
  slots: Slots;
  travel: SharedValue<Point>;
  scroller: Scroller;
  onMove(corner: Point): void;
  children: ReactNode;
}

/** The copy of a tile that follows the finger, and scrolls the grid at its edges. */
export function LiftedTile({ from, slots, travel, scroller, onMove, children }: Props) {
  const origin = cornerOf(from, slots);
  const [firstOffset] = useState(scroller.offset);
  const scrolled = useSharedValue(0);
  const follow = useEffectEvent(() => {
    const { x, y } = travel.get();
    scrolled.set(scroller.offset - firstOffset);
    const corner = { x: origin.x + x, y: origin.y + y + scroller.offset - firstOffset };
    scroller.reveal(corner.y, corner.y + slots.cellHeight, Math.sign(y));
    onMove(corner);
  });
  useEffect(() => {
    const timer = setInterval(follow, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: travel.get().x }, { translateY: travel.get().y + scrolled.get() }],
  }));
  const frame = { left: origin.x, top: origin.y, width: slots.cellWidth, height: slots.cellHeight };
  return (
    <Animated.View aria-hidden style={[styles.lifted, frame, shift]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', pointerEvents: 'none', opacity: 0.9 },
});
