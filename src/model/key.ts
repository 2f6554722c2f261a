import { bytesToHex, hexToBytes, randomBytes } from '@noble/ciphers/utils.js';
import { base32crockford } from '@scure/base';
import crc16ccitt from 'crc/calculators/crc16ccitt';

const KEY_BYTES = 10;
const KEY_CHARACTERS = 16;
const CODE = /^[0-9A-TV-Z]{20}$/;

export const hexOf = (bytes: Uint8Array) => bytesToHex(bytes).toUpperCase();

export const newKey = () => hexOf(randomBytes(KEY_BYTES));

function plainCodeOf(bytes: Uint8Array): string {
  const check = crc16ccitt(bytes);
  return base32crockford.encode(Uint8Array.of(...bytes, check >> 8, check));
}

/** The key and its check, in five groups of four. */
export const codeOf = (key: string) => plainCodeOf(hexToBytes(key)).replace(/(.{4})(?!$)/g, '$1-');

/** Null for a typing slip. */
export function keyIn(typed: string): string | null {
  const code = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!CODE.test(code)) return null;
  const bytes = base32crockford.decode(code.slice(0, KEY_CHARACTERS));
  return plainCodeOf(bytes) === code ? hexOf(bytes) : null;
}
