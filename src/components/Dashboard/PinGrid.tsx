import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TILE_GAP } from '../../constants/Layout';
import { useGrowing } from '../../hooks/useGrowing';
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

export function PinGrid({ boardId, ...props }: Props) {
  const pins = useAppSelector((state) => selectPins(state, boardId));
  const visible = useMemo(() => pins.filter((pin) => pin.visible), [pins]);
  // A new layout starts over, and so costs nothing while Edit layout covers it.
  return <Tiles key={visible.map(({ pinKey }) => pinKey).join()} pins={visible} {...props} />;
}

function Tiles({ pins, columns, room, area, top }: Omit<Props, 'boardId'> & { pins: PinConfig[] }) {
  const [hasBeenSeen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => setSeen(true), []));
  const mounted = useGrowing(pins, 0, hasBeenSeen ? columns : 0);
  const lock = useScrollLock(area);
  const { bottom } = useSafeAreaInsets();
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
        data={mounted}
        numColumns={columns}
        drawDistance={SPARE_ROWS_HEIGHT}
        keyExtractor={({ pinKey }) => pinKey}
        getItemType={({ mode, displayType }) => displayType ?? mode}
        renderItem={renderTile}
        ListHeaderComponent={top}
        ListHeaderComponentStyle={styles.top}
        ListEmptyComponent={
          pins.length > 0 ? null : (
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
}

const styles = StyleSheet.create({
  top: { marginHorizontal: -GUTTER, marginBottom: -GUTTER },
  cell: { flex: 1, padding: GUTTER },
});
