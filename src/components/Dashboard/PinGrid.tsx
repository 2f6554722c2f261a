import { useFocusEffect } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { TILE_GAP } from '../../constants/Layout';
import { useGrowing } from '../../hooks/useGrowing';
import { useHasOneBar } from '../../hooks/useIsShort';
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

// The list's own grid lets a tile cover the next when the tallest of a row shrinks, so it gets whole rows.
const rowsOf = (pinKeys: string[], columns: number) =>
  Array.from({ length: Math.ceil(pinKeys.length / columns) }, (_, row) =>
    pinKeys.slice(row * columns, (row + 1) * columns),
  );

const Tiles = memo(function Tiles({ boardId, pinKeys, columns, room, area }: Props & { pinKeys: string[] }) {
  const [hasBeenSeen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => setSeen(true), []));
  const mounted = useGrowing(
    pinKeys,
    0,
    hasBeenSeen ? columns * Math.max(1, Math.floor(TILES_AT_ONCE / columns)) : 0,
  );
  const rows = useMemo(() => rowsOf(mounted, columns), [mounted, columns]);
  const hasOneBar = useHasOneBar();
  const lock = useScrollLock(area);
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<string[]>>(null);
  const topIndex = useRef(0);
  // With other columns, the same offset would show other pins.
  useEffect(() => {
    if (topIndex.current > 0)
      void list.current?.scrollToIndex({ index: Math.floor(topIndex.current / columns) });
  }, [columns]);
  const renderRow = useCallback(
    ({ item }: { item: string[] }) => (
      <View style={styles.row}>
        {item.map((pinKey, column) => (
          <View key={column} style={{ width: `${100 / columns}%` }}>
            <Cell boardId={boardId} pinKey={pinKey} room={room} />
          </View>
        ))}
      </View>
    ),
    [boardId, columns, room],
  );
  return (
    <ScrollAreaContext value={area}>
      <FlashList
        {...lock}
        ref={list}
        onScroll={({ nativeEvent }) => {
          area.scrolledTo(nativeEvent.contentOffset.y);
          topIndex.current = columns * (list.current?.getFirstVisibleIndex() ?? 0);
        }}
        scrollEventThrottle={16}
        data={rows}
        drawDistance={SPARE_ROWS_HEIGHT}
        keyExtractor={(row) => row.join()}
        getItemType={(row) => row.map((pinKey) => pinKey[0]).join()}
        renderItem={renderRow}
        ListHeaderComponent={hasOneBar ? <View style={styles.gap} /> : <BoardHeading boardId={boardId} />}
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
  gap: { height: TILE_GAP },
  row: { flexDirection: 'row' },
});
