import crc32 from 'crc/calculators/crc32';
import type { HeldPin } from '../../model/types';

const digestOf = (bytes: number[]) => crc32(Uint8Array.from(bytes)) >>> 0;

const valueBytes = (value: number | null = null) => (value === null ? [0, 0] : [value + 1, (value + 1) >> 8]);

/** What a board with those digital pins answers to `G`. */
export const digestsOf = (pins: HeldPin[]) => ({
  ofPins: digestOf(
    pins.flatMap(({ setup, value }) => [setup, setup >> 8, setup >> 16, ...valueBytes(value)]),
  ),
  ofLastValues: digestOf(pins.flatMap(({ last }) => valueBytes(last?.value))),
});

const LAST_PHONE_NUMBER = 4094;

/** The number by which the board's record knows which phone changed a pin last. */
export const phoneNumberOf = (profileId: string) =>
  1 + (digestOf([...new TextEncoder().encode(profileId)]) % LAST_PHONE_NUMBER);
