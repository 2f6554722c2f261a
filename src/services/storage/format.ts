import { z } from 'zod';
import { LIMITS } from '../../model/fields';
import { afterFailSafe } from '../../model/memory';
import { byPinKey, inOrder, MAX_VALUE } from '../../model/pins';
import {
  BOARD_TYPES,
  DEFAULT_SETTINGS,
  FEATURES,
  LOCK_STATES,
  LOCK_STEPS,
  MODULE_FAMILIES,
  type AppSettings,
  type PinState,
  type SavedBoard,
} from '../../model/types';
import { fromOlderFormat, stateFromFormatTwo } from './migrations';
import { keyRecord, pinRecord, pinsOfRecords, recordOfPin, within } from './pinRecords';

const FORMAT_VERSION = 3;

export class NewerFormatError extends Error {}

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
      gaps: z.int().default(0),
    })
    .nullable()
    .default(null),
  updatedAt: z.string().nullable().default(null),
});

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
        ownCodePins: z.array(z.string()).default([]),
      })
      .nullable(),
    areOutputsHalted: z.boolean().default(false),
    key: keyRecord.nullable().default(null),
    typedKey: keyRecord.nullable().default(null),
    formerKeys: z.array(keyRecord).default([]),
    lockSeen: z.enum(LOCK_STATES).nullable(),
    nextLockStep: z.enum(LOCK_STEPS).nullable(),
    isPasted: z.boolean().default(false),
    identity: z.string().nullable().default(null),
    epoch: z.int().nullable().default(null),
    isUnproven: z.boolean().default(false),
    lastConnectedAt: z.string().nullable(),
    createdAt: z.string(),
  }),
  pins: z.array(pinRecord.extend({ state: z.unknown().optional() })),
});

const settingsRecord = z.object({
  autoConnect: z.boolean().default(DEFAULT_SETTINGS.autoConnect),
  pollMs: within(LIMITS.pollMs).default(DEFAULT_SETTINGS.pollMs),
  restoreOnConnect: z.boolean().default(DEFAULT_SETTINGS.restoreOnConnect),
  bluetoothExplained: z.boolean().default(DEFAULT_SETTINGS.bluetoothExplained),
});

const versioned = z.object({ version: z.int().min(1) });

function parseRecord(text: string, migrate = (record: unknown, _version: number) => record): unknown {
  const record: unknown = JSON.parse(text);
  const { version } = versioned.parse(record);
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  return version < FORMAT_VERSION ? migrate(record, version) : record;
}

const stringifyRecord = (record: object) => JSON.stringify({ version: FORMAT_VERSION, ...record });

export const encodeSettings = (settings: AppSettings) => stringifyRecord(settings);

export const decodeSettings = (text: string): AppSettings => settingsRecord.parse(parseRecord(text));

const recordOf = ({ seen, asked, updatedAt }: PinState) =>
  Object.fromEntries(
    Object.entries({ ...seen, asked, updatedAt }).filter(([, held]) => held !== null && held !== false),
  );

export function encodeBoard({ profile, pins, states }: SavedBoard): string {
  const records = inOrder(pins).map((pin) => {
    const state = states[pin.pinKey];
    return { ...recordOfPin(pin), state: state && recordOf(state) };
  });
  return stringifyRecord({ profile, pins: records });
}

/** Throws if the record is damaged. */
export function decodeBoard(text: string): SavedBoard {
  const { version, profile, pins: records } = boardRecord.parse(parseRecord(text, fromOlderFormat));
  const pins = pinsOfRecords(
    records.map(({ state: _, ...record }) => record),
    profile.boardType,
    profile.id,
  );
  const board: SavedBoard = { profile, pins: byPinKey(pins), states: {} };
  for (const pin of pins) {
    const { pinKey, mode, id, order } = pin;
    const state = records[order]?.state;
    if (state === undefined) continue;
    const { asked, updatedAt, ...seen } = stateRecord.parse(
      version === 2 ? stateFromFormatTwo(state, pin, profile) : state,
    );
    const highest = Math.max(seen.value ?? 0, asked && 'value' in asked ? asked.value : 0);
    if (highest > MAX_VALUE[mode]) throw new Error(`${pinKey} cannot hold ${highest}`);
    // The app may have been ended in mid-session.
    board.states[pinKey] = { ...afterFailSafe(pin, { seen, asked }), pinId: id, updatedAt };
  }
  return board;
}
