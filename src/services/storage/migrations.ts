import { z } from 'zod';
import { honouredSetup } from '../../model/abilities';
import { isWritable, offValueOf } from '../../model/pins';
import { encodeSetup } from '../../model/setupCode';
import type { Asked, BoardProfile, PinSetup } from '../../model/types';

const formatOneBoard = z.object({
  profile: z.looseObject({ abilities: z.looseObject({ checked: z.boolean() }).nullable() }),
  pins: z.array(
    z.looseObject({
      mode: z.string(),
      failSafe: z.boolean().optional(),
      last: z.tuple([z.number(), z.boolean(), z.string()]).optional(),
    }),
  ),
});

type FormatOnePin = z.output<typeof formatOneBoard>['pins'][number];

/** Format 1 kept one value for both what was reported and what was wanted. */
function stateOf({ mode, failSafe, last }: FormatOnePin) {
  if (!last) return undefined;
  const [value, isConfirmed, updatedAt] = last;
  if (mode === 'INPUT' || mode === 'ANALOG') return { reported: value, updatedAt };
  // A fail-safe pin was saved as off whether or not the board had its fail-safe.
  if (isConfirmed) return { reported: value, wanted: value, asked: failSafe ? value : null, updatedAt };
  // Unconfirmed, a servo held its last confirmed angle, and any other pin the value nearest off.
  return mode === 'SERVO' ? { reported: value, asked: value, updatedAt } : { wanted: value, asked: value };
}

function boardFromFormatOne(record: unknown): unknown {
  const { profile, pins } = formatOneBoard.parse(record);
  const abilities = profile.abilities && {
    ...profile.abilities,
    features: profile.abilities.checked ? ['checks'] : [],
  };
  return {
    version: 2,
    profile: { ...profile, abilities },
    pins: pins.map((pin) => ({ ...pin, state: stateOf(pin) })),
  };
}

const formatTwoBoard = z.looseObject({
  profile: z.looseObject({
    abilities: z.looseObject({}).nullable(),
    lockWish: z.enum(['lock', 'unlock', 'ask']).nullable().default('ask'),
  }),
});

const QUESTION_FOR_WISH = { lock: 'ask', ask: 'ask', unlock: 'askUnlock' } as const;

/** Brings the profile up to date, and leaves the pins' states in format 2. */
export function fromOlderFormat(record: unknown, version: number): unknown {
  const board = formatTwoBoard.parse(version === 1 ? boardFromFormatOne(record) : record);
  const { abilities, key, lockWish } = board.profile;
  // The board may have locked or unlocked as asked, without the app hearing of it.
  const isKnown = abilities && (lockWish === null || lockWish === 'ask');
  const lockSeen = !isKnown ? null : !abilities.isLocked ? 'open' : key ? 'locked' : 'keyless';
  return {
    ...board,
    profile: { ...board.profile, lockSeen, nextLockStep: lockWish && QUESTION_FOR_WISH[lockWish] },
  };
}

const value = z.int().min(0).nullable().default(null);

const formatTwoState = z.looseObject({
  reported: value,
  wanted: value,
  asked: value,
  hasFailSafe: z.boolean().default(false),
  isEditPending: z.boolean().default(false),
});

/** In format 2, `wanted` was what a restore would ask for, and `asked` the request that was not confirmed. */
function askedOf(
  { reported, wanted, asked }: z.output<typeof formatTwoState>,
  off: number | null,
  isHalted: boolean,
): Asked | null {
  if (asked !== null && asked === off) return { kind: 'off' };
  if (asked !== null && asked !== wanted) return { kind: 'more', value: asked };
  if (asked !== null && reported !== null) return { kind: 'less', value: asked };
  if (wanted === null || wanted === reported || wanted === off) return null;
  return { kind: isHalted ? 'heldBack' : 'restore', value: wanted };
}

export function stateFromFormatTwo(
  record: unknown,
  pin: PinSetup,
  { abilities, areOutputsHalted }: BoardProfile,
): unknown {
  const state = formatTwoState.parse(record);
  const setup = abilities && honouredSetup(pin, abilities);
  const isOnBoard = setup && !state.isEditPending && setup.failSafe === state.hasFailSafe;
  return {
    setup: isOnBoard ? encodeSetup(setup) : null,
    value: state.reported,
    isTripped: state.reason === 'failSafe',
    asked: isWritable(pin.mode) ? askedOf(state, offValueOf(pin), areOutputsHalted) : null,
    tally: state.tally,
    updatedAt: state.updatedAt,
  };
}
