import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spokenNameOf } from '../../constants/Wording';
import type { PinConfig } from '../../model/types';
import type { Drag } from './drag';
import { DragHandle } from './DragHandle';
import { LayoutTile } from './LayoutTile';
import { frameOf, type Slots } from './slots';

interface Props extends Slots {
  pin: PinConfig;
  slot: number;
  isVacated: boolean;
  drag: Drag;
}

export const Cell = memo(function Cell({ pin, slot, isVacated, drag, ...slots }: Props) {
  return (
    <LayoutTile pin={pin} style={[frameOf(slot, slots), isVacated && styles.vacated]}>
      {/* Kept for a hidden pin too: Show all would otherwise set up 68 gestures at once. */}
      <View style={pin.visible ? styles.corner : styles.gone}>
        <DragHandle boardId={pin.boardId} pinKey={pin.pinKey} name={spokenNameOf(pin)} drag={drag} />
      </View>
    </LayoutTile>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0 },
  gone: { display: 'none' },
  vacated: { opacity: 0.3 },
});
