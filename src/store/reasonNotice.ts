import { listOf } from '../model/pins';
import type { Reason } from '../model/types';

const NOTICES: Record<Exclude<Reason, 'pulsed'>, (pins: string) => string> = {
  pulseUnknown: (pins) => `The pulse of ${pins} may or may not have happened.`,
  failSafe: (pins) => `The fail-safe turned off ${pins} because the link had stopped.`,
  notCarriedOut: (pins) => `The request for ${pins} did not reach the board in time.`,
  changedOnBoard: (pins) => `Something other than this app changed ${pins}.`,
};

/** Says why those pins have changed without a gesture, or null if none has. */
export function reasonNotice(pins: { label: string; reason: Reason }[]): string | null {
  const reasons = [...new Set(pins.map(({ reason }) => reason))].filter((reason) => reason !== 'pulsed');
  const labelsFor = (reason: Reason) => pins.filter((pin) => pin.reason === reason).map(({ label }) => label);
  return reasons.map((reason) => NOTICES[reason](listOf(labelsFor(reason)))).join(' ') || null;
}
