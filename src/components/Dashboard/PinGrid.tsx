import { useFocusEffect } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { TILE_GAP } from '../../constants/Layout';
import { useGrowing } from '../../hooks/useGrowing';
import { useAppSelector } from '../../hooks/useStore';
import type { TileGrid } from '../../hooks/useTileGrid';
import { selectShownKeys } from '../../reducers/selectors';
import { Message } from '../Common/Message';
import { ScrollAreaContext, type ScrollArea } from '../Common/touch/scrollArea';
import { useScrollLock } from '../Common/touch/useScrollLock';
import { PinTile } from '../PinTile';
import { BoardHeading } from './BoardHeading';

// Fewer pieces fill the grid sooner, but more sliders than this would make too long a task.
const TILES_AT_ONCE = 6;
const GUTTER = TILE_GAP / 2;
// Tiles beyond the screen's edge cost time at opening and with each of their readings.
const SPARE_ROWS_HEIGHT = 100;

interface Props extends Pick<TileGrid, 'columns' | 'room'> {
  boardId: string;
  area: ScrollArea;
}

/** Knows the pins by their keys alone, so that saving one renders its tile and not the list. */
export function PinGrid(props: Props) {
  const pinKeys = useDeferredValue(
    useAppSelector((state) => selectShownKeys(state, props.boardId), shallowEqual),
  );
  // A new layout starts over, in a task of its own, and then costs nothing while Edit layout covers it.
  return <Tiles key={pinKeys.join()} pinKeys={pinKeys} {...props} />;
}

function Cell({ boardId, pinKey, room }: { boardId: string; pinKey: string; room: number }) {
  const pin = useAppSelector((state) => state.pins[boardId]?.[pinKey]);
  return pin && <PinTile pin={pin} room={room} />;
}

const Tiles = memo(function Tiles({ boardId, pinKeys, columns, room, area }: Props & { pinKeys: string[] }) {
  const [hasBeenSeen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => setSeen(true), []));
  const mounted = useGrowing(pinKeys, 0, hasBeenSeen ? TILES_AT_ONCE : 0);
  const lock = useScrollLock(area);
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<string>>(null);
  const topIndex = useRef(0);
  // With other columns, the same offset would show other pins.
  useEffect(() => {
    if (topIndex.current > 0) void list.current?.scrollToIndex({ index: topIndex.current });
  }, [columns]);
  const renderTile = useCallback(
    ({ item }: { item: string }) => <Cell boardId={boardId} pinKey={item} room={room} />,
    [boardId, room],
  );
  return (
    <ScrollAreaContext value={area}>
      <FlashList
        {...lock}
        ref={list}
        onScroll={({ nativeEvent }) => {
          area.scrolledTo(nativeEvent.contentOffset.y);
          topIndex.current = list.current?.getFirstVisibleIndex() ?? 0;
        }}
        scrollEventThrottle={16}
        data={mounted}
        numColumns={columns}
        drawDistance={SPARE_ROWS_HEIGHT}
        keyExtractor={(pinKey) => pinKey}
        getItemType={(pinKey) => pinKey[0]}
        renderItem={renderTile}
        ListHeaderComponent={<BoardHeading boardId={boardId} />}
        ListHeaderComponentStyle={styles.top}
        ListEmptyComponent={
          pinKeys.length > 0 ? null : (
            <Message
              icon="eye-off-outline"
              title="All pins are hidden"
              text="Show some again with Edit layout, at the top right."
            />
          )
        }
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScrollAreaContext>
  );
});

const styles = StyleSheet.create({
  top: { marginHorizontal: -GUTTER, marginBottom: -GUTTER },
});
