import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TILE_GAP } from '../../constants/Layout';
import { useAppSelector } from '../../hooks/useStore';
import type { TileGrid } from '../../hooks/useTileGrid';
import type { PinConfig } from '../../model/types';
import { selectPins } from '../../reducers/selectors';
import { Message } from '../Common/Message';
import { ScrollAreaContext, type ScrollArea } from '../Common/touch/scrollArea';
import { useScrollLock } from '../Common/touch/useScrollLock';
import { PinTile } from '../PinTile';

const GUTTER = TILE_GAP / 2;
// Tiles beyond the screen's edge cost time at opening and with each of their readings.
const SPARE_ROWS_HEIGHT = 100;

interface Props extends TileGrid {
  boardId: string;
  area: ScrollArea;
  /** Scrolls away with the tiles. */
  top: ReactElement;
}

export function PinGrid({ boardId, columns, room, area, top }: Props) {
  const pins = useAppSelector((state) => selectPins(state, boardId));
  const lock = useScrollLock(area);
  const { bottom } = useSafeAreaInsets();
  const visible = useMemo(() => pins.filter((pin) => pin.visible), [pins]);
  const renderTile = useCallback(
    ({ item }: { item: PinConfig }) => (
      <View style={styles.cell}>
        <PinTile pin={item} room={room} />
      </View>
    ),
    [room],
  );
  return (
    <ScrollAreaContext value={area}>
      <FlashList
        {...lock}
        onScroll={({ nativeEvent }) => area.scrolledTo(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        data={visible}
        numColumns={columns}
        drawDistance={SPARE_ROWS_HEIGHT}
        keyExtractor={({ pinKey }) => pinKey}
        getItemType={({ mode, displayType }) => displayType ?? mode}
        renderItem={renderTile}
        ListHeaderComponent={top}
        ListHeaderComponentStyle={styles.top}
        ListEmptyComponent={
          <Message
            icon="eye-off-outline"
            title="All pins are hidden"
            text="Show some again with Edit layout, at the top right."
          />
        }
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({
  top: { marginHorizontal: -GUTTER, marginBottom: -GUTTER },
  cell: { flex: 1, padding: GUTTER },
});
