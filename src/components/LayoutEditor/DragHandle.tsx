import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Colors } from '../../constants/Colors';
import { TOUCH_SIZE } from '../../constants/Layout';
import { useAppDispatch } from '../../hooks/useStore';
import { pinMoved } from '../../reducers/pins';
import { Icon } from '../Common/Icon';
import type { Drag } from './drag';

const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

interface Props {
  boardId: string;
  pinKey: string;
  name: string;
  drag: Drag;
}

export const DragHandle = memo(function DragHandle({ boardId, pinKey, name, drag }: Props) {
  const dispatch = useAppDispatch();
  const move = (by: number) => dispatch(pinMoved({ boardId, pinKey, by }));
  const pan = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => drag.lift(pinKey))
    .onUpdate(({ translationX, translationY }) => drag.move(pinKey, { x: translationX, y: translationY }))
    .onEnd((_, isDropped) => {
      const by = drag.drop(pinKey);
      if (isDropped && by !== 0) move(by);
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
