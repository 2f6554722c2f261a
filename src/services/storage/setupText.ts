// A board's set-up as a text to hand on. docs/architecture.md gives the format.
import { base32crockford } from '@scure/base';
import crc32 from 'crc/calculators/crc32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { nameForm, pinForm, roundedPulseMs } from '../../model/fields';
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
const BARE_HEAD = 'PINCONTROLSETUPVERSION';
const BARE_FOOT = 'ENDOFSETUP';
const BARE_SETUP = new RegExp(`${BARE_HEAD}(\\d+)FOLLOWS(.*?)(${BARE_FOOT}|(?=${BARE_HEAD})|$)`, 'g');

export type PasteProblem = 'none' | 'several' | 'tooLong' | 'cut' | 'damaged' | 'newer';

const { label, activeWord } = pinForm.shape;
const setupRecord = nameForm.extend({
  boardType: z.enum(BOARD_TYPES),
  key: keyRecord.nullable(),
  pins: z.array(
    pinRecord.extend({
      label: label.optional(),
      pulseMs: pinRecord.shape.pulseMs.refine((ms) => ms === roundedPulseMs(ms)),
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

function unpack(body: string): SharedSetup | 'damaged' {
  try {
    const packed = base32crockford.decode(body.slice(0, -CHECK_DIGITS));
    if (checkOf(packed) !== body.slice(-CHECK_DIGITS)) return 'damaged';
    const json = strFromU8(inflateSync(packed, { out: new Uint8Array(LONGEST_UNPACKED) }));
    const { pins, ...board } = setupRecord.parse(JSON.parse(json));
    return { ...board, pins: pinsOfRecords(pins, board.boardType, '').map((pin) => editedPin(pin, {})) };
  } catch {
    return 'damaged';
  }
}

export function setupIn(text: string): SharedSetup | PasteProblem {
  if (text.length > LONGEST_BYTES || strToU8(text).length > LONGEST_BYTES) return 'tooLong';
  const bare = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  // A mail may quote the set-up again, whole or in part.
  const found = [...bare.matchAll(BARE_SETUP)].map(([, version, body = '', foot]) => {
    if (Number(version) > VERSION) return 'newer';
    return foot ? unpack(body) : 'cut';
  });
  const whole = found.filter((setup) => typeof setup !== 'string');
  if (new Set(whole.map((setup) => JSON.stringify(setup))).size > 1) return 'several';
  return whole[0] ?? found.at(-1) ?? (bare.includes(BARE_FOOT) ? 'cut' : 'none');
}
