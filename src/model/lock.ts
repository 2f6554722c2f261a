// What a profile and the board that answers it make of each other.
import { has } from './abilities';
import type { Abilities, BoardProfile, Findings } from './types';

/** Whether the profile's remembered values came from the board with that identity. A sketch without one gives null. */
export function isOwnBoard(profile: BoardProfile, identity: string | null): boolean {
  return profile.identity === null ? !profile.isUnproven : profile.identity === identity;
}

export const keysOf = ({ key, typedKey, formerKeys }: BoardProfile) =>
  [key, typedKey, ...formerKeys].filter((held) => held !== null);

/** No key that the board before may hold is lost, and the user is asked again before a lock is changed. */
export function onAnotherBoard(
  profile: BoardProfile,
  identity: string | null,
  epoch: number | null,
): BoardProfile {
  const leftBehind = profile.key && mayHoldKey(profile) ? [profile.key] : [];
  return {
    ...profile,
    identity,
    epoch,
    areOutputsHalted: false,
    key: null,
    formerKeys: [...profile.formerKeys, ...leftBehind],
    lockWish: 'ask',
  };
}

export function afterIdentified(
  profile: BoardProfile,
  { identity, epoch, provenKey }: Findings,
): BoardProfile {
  const key = provenKey ?? profile.key;
  const formerKeys = profile.formerKeys.filter((former) => former !== key);
  return { ...profile, identity, epoch, isUnproven: false, key, typedKey: null, formerKeys };
}

export function wishAfterGreeting({ lockWish }: BoardProfile, { isLocked }: Abilities) {
  return isLocked === (lockWish === 'unlock') ? lockWish : null;
}

/** A board that has been met may have taken its key without the app hearing so. */
export const mayHoldKey = ({ abilities, identity, key, lockWish }: BoardProfile) =>
  key !== null &&
  (Boolean(abilities?.isLocked) ||
    (identity !== null && has(abilities, 'lock') && (lockWish === 'lock' || lockWish === 'unlock')));

/** The key that the board is to hold from now on, null for none, or undefined if it is as wished. */
export function keyToSet({ key, lockWish }: BoardProfile, abilities: Abilities): string | null | undefined {
  if (abilities.isLocked) return lockWish === 'unlock' ? null : undefined;
  return lockWish === 'lock' && key !== null && has(abilities, 'lock') ? key : undefined;
}
