import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TILE_GAP } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import type { Drag } from './drag';
import { DragHandle } from './DragHandle';
import { LayoutTile, sizeOf, type Face } from './LayoutTile';
import type { Point, Slots } from './slots';

/** The point is how far the tile has stepped aside for a drag. */
interface Props extends Face, Point, Slots {
  isVacated: boolean;
  drag: Drag;
}

/** It is not told its place, so a change of order renders no cell. */
export const Cell = memo(function Cell({ x, y, isVacated, drag, ...props }: Props) {
  return (
    <LayoutTile
      {...props}
      style={[styles.cell, sizeOf(props), { left: x, top: y }, isVacated && styles.vacated]}
    >
      {/* Kept for a hidden pin too: Show all would otherwise set up 68 gestures at once. */}
      <View style={props.visible ? styles.corner : styles.gone}>
        <DragHandle boardId={props.boardId} pinKey={props.pinKey} name={spokenNameOf(props)} drag={drag} />
      </View>
    </LayoutTile>
  );
});

const styles = StyleSheet.create({
  cell: { margin: TILE_GAP / 2 },
  corner: { position: 'absolute', right: 0, bottom: 0 },
  gone: { display: 'none' },
  vacated: { opacity: 0.3 },
});
