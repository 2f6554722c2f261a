import { catalogueOf } from '../../src/model/boards';
import { SERIAL_BUILDS } from '../support/builds';
import { linkToSketch, settled } from '../support/link';

describe.each(SERIAL_BUILDS)('on %s', (build, boardType) => {
  const keysOf = (kind) =>
    catalogueOf(boardType)
      .filter((pin) => pin.kind === kind)
      .map((pin) => pin.pinKey);
  const digital = keysOf('DIGITAL');
  const allAs = (mode) => Object.fromEntries(digital.map((pinKey) => [pinKey, { mode }]));

  test('every digital pin is written, and no other moves', async () => {
    const link = await settled(linkToSketch({ build, pins: allAs('OUTPUT') }));
    expect(digital.filter((pinKey) => link.chip.drive(pinKey) !== 'low')).toEqual([]);
    link.changes.length = 0;
    for (const pinKey of digital) {
      link.tap(pinKey, 1);
      await link.settle();
    }
    expect(link.changes.map(({ pinKey, drive }) => `${pinKey} ${drive}`)).toEqual(
      digital.map((pinKey) => `${pinKey} high`),
    );
  });

  test('every digital and analog pin is read as itself', async () => {
    const link = linkToSketch({ build, pins: allAs('INPUT') });
    keysOf('ANALOG').forEach((pinKey, index) => link.chip.apply(pinKey, 1023 - 60 * index));
    await link.settle(7000);
    keysOf('ANALOG').forEach((pinKey, index) => expect(link.app.views[pinKey].value).toBe(1023 - 60 * index));
    const raised = [];
    link.onShown(({ pinKey, value }) => pinKey.startsWith('D') && raised.push(`${pinKey} ${value}`));
    for (const pinKey of digital) {
      link.chip.apply(pinKey, 1);
      await link.until(() => link.app.views[pinKey].value === 1, 100);
    }
    expect(raised).toEqual(digital.map((pinKey) => `${pinKey} 1`));
  });
});
