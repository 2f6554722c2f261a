import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { Colors } from '../../constants/Colors';
import { TOUCH_SIZE } from '../../constants/Layout';
import { useAppDispatch } from '../../hooks/useStore';
import { pinMoved } from '../../reducers/pins';
import { Icon } from '../Common/Icon';
import type { Point } from './slots';

const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

/** What the handles of one grid share. It never changes, so that moving a pin renders none of them. */
export interface DragControls {
  travel: SharedValue<Point>;
  /** How many places the lifted pin would move if it were dropped now. */
  shift: SharedValue<number>;
  setLifted(pinKey: string | null): void;
}

interface Props {
  boardId: string;
  pinKey: string;
  name: string;
  controls: DragControls;
}

export const DragHandle = memo(function DragHandle({ boardId, pinKey, name, controls }: Props) {
  const { travel, shift, setLifted } = controls;
  const dispatch = useAppDispatch();
  const move = (by: number) => dispatch(pinMoved({ boardId, pinKey, by }));
  const pan = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => {
      travel.set({ x: 0, y: 0 });
      shift.set(0);
      setLifted(pinKey);
    })
    .onUpdate(({ translationX, translationY }) => travel.set({ x: translationX, y: translationY }))
    .onEnd((_, isDropped) => {
      if (isDropped) move(shift.get());
      setLifted(null);
    });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Move ${name}`}
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName === 'earlier' ? -1 : 1)}
        style={styles.handle}
      >
        <Icon name="drag" color={Colors.muted} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
