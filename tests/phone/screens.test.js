// The release bundles, from their screens through ble-plx's JavaScript to the pins of the compiled sketch.
import { PhoneApp } from '../../rig/native/phoneApp';
import { Rig } from '../../rig/rig';
import { PLATFORMS, settle } from '../support/phone';

async function open(app, control, title, content) {
  await app.tap(control);
  await app.until(() => app.title === title, title);
  await app.see(content);
}

async function visit(app, ...screen) {
  const { title } = app;
  await open(app, ...screen);
  await app.back();
  expect(app.title).toBe(title);
}

async function addBoard(app) {
  await open(app, 'Add board', 'Scan & Add', 'Continue');
  await app.tap('Continue');
  await app.tap(/^HMSoft/);
  await app.tap(/^Pro/);
  await app.type('Name', 'Desk lamp');
  await app.tap('Save');
}

async function withNewBoard(os) {
  const rig = new Rig(os);
  const board = rig.addBoard('pro8');
  const app = new PhoneApp(rig);
  await app.see('No boards yet');
  await addBoard(app);
  await settle(app);
  return { app, board, chip: board.chip };
}

describe.each(PLATFORMS)('the %s bundle', (os) => {
  test('adds a board, switches D13 and reads D2, also after a dropped link', async () => {
    const { app, board, chip } = await withNewBoard(os);
    expect(chip.drive('D13')).toBe('low');
    await app.tap('D13');
    await settle(app);
    expect(chip.drive('D13')).toBe('high');
    chip.apply('D2', 1);
    await app.see(/^D2: .*bulb on$/);

    board.module.dropLink();
    await app.until(() => !app.sees('State: Connected'));
    await settle(app);
    await app.tap('D13');
    await settle(app);
    expect(chip.drive('D13')).toBe('low');
    chip.apply('D2', 0);
    await app.see(/^D2: .*bulb off$/);
    expect([...app.storage.values()]).toContainEqual(expect.stringContaining('Desk lamp'));
  });

  test('shows every screen with no error', async () => {
    const { app } = await withNewBoard(os);
    await open(app, 'Settings for A0', 'Pin Settings', 'Gauge');
    await app.tap('Gauge');
    await open(app, 'Save', 'Dashboard', /^A0 gauge: \d/);
    await visit(app, 'Edit layout', 'Edit layout', 'Move D2');
    await visit(app, 'Diagnostics', 'Diagnostics', /^Copy/);
    await app.back();
    await open(app, 'Settings', 'Settings', 'Auto-connect');
    await visit(app, 'Get the sketch', 'Sketch Help', /^Copy/);
    await app.back();
    await app.tap('Options for Desk lamp');
    await visit(app, 'Rename', 'Rename board', 'Name');
    await app.tap('Options for Desk lamp');
    await open(app, 'Edit', 'Edit board', 'Locked');
    await visit(app, 'Choose another module', 'Choose module', /is saved and connected/);

    // The last two screens are for an app that lacks the board's key.
    await app.back();
    await app.tap(/^Desk lamp/);
    await app.tap('Disconnect');
    const keyless = new PhoneApp(app.rig);
    await addBoard(keyless);
    await visit(keyless, 'Clear the board', 'Sketch Help', /jumper/i);
    await visit(keyless, 'Type the key', 'Type the key', 'Key');
    expect([...app.errors, ...keyless.errors]).toEqual([]);
  });
});
