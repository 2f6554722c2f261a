import { dropsFailSafe, maySwitchOn } from '../../model/editRisks';
import type { PinEdits } from '../../model/fields';
import { editedPin, listOf } from '../../model/pins';
import type { PinConfig } from '../../model/types';

/** One question for the whole save, however many pins it changes. */
export function saveWarning(pins: PinConfig[], edits: PinEdits) {
  const pinsThat = (risk: typeof maySwitchOn) =>
    listOf(pins.filter((pin) => risk(pin, editedPin(pin, edits))).map(({ pinKey }) => pinKey));
  const switched = pinsThat(maySwitchOn);
  const unguarded = pinsThat(dropsFailSafe);
  if (!switched && !unguarded) return null;
  const reasons = [
    switched &&
      `${switched} will leave the level that has meant off so far. Disconnect any load that must not start.`,
    unguarded && `${unguarded} will have no fail-safe, and so stay on if the link is lost.`,
  ];
  return {
    title: switched ? 'This may switch a load on' : 'This drops the fail-safe',
    text: reasons.filter(Boolean).join('\n\n'),
    verb: 'Save anyway',
  };
}
