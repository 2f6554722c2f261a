import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';
import { Space } from '../../constants/Layout';
import { useAppDispatch } from '../../hooks/useStore';
import type { PinConfig } from '../../model/types';
import { pinMoved } from '../../reducers/pins';
import { Words } from '../Common/Words';
import { LayoutTile } from './LayoutTile';

interface Props {
  boardId: string;
  pins: PinConfig[];
  columns: number;
}

const keyOf = ({ pinKey }: PinConfig) => pinKey;

export function LayoutEditor({ boardId, pins, columns }: Props) {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const renderTile = useCallback(
    ({ item }: { item: PinConfig }) => <LayoutTile boardId={boardId} pinKey={item.pinKey} />,
    [boardId],
  );
  return (
    <Animated.ScrollView
      ref={scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: Space.medium + bottom }]}
    >
      <Words kind="note">
        Drag a pin by its handle to move it, or tap its eye to hide it. A hidden pin is not read, but keeps
        its mode and value.
      </Words>
      <Sortable.Grid
        data={pins}
        columns={columns}
        keyExtractor={keyOf}
        renderItem={renderTile}
        rowGap={Space.medium}
        columnGap={Space.medium}
        customHandle
        dragActivationDelay={0}
        scrollableRef={scrollView}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ key, fromIndex, toIndex }) =>
          dispatch(pinMoved({ boardId, pinKey: key, by: toIndex - fromIndex }))
        }
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: Space.medium, gap: Space.medium },
});
