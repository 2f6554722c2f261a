import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Space } from '../../constants/Layout';
import type { PinConfig } from '../../model/types';
import { Message } from '../Common/Message';
import { ScrollAreaContext, type ScrollArea } from '../Common/touch/scrollArea';
import { useScrollLock } from '../Common/touch/useScrollLock';
import { PinTile } from '../PinTile';

const GUTTER = Space.medium / 2;
// Tiles beyond the screen's edge cost time at opening and with each of their readings.
const SPARE_ROWS_HEIGHT = 100;

interface Props {
  pins: PinConfig[];
  columns: number;
  area: ScrollArea;
}

const renderTile = ({ item }: { item: PinConfig }) => (
  <View style={styles.cell}>
    <PinTile pin={item} />
  </View>
);

export function PinGrid({ pins, columns, area }: Props) {
  const lock = useScrollLock(area);
  const { bottom } = useSafeAreaInsets();
  const visible = useMemo(() => pins.filter((pin) => pin.visible), [pins]);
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
        ListEmptyComponent={
          <Message
            icon="eye-off-outline"
            title="All pins are hidden"
            text="Show some again with Edit layout, at the top right."
          />
        }
        contentContainerStyle={{ padding: GUTTER, paddingBottom: GUTTER + bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScrollAreaContext>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: GUTTER },
});
