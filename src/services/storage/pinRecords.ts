// Pins' settings, as both a saved board and a copied set-up hold them.
import { z } from 'zod';
import { catalogueOf } from '../../model/boards';
import { LIMITS } from '../../model/fields';
import { allowedModes, pinIdOf, PULSE_MS } from '../../model/pins';
import {
  BEHAVIOURS,
  DISPLAY_TYPES,
  PIN_MODES,
  START_UPS,
  type BoardType,
  type PinConfig,
} from '../../model/types';

// A field that holds one of these is left out, which keeps hundreds of boards within a phone's
// storage limit. They are part of both formats: changing one needs new versions.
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

export const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

export const keyRecord = z.string().regex(/^[0-9A-F]{20}$/);

export const pinRecord = z.object({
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
});

export function recordOfPin(pin: PinConfig) {
  const { pinKey, mode, label } = pin;
  const unusual = Object.entries(pin).filter(
    ([field, value]) => field in OMITTED && value !== Reflect.get(OMITTED, field),
  );
  return { pinKey, mode, label: label === pinKey ? undefined : label, ...Object.fromEntries(unusual) };
}

/** Throws unless the records are exactly the pins of that board type, each in a mode that it has. */
export function pinsOfRecords(
  records: z.output<typeof pinRecord>[],
  boardType: BoardType,
  boardId: string,
): PinConfig[] {
  const missing = new Map(catalogueOf(boardType).map((spec) => [spec.pinKey, spec]));
  if (records.length < missing.size) throw new Error('Pins are missing');
  return records.map((record, order) => {
    const { pinKey, mode, label = pinKey } = record;
    const spec = missing.get(pinKey);
    if (!spec || !allowedModes(spec).includes(mode)) throw new Error(`${pinKey} does not fit the board`);
    missing.delete(pinKey);
    return { ...spec, ...record, id: pinIdOf(boardId, pinKey), boardId, label, order };
  });
}
