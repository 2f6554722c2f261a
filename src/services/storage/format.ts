import { catalogueOf, type CataloguePin } from '../../model/boards';
import { LIMITS } from '../../model/limits';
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
  REASONS,
  START_UPS,
  type Abilities,
  type AppSettings,
  type BoardProfile,
  type BoardType,
  type PinConfig,
  type PinMode,
  type PinState,
  type Tally,
} from '../../model/types';
import { boardFromFormatOne } from './migrations';
import {
  fields,
  flag,
  integer,
  list,
  listOf,
  misfit,
  oneOf,
  orNull,
  read,
  text,
  within,
  type Fields,
  type Shape,
} from './shapes';

const FORMAT_VERSION = 2;

export interface SavedBoard {
  profile: BoardProfile;
  pins: Record<string, PinConfig>;
  states: Record<string, PinState>;
}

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

const key: Shape<string> = (held) => (/^[0-9A-F]{20}$/.test(text(held)) ? text(held) : misfit(held));
const textOrNull = orNull(text);

function abilitiesFrom(held: unknown): Abilities {
  const record = fields(held);
  return {
    features: listOf(oneOf(FEATURES))(record.features),
    isLocked: read(record.isLocked, flag, false),
    lowVoltage: flag(record.lowVoltage),
    radioPins: listOf(text)(record.radioPins),
  };
}

function profileFrom(record: Fields): BoardProfile {
  return {
    id: text(record.id),
    name: text(record.name),
    boardType: oneOf(BOARD_TYPES)(record.boardType),
    deviceId: text(record.deviceId),
    address: textOrNull(record.address),
    moduleFamily: orNull(oneOf(MODULE_FAMILIES))(record.moduleFamily),
    autoConnect: flag(record.autoConnect),
    abilities: orNull(abilitiesFrom)(record.abilities),
    areOutputsHalted: read(record.areOutputsHalted, flag, false),
    key: read(record.key, orNull(key), null),
    typedKey: read(record.typedKey, orNull(key), null),
    formerKeys: read(record.formerKeys, listOf(key), []),
    lockWish: read(record.lockWish, orNull(oneOf(LOCK_WISHES)), 'ask'),
    identity: read(record.identity, textOrNull, null),
    isUnproven: read(record.isUnproven, flag, false),
    lastConnectedAt: textOrNull(record.lastConnectedAt),
    createdAt: text(record.createdAt),
  };
}

const behaviour = oneOf(BEHAVIOURS);
const pulseMs = within(PULSE_MS);
const startUp = oneOf(START_UPS);
const displayType = orNull(oneOf(DISPLAY_TYPES));
const vRef = within(LIMITS.vRef);
const windowSize = within(LIMITS.windowSize);

type PinSpec = CataloguePin & { mode: Shape<PinMode> };

function pinFrom(record: Fields, spec: PinSpec, boardId: string, order: number): PinConfig {
  const { pinKey, kind, pwmCapable } = spec;
  return {
    id: pinIdOf(boardId, pinKey),
    boardId,
    pinKey,
    kind,
    pwmCapable,
    order,
    mode: spec.mode(record.mode),
    label: read(record.label, text, pinKey),
    visible: read(record.visible, flag, OMITTED.visible),
    pullUp: read(record.pullUp, flag, OMITTED.pullUp),
    activeLow: read(record.activeLow, flag, OMITTED.activeLow),
    failSafe: read(record.failSafe, flag, OMITTED.failSafe),
    behaviour: read(record.behaviour, behaviour, OMITTED.behaviour),
    pulseMs: read(record.pulseMs, pulseMs, OMITTED.pulseMs),
    startUp: read(record.startUp, startUp, OMITTED.startUp),
    activeWord: read(record.activeWord, text, OMITTED.activeWord),
    idleWord: read(record.idleWord, text, OMITTED.idleWord),
    displayType: read(record.displayType, displayType, OMITTED.displayType),
    vRef: read(record.vRef, vRef, OMITTED.vRef),
    windowSize: read(record.windowSize, windowSize, OMITTED.windowSize),
  };
}

function tallyFrom(held: unknown): Tally {
  const record = fields(held);
  return {
    count: integer(record.count),
    isLowerBound: flag(record.isLowerBound),
    changedAt: textOrNull(record.changedAt),
    edges: integer(record.edges),
    epoch: integer(record.epoch),
  };
}

const reason = orNull(oneOf(REASONS));
const tally = orNull(tallyFrom);

function valueFrom(held: unknown, { mode }: PinConfig): number | null {
  if (held === undefined || held === null) return null;
  const value = integer(held);
  return value >= 0 && value <= MAX_VALUE[mode] ? value : misfit(held);
}

/** Null and false are left out. */
function stateFrom(record: Fields, pin: PinConfig): PinState {
  const state = {
    pinId: pin.id,
    reported: valueFrom(record.reported, pin),
    wanted: valueFrom(record.wanted, pin),
    asked: valueFrom(record.asked, pin),
    hasFailSafe: read(record.hasFailSafe, flag, false),
    isEditPending: read(record.isEditPending, flag, false),
    reason: read(record.reason, reason, null),
    tally: read(record.tally, tally, null),
    updatedAt: read(record.updatedAt, textOrNull, null),
  };
  // The app may have been ended in mid-session.
  return state.hasFailSafe ? { ...state, ...afterFailSafe(pin, state) } : state;
}

function open(saved: string, fromFormatOne = (record: Fields) => record): Fields {
  const record = fields(JSON.parse(saved));
  const version = integer(record.version);
  if (version < 1) misfit(version);
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  return version === 1 ? fromFormatOne(record) : record;
}

const seal = (record: object) => JSON.stringify({ version: FORMAT_VERSION, ...record });

export const encodeSettings = (settings: AppSettings) => seal(settings);

export function decodeSettings(saved: string): AppSettings {
  const record = open(saved);
  return {
    autoConnect: read(record.autoConnect, flag, DEFAULT_SETTINGS.autoConnect),
    pollMs: read(record.pollMs, within(LIMITS.pollMs), DEFAULT_SETTINGS.pollMs),
    restoreOnConnect: read(record.restoreOnConnect, flag, DEFAULT_SETTINGS.restoreOnConnect),
    bluetoothExplained: read(record.bluetoothExplained, flag, DEFAULT_SETTINGS.bluetoothExplained),
  };
}

const isWorthSaving = ([field, held]: [string, unknown]) =>
  field !== 'pinId' && held !== null && held !== false;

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
      state: state && Object.fromEntries(Object.entries(state).filter(isWorthSaving)),
    };
  });
  return seal({ profile, pins: records });
}

const catalogues = new Map<BoardType, Map<unknown, PinSpec>>();

function specsOf(boardType: BoardType): Map<unknown, PinSpec> {
  const specs =
    catalogues.get(boardType) ??
    new Map(
      catalogueOf(boardType).map((spec) => [spec.pinKey, { ...spec, mode: oneOf(allowedModes(spec)) }]),
    );
  catalogues.set(boardType, specs);
  return specs;
}

/** Throws unless the record holds exactly the pins of its board type, each in a mode that it has. */
export function decodeBoard(saved: string): SavedBoard {
  const record = open(saved, boardFromFormatOne);
  const profile = profileFrom(fields(record.profile));
  const specs = specsOf(profile.boardType);
  const pinRecords = list(record.pins).map(fields);
  if (pinRecords.length !== specs.size) throw new Error('The number of pins does not fit the board');
  const pins: SavedBoard['pins'] = {};
  const states: SavedBoard['states'] = {};
  pinRecords.forEach((pinRecord, order) => {
    const spec = specs.get(pinRecord.pinKey);
    if (!spec || pins[spec.pinKey]) misfit(pinRecord.pinKey);
    const pin = pinFrom(pinRecord, spec, profile.id, order);
    pins[pin.pinKey] = pin;
    if (pinRecord.state !== undefined) states[pin.pinKey] = stateFrom(fields(pinRecord.state), pin);
  });
  // At its first change the store would otherwise walk every pin of every board, to freeze it.
  return { profile, pins: Object.freeze(pins), states: Object.freeze(states) };
}
