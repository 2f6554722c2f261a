import { allowedModes, defaultPins, PLAIN_INPUT } from './pins';
import type { BoardProfile, PinConfig } from './types';

interface BoardChange {
  pins: PinConfig[];
  /** Pins that the new type lacks. */
  dropped: string[];
  /** Pins whose mode the new type lacks. They become inputs. */
  demoted: string[];
}

/** The pins of a profile after a change of board type. Kept pins keep their order, and new ones follow. */
export function pinsAfterChange(current: PinConfig[], profile: BoardProfile): BoardChange {
  const added = new Map(defaultPins(profile).map((pin) => [pin.pinKey, pin]));
  const change: BoardChange = { pins: [], dropped: [], demoted: [] };
  for (const pin of current) {
    const fresh = added.get(pin.pinKey);
    added.delete(pin.pinKey);
    if (!fresh) {
      change.dropped.push(pin.pinKey);
    } else if (allowedModes(fresh).includes(pin.mode)) {
      change.pins.push({ ...pin, pwmCapable: fresh.pwmCapable });
    } else {
      change.demoted.push(pin.pinKey);
      change.pins.push({ ...pin, ...PLAIN_INPUT, pwmCapable: fresh.pwmCapable });
    }
  }
  change.pins = [...change.pins, ...added.values()].map((pin, order) => ({ ...pin, order }));
  return change;
}
