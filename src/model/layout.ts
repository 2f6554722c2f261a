import { mayBeOn } from './memory';
import { byPinKey, defaultPins, isWritable } from './pins';
import type { BoardProfile, PinConfig, PinMemory } from './types';

export const hiddenLast = (pins: PinConfig[]) => [
  ...pins.filter(({ visible }) => visible),
  ...pins.filter(({ visible }) => !visible),
];

/** Pins whose every setting is still a new board's. An output that may be on is in use all the same. */
export function unusedPins(
  profile: BoardProfile,
  pins: PinConfig[],
  memories: Record<string, PinMemory> = {},
) {
  const fresh = byPinKey(defaultPins(profile));
  return pins.filter((pin) => {
    const { order, visible, pinKey } = pin;
    const memory = memories[pinKey];
    if (memory && isWritable(pin.mode) && mayBeOn(pin, memory)) return false;
    const untouched = Object.entries({ ...fresh[pinKey], order, visible });
    return untouched.every(([name, value]) => pin[name as keyof PinConfig] === value);
  });
}
