import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surfaces, TILE_GAP, TOUCH_SIZE } from '../../constants/Layout';
import { useGrowing } from '../../hooks/useGrowing';
import type { TileGrid } from '../../hooks/useTileGrid';
import { hiddenLast } from '../../model/layout';
import type { PinConfig } from '../../model/types';
import { Cell } from './Cell';
import { Drag } from './drag';
import { faceOf, LayoutTile } from './LayoutTile';
import { LiftedTile } from './LiftedTile';
import { Scroller } from './scroller';
import { slotDuring, slotNear, stepBetween, type Point } from './slots';

const HEADING_HEIGHT = 44;
// The first piece shares its task with the header and the buttons.
const FIRST_TILES = 4;
const TILES_AT_ONCE = 16;

interface Props extends Pick<TileGrid, 'columns' | 'cellWidth'> {
  pins: PinConfig[];
  textScale: number;
  top: ReactNode;
}

/**
 * Every cell is of one size, so nothing is measured and only the lifted tile is animated.
 * A drag grid that does both for each tile froze the app on a Mega for long enough to trip the fail-safe.
 */
export function LayoutEditor({ pins, columns, cellWidth, textScale, top }: Props) {
  const { bottom } = useSafeAreaInsets();
  // Whole points, or rounding could push a row's last cell into the next.
  const slots = {
    columns,
    cellWidth: Math.floor(cellWidth),
    cellHeight: HEADING_HEIGHT * textScale + TOUCH_SIZE + TILE_GAP,
  };
  const ordered = hiddenLast(pins);
  const mounted = useGrowing(ordered, FIRST_TILES, TILES_AT_ONCE);
  const shownCount = pins.filter(({ visible }) => visible).length;

  const [scroller] = useState(() => new Scroller());
  const [lift, setLift] = useState<{ pinKey: string; to?: number } | null>(null);
  const [drag] = useState(() => new Drag((pinKey) => setLift(pinKey ? { pinKey } : null)));
  const from = ordered.findIndex(({ pinKey }) => pinKey === lift?.pinKey);
  const lifted = ordered[from];
  const move = lifted ? { from, to: lift?.to ?? from } : null;
  const hover = (corner: Point) => {
    const to = slotNear(corner, slots, shownCount);
    drag.hover(to - from);
    if (to !== move?.to) setLift((current) => current && { ...current, to });
  };

  const height = Math.ceil(pins.length / columns) * slots.cellHeight;
  return (
    <ScrollView {...scroller.viewProps} contentContainerStyle={{ paddingBottom: TILE_GAP / 2 + bottom }}>
      {top}
      <View onLayout={scroller.onGridLayout} style={[styles.grid, { height }]}>
        {mounted.map((pin, index) => (
          <Cell
            key={pin.pinKey}
            {...faceOf(pin)}
            {...slots}
            {...stepBetween(index, slotDuring(index, move), slots)}
            isVacated={pin === lifted}
            drag={drag}
          />
        ))}
        {lifted && (
          <LiftedTile {...{ from, slots, drag, scroller }} onMove={hover}>
            <LayoutTile {...faceOf(lifted)} style={Surfaces.fill} />
          </LiftedTile>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    marginHorizontal: TILE_GAP / 2,
    overflow: 'hidden',
  },
});
