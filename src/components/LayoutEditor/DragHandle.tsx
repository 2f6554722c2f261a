import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { Colors } from '../../constants/Colors';
import { TILE_GAP, TOUCH_SIZE } from '../../constants/Layout';
import { useAppDispatch } from '../../hooks/useStore';
import { pinMoved } from '../../reducers/pins';
import { Icon } from '../Common/Icon';
import type { Point } from './slots';

const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

interface Props {
  boardId: string;
  pinKey: string;
  name: string;
  /** Where the pin would land. */
  slot: number;
  travel: SharedValue<Point>;
  onLift(pinKey: string): void;
  onRest(): void;
}

export const DragHandle = memo(function DragHandle({
  boardId,
  pinKey,
  name,
  slot,
  travel,
  onLift,
  onRest,
}: Props) {
  const dispatch = useAppDispatch();
  const moveTo = (to: number) => dispatch(pinMoved({ boardId, pinKey, to }));
  const pan = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => {
      travel.set({ x: 0, y: 0 });
      onLift(pinKey);
    })
    .onUpdate(({ translationX, translationY }) => travel.set({ x: translationX, y: translationY }))
    .onEnd((_, isDropped) => {
      if (isDropped) moveTo(slot);
      onRest();
    });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Move ${name}`}
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(slot + (nativeEvent.actionName === 'earlier' ? -1 : 1))
        }
        style={styles.handle}
      >
        <Icon name="drag" color={Colors.muted} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: TILE_GAP / 2,
    bottom: TILE_GAP / 2,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
