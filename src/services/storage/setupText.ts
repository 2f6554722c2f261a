// A board's set-up as a text to hand on. docs/architecture.md gives the format.
import { base32crockford } from '@scure/base';
import crc32 from 'crc/calculators/crc32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { nameForm, pinForm } from '../../model/fields';
import { editedPin } from '../../model/pins';
import { BOARD_TYPES, type SharedSetup } from '../../model/types';
import { keyRecord, pinRecord, pinsOfRecords, recordOfPin } from './pinRecords';

const VERSION = 1;
const LONGEST_BYTES = 64 * 1024;
// A short text can be made to unpack to far more than any set-up.
const LONGEST_UNPACKED = 512 * 1024;
const CHECK_DIGITS = 8;

const HEAD = `Pin Control set-up, version ${VERSION}, follows:`;
const FOOT = 'End of set-up.';
// Only letters and digits are read, so no line end, indent or quote mark matters.
const BARE_HEAD = /PINCONTROLSETUPVERSION(\d+)FOLLOWS/;
const BARE_FOOT = 'ENDOFSETUP';

export type PasteProblem = 'none' | 'several' | 'tooLong' | 'cut' | 'damaged' | 'newer';

const { label, activeWord } = pinForm.shape;
const setupRecord = nameForm.extend({
  boardType: z.enum(BOARD_TYPES),
  key: keyRecord.nullable(),
  pins: z.array(
    pinRecord.extend({
      label: label.optional(),
      activeWord: activeWord.default(''),
      idleWord: activeWord.default(''),
    }),
  ),
});

const checkOf = (bytes: Uint8Array) =>
  (crc32(bytes) >>> 0).toString(16).toUpperCase().padStart(CHECK_DIGITS, '0');

export function setupTextOf({ boardType, name, key, pins }: SharedSetup): string {
  const packed = deflateSync(strToU8(JSON.stringify({ boardType, name, key, pins: pins.map(recordOfPin) })));
  const body = base32crockford.encode(packed) + checkOf(packed);
  return [HEAD, ...(body.match(/.{1,60}/g) ?? []), FOOT].join('\n');
}

/** Throws if it is damaged. */
function unpack(body: string): SharedSetup {
  const packed = base32crockford.decode(body.slice(0, -CHECK_DIGITS));
  if (checkOf(packed) !== body.slice(-CHECK_DIGITS)) throw new Error('The check fails');
  const json = strFromU8(inflateSync(packed, { out: new Uint8Array(LONGEST_UNPACKED) }));
  const { pins, ...board } = setupRecord.parse(JSON.parse(json));
  return { ...board, pins: pinsOfRecords(pins, board.boardType, '').map((pin) => editedPin(pin, {})) };
}

export function setupIn(text: string): SharedSetup | PasteProblem {
  if (text.length > LONGEST_BYTES || strToU8(text).length > LONGEST_BYTES) return 'tooLong';
  const bare = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  const found = [...bare.matchAll(new RegExp(`${BARE_HEAD.source}(.*?)(${BARE_FOOT}|$)`, 'g'))];
  const [whole, version, body = '', foot] = found[0] ?? [];
  if (!whole) return bare.includes(BARE_FOOT) ? 'cut' : 'none';
  // A reply may quote the same one again.
  if (found.some(([other]) => other !== whole)) return 'several';
  if (Number(version) > VERSION) return 'newer';
  if (!foot) return 'cut';
  try {
    return unpack(body);
  } catch {
    return 'damaged';
  }
}
