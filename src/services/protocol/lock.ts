import { cmac } from '@noble/ciphers/aes.js';
import { hexToBytes } from '@noble/ciphers/utils.js';
import { hexOf } from '../../model/key';

export const NO_IDENTITY = '00000000';

const COUNTER_DIGITS = 10;
const PURPOSE = { identity: '00', challenge: '01', session: '02', removal: '03' };

/** What one challenge gives the holder of the key. */
export interface Secrets {
  proof: string;
  /** Sent only to unlock or clear the board. */
  removalProof: string;
  /** The CRC start value for each direction. */
  toBoard: number;
  fromBoard: number;
  pads: Uint8Array;
}

const macOf = (key: string, message: string) => cmac(hexToBytes(message), hexToBytes(key.padEnd(32, '0')));

/** Made from the key, so that a phone recognises the identity that it gave even if the reply was lost. */
export const identityFor = (key: string) =>
  hexOf(macOf(key, PURPOSE.identity).subarray(0, 4)).replace(NO_IDENTITY, '00000001');

export const challengeFor = (key: string, identity: string, counter: string) =>
  counter + hexOf(macOf(key, PURPOSE.challenge + identity + counter).subarray(0, 3));

/** Null if the challenge was made with another key. */
export function secretsFor(key: string, identity: string, challenge: string): Secrets | null {
  const counter = challenge.slice(0, COUNTER_DIGITS);
  if (challengeFor(key, identity, counter) !== challenge) return null;
  const mac = macOf(key, PURPOSE.session + identity + counter);
  const words = new DataView(mac.buffer, mac.byteOffset);
  return {
    proof: hexOf(mac.subarray(0, 5)),
    removalProof: hexOf(macOf(key, PURPOSE.removal + identity + counter).subarray(0, 5)),
    toBoard: words.getUint16(5),
    fromBoard: words.getUint16(7),
    pads: mac.subarray(9, 14),
  };
}

/** A locked board's push as any other board would have sent it. */
export function unmasked(line: string, pushNumber: number, { pads }: Secrets): string {
  if (!/^X,[0-9A-F]{2}$/.test(line)) return line;
  const plain = parseInt(line.slice(2), 16) ^ (pads[pushNumber % pads.length] ?? 0);
  return `D,D${plain >> 1},${plain & 1}`;
}
