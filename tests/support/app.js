import { setTimeout as realPause } from 'node:timers/promises';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Rig } from '../../rig/rig';
import { savedEntries } from '../../rig/savedBoards';
import { Shell } from '../../src/components/Shell';
import { createPermissionCheck } from '../../src/services/platform/permissions';
import { watchPresence } from '../../src/services/platform/presence';
import { BleTransport } from '../../src/services/transport/ble/bleTransport';
import { PlxAdapter } from '../../src/services/transport/plx/plxAdapter';
import { createRuntime } from '../../src/store/runtime';
import { MemoryStorage } from './memoryStorage';

const STEP_MS = 100;
const TOUCH_EVENTS = { down: 1, move: 2, up: 3, cancel: 4 };

export const sees = (text) => screen.queryAllByText(text).length > 0;
export const control = (role, name) => screen.getByRole(role, { name });
export const tile = (pinKey) => within(screen.getByTestId(`tile-${pinKey}`));
export const tileKeys = () => screen.getAllByTestId(/^tile-/).map((element) => element.props.testID.slice(5));

/** The whole app, from its screens down to the Bluetooth library, on a rig. */
export class TestApp {
  constructor(os = 'ios') {
    this.rig = new Rig(os);
    this.storage = new MemoryStorage();
    this.lifeCycleListeners = [];
  }

  /** A board on the rig, and the lines that reach it. */
  addBoard(build = 'uno', options = {}) {
    const board = build === 'fake' ? this.rig.addFake(options) : this.rig.addBoard(build, options);
    let received = '';
    board.module.traffic.add(({ packet, direction }) => direction === 'toBoard' && (received += packet));
    return Object.assign(board, { takeLines: () => [received, (received = '')][0].split('\n') });
  }

  async launch(boards, settings) {
    if (boards) this.storage = new MemoryStorage(savedEntries(boards, settings));
    const { clock, phone } = this.rig;
    this.lifeCycleListeners.splice(0).forEach((remove) => remove());
    clock.holdsAppTimers = false;
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      const remove = phone.appStates.add(listener);
      this.lifeCycleListeners.push(remove);
      return { remove };
    });
    this.transport = new BleTransport(new PlxAdapter(phone.os, createPermissionCheck(), clock), clock);
    const { transport, chooser, storage } = this;
    this.runtime = createRuntime({ transport, chooser, clock, storage, watchPresence });
    render(<Shell runtime={this.runtime} />);
    await this.run(0);
    return this;
  }

  /** Ends the app as a system kill would, and starts it on the same storage. */
  async restart() {
    await this.saved();
    const storage = new MemoryStorage(this.storage.items);
    screen.unmount();
    this.runtime.store.dispatch((_dispatch, _getState, { board }) => board.release());
    this.storage = storage;
    await this.launch();
  }

  /** As Android does at a change of text size: new screens, on the JavaScript that was running. */
  async remount(between) {
    screen.unmount();
    between();
    render(<Shell runtime={this.runtime} />);
    await this.run(0);
  }

  get state() {
    return this.runtime.store.getState();
  }

  run(ms) {
    return act(() => this.rig.clock.run(ms));
  }

  /** redux-persist saves from a real timer. */
  saved() {
    return act(() => realPause(40));
  }

  async until(condition, limitMs = 5000) {
    for (let waited = 0; !condition() && waited < limitMs; waited += STEP_MS) await this.run(STEP_MS);
    expect(condition()).toBe(true);
  }

  see(text, limitMs) {
    return this.until(() => sees(text), limitMs);
  }

  /** As a screen reader does. */
  async press(name, role = 'button') {
    fireEvent.press(control(role, name), { nativeEvent: {} });
    await this.run(0);
  }

  /** Puts a finger on the control of that name, and rests it there for long enough to hold. */
  async touch(name, startX = 20) {
    const { handlerTag } = getByGestureTestId(name);
    const send = async (type, x = startX) => {
      const changedTouches = [{ id: 0, x, y: 20, absoluteX: x, absoluteY: 20 }];
      const event = { handlerTag, changedTouches, state: State.BEGAN, pointerType: PointerType.TOUCH };
      act(() =>
        DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, eventType: TOUCH_EVENTS[type] }),
      );
      await this.run(0);
    };
    await send('down');
    await act(() => realPause(100));
    return { moveTo: (x) => send('move', x), lift: (x) => send('up', x), cancel: () => send('cancel') };
  }

  async type(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await this.run(0);
  }

  async moveTo(appState) {
    act(() => this.rig.phone.moveTo(appState));
    await this.run(0);
  }

  /** Until it is connected, and every shown pin has been set up and read. */
  async settle(limitMs) {
    const isSettled = () => {
      const { phase, views, boardId } = this.state.connection;
      const isOpen = ([pinKey, { status }]) =>
        this.state.pins[boardId][pinKey].visible &&
        ['waiting', 'restoring', 'pending', 'silent'].includes(status);
      return phase.name === 'connected' && !Object.entries(views).some(isOpen);
    };
    await this.until(isSettled, limitMs);
  }

  async editPin(name, edit) {
    await this.press(`Settings for ${name}`);
    await edit();
    await this.press('Save');
  }
}

/** An app with one saved board, on its Dashboard. */
export async function onDashboard({
  build = 'uno',
  os,
  module,
  settings,
  connects = true,
  prepare,
  ...seed
} = {}) {
  const app = new TestApp(os);
  const board = app.addBoard(build, module);
  prepare?.(app.rig.phone, board);
  await app.launch(
    [{ name: 'Desk lamp', deviceId: board.module.identity.id, boardType: board.boardType, ...seed }],
    settings,
  );
  await app.press(/^Desk lamp/);
  if (connects) await app.settle();
  return { app, board, chip: board.chip };
}
