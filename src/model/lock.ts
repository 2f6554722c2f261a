// A profile's identity, keys and lock state, and how a connection updates them.
import { has } from './abilities';
import type { BoardProfile, Findings, LockStep } from './types';

/** Whether the profile's remembered values came from the board with that identity. A sketch without one gives null. */
export function isOwnBoard(profile: BoardProfile, identity: string | null): boolean {
  return profile.identity === null ? !profile.isUnproven : profile.identity === identity;
}

export const keysOf = ({ key, typedKey, formerKeys }: BoardProfile) =>
  [key, typedKey, ...formerKeys].filter((held) => held !== null);

/** The profile's key, if its board may hold it. */
export const heldKeyOf = ({ key, identity, lockSeen }: BoardProfile) =>
  identity !== null && lockSeen !== 'open' ? key : null;

/** The key to show or hand on: none if the board has refused it. */
export const shareableKeyOf = (profile: BoardProfile) =>
  profile.lockSeen === 'keyless' ? null : heldKeyOf(profile);

/** The keys that would be lost with the profile. */
export const keysInUse = (profile: BoardProfile) =>
  [heldKeyOf(profile), ...profile.formerKeys].filter((held) => held !== null);

/** Moves the profile to another board. The old board's keys are kept, and the user is asked before locking. */
export function onAnotherBoard(
  profile: BoardProfile,
  identity: string | null,
  epoch: number | null,
): BoardProfile {
  return {
    ...profile,
    identity,
    epoch,
    areOutputsHalted: false,
    isPasted: false,
    key: null,
    formerKeys: keysInUse(profile),
    lockSeen: null,
    nextLockStep: 'ask',
  };
}

/** Why the board stays unlocked although Add board asked for the lock. Null in any other case. */
export function whyLeftUnlocked({ nextLockStep }: BoardProfile, { abilities, isIdentityOurs }: Findings) {
  if (nextLockStep !== 'lock' || abilities.isLocked) return null;
  if (!has(abilities, 'lock')) return has(abilities, 'identity') ? 'forbidden' : 'oldSketch';
  return isIdentityOurs ? null : 'usedBefore';
}

export const hasJustLocked = (profile: BoardProfile, { provenKey }: Findings) =>
  (profile.nextLockStep === 'lock' || profile.nextLockStep === 'ask') &&
  provenKey !== null &&
  provenKey === heldKeyOf(profile);

function lockStepAfter(profile: BoardProfile, findings: Findings): LockStep | null {
  const { nextLockStep: step, lockSeen } = profile;
  const { isLocked } = findings.abilities;
  if (step === 'askUnlock') return isLocked ? step : null;
  if (isLocked || whyLeftUnlocked(profile, findings)) return null;
  return step === null && lockSeen !== null && heldKeyOf(profile) ? 'askAgain' : step;
}

export function afterIdentified(profile: BoardProfile, findings: Findings): BoardProfile {
  const { identity, epoch, provenKey } = findings;
  const key = provenKey ?? (whyLeftUnlocked(profile, findings) ? null : profile.key);
  return {
    ...profile,
    identity,
    epoch,
    isUnproven: false,
    isPasted: false,
    key,
    typedKey: null,
    formerKeys: profile.formerKeys.filter((former) => former !== key),
    lockSeen: provenKey ? 'locked' : 'open',
    nextLockStep: lockStepAfter(profile, findings),
  };
}
