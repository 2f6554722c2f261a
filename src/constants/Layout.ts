import { StyleSheet } from 'react-native';
import { Colors } from './Colors';

export const Space = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const TOUCH_SIZE = 44;

export const TILE_GAP = 8;
export const TILE_PADDING = 10;

/** Text and forms stop growing here on a tablet. */
export const READING_WIDTH = 640;

export const Surfaces = StyleSheet.create({
  tile: { backgroundColor: Colors.surface, borderRadius: 16, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.28)' },
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.small },
  fill: { flex: 1 },
});
