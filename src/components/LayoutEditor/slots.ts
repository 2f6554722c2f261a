import { TILE_GAP } from '../../constants/Layout';

export interface Point {
  x: number;
  y: number;
}

/** A grid of equal cells, numbered across and then down. */
export interface Slots {
  columns: number;
  cellWidth: number;
  cellHeight: number;
}

export const cornerOf = (slot: number, { columns, cellWidth, cellHeight }: Slots): Point => ({
  x: (slot % columns) * cellWidth,
  y: Math.floor(slot / columns) * cellHeight,
});

/** The place of that slot's tile, with half a gap all round. */
export function frameOf(slot: number, slots: Slots) {
  const { x, y } = cornerOf(slot, slots);
  const size = { width: slots.cellWidth - TILE_GAP, height: slots.cellHeight - TILE_GAP };
  return { position: 'absolute' as const, left: x + TILE_GAP / 2, top: y + TILE_GAP / 2, ...size };
}

/** The nearest of the first `count` to a tile whose corner is there. */
export function slotNear({ x, y }: Point, { columns, cellWidth, cellHeight }: Slots, count: number): number {
  const column = Math.min(columns - 1, Math.max(0, Math.round(x / cellWidth)));
  return Math.min(count - 1, Math.max(0, Math.round(y / cellHeight)) * columns + column);
}

/** Where the tile of that index waits while another is dragged. */
export function slotDuring(index: number, drag: { from: number; to: number } | null): number {
  if (!drag) return index;
  if (index === drag.from) return drag.to;
  return (
    index - Number(index > drag.from && index <= drag.to) + Number(index < drag.from && index >= drag.to)
  );
}
