import { fields, flag, list, misfit, read, text, type Fields } from './shapes';

/** Format 1 kept one value for both what was reported and what was wanted. */
function stateOf({ mode, failSafe, last }: Fields) {
  if (last === undefined) return undefined;
  const [value, confirmed, time, ...surplus] = list(last);
  if (typeof value !== 'number' || surplus.length > 0) misfit(last);
  const isConfirmed = flag(confirmed);
  const updatedAt = text(time);
  if (mode === 'INPUT' || mode === 'ANALOG') return { reported: value, updatedAt };
  // A marked pin was saved as off whether or not the board held the mark.
  const asked = read(failSafe, flag, false) ? value : null;
  if (isConfirmed) return { reported: value, wanted: value, asked, updatedAt };
  // Unconfirmed, a servo held its last confirmed angle, and any other pin the value nearest off.
  return mode === 'SERVO' ? { reported: value, asked: value, updatedAt } : { wanted: value, asked: value };
}

function abilitiesOf(abilities: Fields): Fields {
  return { ...abilities, features: flag(abilities.checked) ? ['checks'] : [] };
}

export function boardFromFormatOne(record: Fields): Fields {
  const profile = fields(record.profile);
  const abilities = profile.abilities === null ? null : abilitiesOf(fields(profile.abilities));
  const pins = list(record.pins).map(fields);
  return { profile: { ...profile, abilities }, pins: pins.map((pin) => ({ ...pin, state: stateOf(pin) })) };
}
