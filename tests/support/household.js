// Phones that take turns at one board. They share the rig's radio, and differ in what they have saved.
import { screen } from '@testing-library/react-native';
import { MemoryStorage } from './memoryStorage';

export const profileOf = (app) => Object.values(app.state.boards)[0];
export const hasButton = (name) => screen.queryByRole('button', { name }) !== null;

export async function add(app, edit) {
  await app.press('Add board');
  if (hasButton('Continue')) await app.press('Continue');
  await app.see('HMSoft');
  await app.press(/^HMSoft/);
  await app.type('Name', 'Desk lamp');
  await edit?.();
  await app.press('Save');
}

/** Goes on with the phone that has that storage, and returns the storage of the one before. */
export async function takePhone(app, storage = new MemoryStorage()) {
  await app.saved();
  const before = app.storage;
  app.storage = storage;
  await app.restart();
  await app.run(500);
  return before;
}

export async function addOnAnotherPhone(app, edit) {
  const before = await takePhone(app);
  await add(app, edit);
  return before;
}

export async function choose(app, item) {
  await app.press(/^Options for/);
  await app.press(item);
}
