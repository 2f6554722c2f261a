import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Space } from '../../constants/Layout';
import type { PinConfig } from '../../model/types';
import { Message } from '../Common/Message';
import { PinTile } from '../PinTile';

const GUTTER = Space.medium / 2;
// Tiles beyond the screen's edge cost time at opening and with each of their readings.
const SPARE_ROWS_HEIGHT = 100;

interface Props {
  pins: PinConfig[];
  columns: number;
}

export function PinGrid({ pins, columns }: Props) {
  const { bottom } = useSafeAreaInsets();
  const visible = useMemo(() => pins.filter((pin) => pin.visible), [pins]);
  return (
    <FlashList
      data={visible}
      numColumns={columns}
      drawDistance={SPARE_ROWS_HEIGHT}
      keyExtractor={({ pinKey }) => pinKey}
      getItemType={({ mode, displayType }) => displayType ?? mode}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PinTile pin={item} />
        </View>
      )}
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
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: GUTTER },
});
