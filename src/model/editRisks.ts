// What a save of pin settings could do to a load that is wired for the old ones.
import { isWritable, staysOff } from './pins';
import type { PinSetup } from './types';

const isHeldHigh = ({ mode, activeLow }: PinSetup) => mode === 'OUTPUT' && activeLow;

/** The pin leaves the level that kept its load off. An input had no load to keep off. */
export function maySwitchOn(before: PinSetup, after: PinSetup): boolean {
  if (!isWritable(before.mode)) return false;
  // A pull-up is enough to turn a MOSFET on.
  return isHeldHigh(before) ? !isHeldHigh(after) : isHeldHigh(after) || after.pullUp;
}

/** The pin could now stay on with no link. */
export const dropsFailSafe = (before: PinSetup, after: PinSetup) =>
  before.failSafe && isWritable(after.mode) && !staysOff(after);
