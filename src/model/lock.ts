// What a profile and the board that answers it make of each other.
import { has } from './abilities';
import type { Abilities, BoardProfile } from './types';

/** Whether the profile's remembered values came from the board with that identity. A sketch without one gives null. */
export function isOwnBoard(profile: BoardProfile, identity: string | null): boolean {
  return profile.identity === null ? !profile.isUnproven : profile.identity === identity;
}

export function afterIdentified(profile: BoardProfile, identity: string | null): BoardProfile {
  // A wish was meant for the board that the user had in mind.
  const isAnother = profile.identity !== null && profile.identity !== identity;
  return { ...profile, identity, isUnproven: false, lockWish: isAnother ? 'ask' : profile.lockWish };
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
