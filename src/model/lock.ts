// What a profile and the board that answers it make of each other.
import { has } from './abilities';
import type { Abilities, BoardProfile } from './types';

/** Whether the profile's remembered values came from the board with that identity. A sketch without one gives null. */
export function isOwnBoard(profile: BoardProfile, identity: string | null): boolean {
  return profile.identity === null ? !profile.isUnproven : profile.identity === identity;
}

export const keysOf = ({ key, typedKey, formerKeys }: BoardProfile) =>
  [key, typedKey, ...formerKeys].filter((held) => held !== null);

/** `provenKey` has opened the board, and is null if it is not locked. No key that a board may hold is lost. */
export function afterIdentified(
  profile: BoardProfile,
  identity: string | null,
  provenKey: string | null,
): BoardProfile {
  const isAnother = profile.identity !== null && profile.identity !== identity;
  const key = provenKey ?? (isAnother ? null : profile.key);
  const leftBehind = isAnother && profile.key && mayHoldKey(profile) ? [profile.key] : [];
  return {
    ...profile,
    identity,
    isUnproven: false,
    key,
    typedKey: null,
    formerKeys: [...profile.formerKeys, ...leftBehind].filter((former) => former !== key),
    // A wish was meant for the board that the user had in mind.
    lockWish: isAnother ? 'ask' : profile.lockWish,
  };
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
