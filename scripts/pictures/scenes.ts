import type { BoardSeed } from '../../rig/savedBoards';
import { CLASS_SET, DESK, elsewhere, GARAGE, GARDEN, GREENHOUSE, ROBOT, SENSORS, TANK } from './boards';
import type { Phone, Size } from './phone';

export interface Scene {
  boards: BoardSeed[];
  size: Size;
  play(phone: Phone): Promise<void>;
}

const UPRIGHT = { width: 390, height: 730 };
const SMALL = { width: 375, height: 600 };

const daylight = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, step) => Math.round(540 + 330 * Math.sin((from + step) / 6.5)));

/** Each becomes docs/images/<name>.png, with its shots side by side. */
export const SCENES: Record<string, Scene> = {
  screens: {
    boards: [
      GREENHOUSE,
      elsewhere('Robot', '02:00:00:00:3B:7E', 50, { boardType: 'NANO' }),
      elsewhere('Model railway', '02:00:00:00:41:09', 24 * 6, { boardType: 'MEGA' }),
    ],
    size: UPRIGHT,
    async play(phone) {
      await phone.shoot(/^Connected$/);
      await phone.tap(/^Greenhouse/);
      await phone.tap('Fan, D9', 'slider', 85);
      await phone.apply('D2', [0, 1, 0]);
      await phone.apply('A1', [412]);
      await phone.apply('A0', daylight(0, 62));
      await phone.shoot('Confirmed');
      await phone.tap('Settings for Fan, D9');
      await phone.shoot('Fail-safe');
    },
  },
  'first-light': {
    boards: [],
    size: UPRIGHT,
    async play(phone) {
      await phone.tap('Add board');
      await phone.shoot('Modules nearby: 1');
      await phone.tap(/^Simulated board/);
      await phone.shoot('Board type');
      await phone.tap('Save');
      await phone.tap('D13', 'switch');
      await phone.shoot('Confirmed');
    },
  },
  relay: {
    boards: [DESK],
    size: { ...UPRIGHT, height: 844 },
    async play(phone) {
      await phone.tap(/^Desk lamp/);
      await phone.tap('Settings for Lamp, D7');
      await phone.shoot('Behaviour');
    },
  },
  door: {
    boards: [GARAGE],
    size: { width: 390, height: 340 },
    async play(phone) {
      await phone.tap(/^Garage/);
      await phone.apply('D2', [0, 1, 0, 1, 0]);
      await phone.shoot('Closed');
      await phone.tap(/^Pulse Opener/);
      await phone.apply('D2', [1]);
      await phone.shoot('Pulsed');
    },
  },
  watering: {
    boards: [GARDEN],
    size: { width: 390, height: 390 },
    async play(phone) {
      await phone.tap(/^Garden/);
      await phone.shoot('Confirmed');
      await phone.tap(/^Pulse Valve/);
      await phone.shoot(/left$/);
    },
  },
  robot: {
    boards: [ROBOT],
    size: { width: 844, height: 390 },
    async play(phone) {
      await phone.tap(/^Robot/);
      await phone.tap('Gripper, D9', 'slider', 60);
      await phone.tap('Left speed, D5', 'slider', 110);
      await phone.tap('Right speed, D6', 'slider', 110);
      await phone.hold('Hold Left forward, D2', 'Hold Right forward, D7');
      await phone.shoot(/^On$/);
    },
  },
  sensors: {
    boards: [SENSORS],
    size: { width: 667, height: 255 },
    async play(phone) {
      await phone.tap(/^Windowsill/);
      await phone.apply('A1', [412]);
      await phone.apply('A2', [768]);
      await phone.apply('A0', daylight(0, 28));
      await phone.tap('Disconnect');
      await phone.apply('A0', daylight(30, 36));
      await phone.tap('Reconnect');
      await phone.apply('A0', daylight(38, 60));
      await phone.shoot('Live');
    },
  },
  pump: {
    boards: [TANK],
    size: { width: 390, height: 375 },
    async play(phone) {
      await phone.tap(/^Rain barrel/);
      await phone.tap('Pump, D7', 'switch');
      await phone.apply('A0', [430]);
      await phone.shoot('Confirmed');
      await phone.apply('A0', [812]);
      await phone.page.evaluate(`simulation.board.pins.get('D7').turnOff()`);
      await phone.shoot('Changed elsewhere');
    },
  },
  'first-launch': {
    boards: [],
    size: { ...SMALL, height: 480 },
    play: (phone) => phone.shoot('No boards yet'),
  },
  'class-set': {
    boards: CLASS_SET,
    size: SMALL,
    play: (phone) => phone.shoot(/^Connected$/),
  },
};
