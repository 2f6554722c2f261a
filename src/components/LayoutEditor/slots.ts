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

export function stepBetween(from: number, to: number, slots: Slots): Point {
  const [start, end] = [cornerOf(from, slots), cornerOf(to, slots)];
  return { x: end.x - start.x, y: end.y - start.y };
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
