import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TILE_GAP, TILE_PADDING } from '../constants/Layout';

const NARROWEST_TILE = 155;
const ROOMY_TILE = 180;

export interface TileGrid {
  columns: number;
  /** A tile and one gap. */
  cellWidth: number;
  /** For text inside a tile, in points of the user's text size. */
  room: number;
}

/** How tiles fit across the view that is given `onLayout`. */
export function useTileGrid() {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const [width, setWidth] = useState(window.width - left - right);
  const textScale = Math.max(1, window.fontScale);
  const across = width / textScale;
  const columns = across < 2 * NARROWEST_TILE ? 1 : Math.max(2, Math.floor(across / ROOMY_TILE));
  const cellWidth = (width - TILE_GAP) / columns;
  return {
    grid: {
      columns,
      cellWidth,
      room: (cellWidth - TILE_GAP - 2 * TILE_PADDING) / textScale,
    } satisfies TileGrid,
    textScale,
    across,
    // A screen that another one covers may report no width.
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setWidth(layout.width),
  };
}
