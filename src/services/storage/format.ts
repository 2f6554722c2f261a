import { z } from 'zod';
import { catalogueOf } from '../../model/boards';
import { LIMITS } from '../../model/fields';
import { afterFailSafe } from '../../model/memory';
import { allowedModes, inOrder, MAX_VALUE, pinIdOf, PULSE_MS } from '../../model/pins';
import {
  BEHAVIOURS,
  BOARD_TYPES,
  DEFAULT_SETTINGS,
  DISPLAY_TYPES,
  FEATURES,
  LOCK_WISHES,
  MODULE_FAMILIES,
  PIN_MODES,
  START_UPS,
  type AppSettings,
  type PinState,
  type SavedBoard,
} from '../../model/types';
import { boardFromFormatOne, stateFromFormatTwo } from './migrations';

const FORMAT_VERSION = 3;

export class NewerFormatError extends Error {}

// A field that holds one of these is left out, which keeps hundreds of boards within a phone's
// storage limit. They are part of the format: changing one needs a new version.
const OMITTED = {
  visible: true,
  pullUp: false,
  activeLow: false,
  failSafe: false,
  behaviour: 'SWITCH' as const,
  pulseMs: 500,
  startUp: 'OFF' as const,
  activeWord: '',
  idleWord: '',
  displayType: null,
  vRef: 5,
  windowSize: 60,
};

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

const natural = z.int().min(0);

// Null and false are left out.
const stateRecord = z.object({
  setup: natural.nullable().default(null),
  value: natural.nullable().default(null),
  isTripped: z.boolean().default(false),
  asked: z
    .union([
      z.object({ kind: z.literal('off') }),
      z.object({ kind: z.enum(['less', 'more', 'restore', 'heldBack']), value: natural }),
    ])
    .nullable()
    .default(null),
  tally: z
    .object({
      count: z.int(),
      isLowerBound: z.boolean(),
      changedAt: z.string().nullable(),
      edges: z.int(),
      epoch: z.int(),
      restarts: z.int().default(0),
    })
    .nullable()
    .default(null),
  updatedAt: z.string().nullable().default(null),
});

const pinRecord = z.object({
  pinKey: z.string(),
  mode: z.enum(PIN_MODES),
  label: z.string().optional(),
  visible: z.boolean().default(OMITTED.visible),
  pullUp: z.boolean().default(OMITTED.pullUp),
  activeLow: z.boolean().default(OMITTED.activeLow),
  failSafe: z.boolean().default(OMITTED.failSafe),
  behaviour: z.enum(BEHAVIOURS).default(OMITTED.behaviour),
  pulseMs: within(PULSE_MS).default(OMITTED.pulseMs),
  startUp: z.enum(START_UPS).default(OMITTED.startUp),
  activeWord: z.string().default(OMITTED.activeWord),
  idleWord: z.string().default(OMITTED.idleWord),
  displayType: z.enum(DISPLAY_TYPES).nullable().default(OMITTED.displayType),
  vRef: within(LIMITS.vRef).default(OMITTED.vRef),
  windowSize: within(LIMITS.windowSize).default(OMITTED.windowSize),
  state: z.unknown().optional(),
});

const key = z.string().regex(/^[0-9A-F]{20}$/);

const boardRecord = z.object({
  version: z.int(),
  profile: z.object({
    id: z.string(),
    name: z.string(),
    boardType: z.enum(BOARD_TYPES),
    deviceId: z.string(),
    address: z.string().nullable(),
    moduleFamily: z.enum(MODULE_FAMILIES).nullable(),
    autoConnect: z.boolean(),
    abilities: z
      .object({
        features: z.array(z.enum(FEATURES)),
        isLocked: z.boolean().default(false),
        lowVoltage: z.boolean(),
        radioPins: z.array(z.string()),
      })
      .nullable(),
    areOutputsHalted: z.boolean().default(false),
    key: key.nullable().default(null),
    typedKey: key.nullable().default(null),
    formerKeys: z.array(key).default([]),
    lockWish: z.enum(LOCK_WISHES).nullable().default('ask'),
    identity: z.string().nullable().default(null),
    epoch: z.int().nullable().default(null),
    isUnproven: z.boolean().default(false),
    lastConnectedAt: z.string().nullable(),
    createdAt: z.string(),
  }),
  pins: z.array(pinRecord),
});

const settingsRecord = z.object({
  autoConnect: z.boolean().default(DEFAULT_SETTINGS.autoConnect),
  pollMs: within(LIMITS.pollMs).default(DEFAULT_SETTINGS.pollMs),
  restoreOnConnect: z.boolean().default(DEFAULT_SETTINGS.restoreOnConnect),
  bluetoothExplained: z.boolean().default(DEFAULT_SETTINGS.bluetoothExplained),
});

const versioned = z.object({ version: z.int().min(1) });

function open(text: string, fromFormatOne = (record: unknown) => record): unknown {
  const record: unknown = JSON.parse(text);
  const { version } = versioned.parse(record);
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  return version === 1 ? fromFormatOne(record) : record;
}

const seal = (record: object) => JSON.stringify({ version: FORMAT_VERSION, ...record });

export const encodeSettings = (settings: AppSettings) => seal(settings);

export const decodeSettings = (text: string): AppSettings => settingsRecord.parse(open(text));

const recordOf = ({ seen, asked, updatedAt }: PinState) =>
  Object.fromEntries(
    Object.entries({ ...seen, asked, updatedAt }).filter(([, held]) => held !== null && held !== false),
  );

export function encodeBoard({ profile, pins, states }: SavedBoard): string {
  const records = inOrder(pins).map((pin) => {
    const { pinKey, mode, label } = pin;
    const state = states[pinKey];
    const unusual = Object.entries(pin).filter(
      ([field, value]) => field in OMITTED && value !== Reflect.get(OMITTED, field),
    );
    return {
      pinKey,
      mode,
      label: label === pinKey ? undefined : label,
      ...Object.fromEntries(unusual),
      state: state && recordOf(state),
    };
  });
  return seal({ profile, pins: records });
}

/** Throws unless the record holds exactly the pins of its board type, each in a mode that it has. */
export function decodeBoard(text: string): SavedBoard {
  const { version, profile, pins: records } = boardRecord.parse(open(text, boardFromFormatOne));
  const missing = new Map(catalogueOf(profile.boardType).map((spec) => [spec.pinKey, spec]));
  const board: SavedBoard = { profile, pins: {}, states: {} };
  records.forEach((record, order) => {
    const { state, ...fields } = record;
    const { pinKey, mode, label = pinKey } = fields;
    const spec = missing.get(pinKey);
    if (!spec || !allowedModes(spec).includes(mode)) throw new Error(`${pinKey} does not fit the board`);
    missing.delete(pinKey);
    const id = pinIdOf(profile.id, pinKey);
    const pin = { ...spec, ...fields, id, boardId: profile.id, label, order };
    board.pins[pinKey] = pin;
    if (state === undefined) return;
    const { asked, updatedAt, ...seen } = stateRecord.parse(
      version === 2 ? stateFromFormatTwo(state, pin, profile) : state,
    );
    const highest = Math.max(seen.value ?? 0, asked && 'value' in asked ? asked.value : 0);
    if (highest > MAX_VALUE[mode]) throw new Error(`${pinKey} cannot hold ${highest}`);
    // The app may have been ended in mid-session.
    board.states[pinKey] = { ...afterFailSafe(pin, { seen, asked }), pinId: id, updatedAt };
  });
  if (missing.size > 0) throw new Error('Pins are missing');
  return board;
}
