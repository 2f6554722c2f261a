import { z } from 'zod';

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
  // A marked pin was saved as off whether or not the board held the mark.
  if (isConfirmed) return { reported: value, wanted: value, asked: failSafe ? value : null, updatedAt };
  // Unconfirmed, a servo held its last confirmed angle, and any other pin the value nearest off.
  return mode === 'SERVO' ? { reported: value, asked: value, updatedAt } : { wanted: value, asked: value };
}

export function boardFromFormatOne(record: unknown): unknown {
  const { profile, pins } = formatOneBoard.parse(record);
  const abilities = profile.abilities && {
    ...profile.abilities,
    features: profile.abilities.checked ? ['checks'] : [],
  };
  return { profile: { ...profile, abilities }, pins: pins.map((pin) => ({ ...pin, state: stateOf(pin) })) };
}
