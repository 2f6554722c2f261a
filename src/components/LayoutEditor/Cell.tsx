import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_GAP } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import type { PinConfig } from '../../model/types';
import type { Drag } from './drag';
import { DragHandle } from './DragHandle';
import { LayoutTile } from './LayoutTile';
import { cornerOf, type Slots } from './slots';

interface Props extends Slots {
  pin: PinConfig;
  slot: number;
  room: number;
  isVacated: boolean;
  drag: Drag;
}

export const Cell = memo(function Cell({ pin, slot, room, isVacated, drag, ...slots }: Props) {
  const { x, y } = cornerOf(slot, slots);
  const frame = { left: x, top: y, width: slots.cellWidth, height: slots.cellHeight };
  return (
    <View style={[styles.cell, frame, isVacated && styles.vacated]}>
      <LayoutTile pin={pin} room={room} />
      <View style={pin.visible ? styles.corner : styles.gone}>
        <DragHandle boardId={pin.boardId} pinKey={pin.pinKey} name={spokenNameOf(pin)} drag={drag} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  vacated: { opacity: 0.3 },
  corner: { position: 'absolute', right: TILE_GAP / 2, bottom: TILE_GAP / 2 },
  gone: { display: 'none' },
});
