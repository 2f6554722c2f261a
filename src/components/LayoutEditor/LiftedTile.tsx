import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { TILE_GAP } from '../../constants/Layout';
import type { Drag } from './drag';
import { sizeOf } from './LayoutTile';
import type { Scroller } from './scroller';
import { cornerOf, type Point, type Slots } from './slots';

const TICK_MS = 16;

interface Props {
  from: number;
  slots: Slots;
  drag: Drag;
  scroller: Scroller;
  onMove(corner: Point): void;
  children: ReactNode;
}

/** The copy of a tile that follows the finger, and scrolls the grid at its edges. */
export function LiftedTile({ from, slots, drag, scroller, onMove, children }: Props) {
  const origin = cornerOf(from, slots);
  const [firstOffset] = useState(scroller.offset);
  const moved = useSharedValue(drag.travel);
  const follow = useEffectEvent(() => {
    const { x, y } = drag.travel;
    const scrolled = scroller.offset - firstOffset;
    moved.set({ x, y: y + scrolled });
    const corner = { x: origin.x + x, y: origin.y + y + scrolled };
    scroller.reveal(corner.y, corner.y + slots.cellHeight, y);
    onMove(corner);
  });
  useEffect(() => {
    const timer = setInterval(follow, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: moved.get().x }, { translateY: moved.get().y }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.lifted, sizeOf(slots), { left: origin.x, top: origin.y }, shift]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', margin: TILE_GAP / 2, pointerEvents: 'none', opacity: 0.9 },
});
