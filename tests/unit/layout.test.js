import * as fc from 'fast-check';
import { Drag } from '../../src/components/LayoutEditor/drag';
import { cornerOf, slotDuring, slotNear } from '../../src/components/LayoutEditor/slots';
import { pathOf, spanOf } from '../../src/model/trace';

test('while a tile is dragged, the others wait where the drop will leave them', () => {
  const slot = fc.nat(11);
  const property = fc.property(slot, slot, (from, to) => {
    const dropped = [...Array(12).keys()];
    dropped.splice(to, 0, ...dropped.splice(from, 1));
    expect(dropped.map((index) => slotDuring(index, { from, to }))).toEqual([...dropped.keys()]);
  });
  fc.assert(property, { seed: 14 });
});

test('a tile lands in the nearest shown slot, also from outside the grid', () => {
  const slots = { columns: 3, cellWidth: 100, cellHeight: 80 };
  const corners = [
    cornerOf(4, slots),
    { x: 149, y: 41 },
    { x: -300, y: -300 },
    { x: 900, y: 0 },
    { x: 0, y: 900 },
  ];
  expect(corners.map((corner) => slotNear(corner, slots, 7))).toEqual([4, 4, 0, 2, 6]);
});

test('a chart spans a full window at its readings’ pace, and a gap takes its true time', () => {
  const points = [0, 500, 1000, 21_000, 21_500].map((t) => ({ t, value: 1023, followsGap: t === 21_000 }));
  expect(spanOf(points, 61)).toBe(30_000);
  expect(pathOf(points)).toBe('M-21500 0L-21000 0L-20500 0M-500 0L0 0');
  expect(spanOf(points.slice(2, 4), 61)).toBe(null);
});

test('a second finger neither lifts a pin nor moves the first one’s', () => {
  const lifted = [];
  const drag = new Drag((pinKey) => lifted.push(pinKey));
  drag.lift('D2');
  drag.move('D2', { x: 0, y: 90 });
  drag.hover(2);
  drag.lift('D5');
  drag.move('D5', { x: 0, y: 300 });
  expect([drag.travel.y, drag.drop('D5'), drag.drop('D2'), lifted]).toEqual([90, 0, 2, ['D2', null]]);
});
