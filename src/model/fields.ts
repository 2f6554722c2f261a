import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { durationIn, durationOf, isAmbiguous, MILLISECONDS } from './duration';
import { keyIn } from './key';
import { toPlainNumeral } from './numerals';
import { LONGEST_PULSE_IN_MS, PULSE_MS } from './pins';
import { BEHAVIOURS, BOARD_TYPES, DISPLAY_TYPES, PIN_MODES, START_UPS } from './types';

export const LIMITS = {
  name: 40,
  label: 24,
  word: 12,
  vRef: { min: 0.1, max: 60 },
  windowSize: { min: 10, max: 300 },
  pollMs: { min: 100, max: 5000 },
};

// In code units; no emoji is longer. This lets a huge text be refused without counting its characters.
const LONGEST_CHARACTER = 32;
// Text that draws nothing. The last three are a pasted picture's placeholder, and the Braille and music blanks.
const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{Mark}\ufffc\u2800\u{1d159}]*$/u;

function optionalText(what: string, max: number) {
  return z
    .string()
    .transform((typed) => typed.replace(/\s+/g, ' ').trim())
    .transform((value) => (INVISIBLE.test(value) ? '' : value))
    .refine(
      (value) => value.length <= max * LONGEST_CHARACTER && countGraphemes(value) <= max,
      `Too long: a ${what} has ${max} characters at most.`,
    );
}

const text = (what: string, max: number) => optionalText(what, max).refine(Boolean, `Enter a ${what}.`);

interface NumberRule {
  min: number;
  max: number;
  unit: string;
  /** The unit as people may type it after the number. */
  typedUnit: RegExp;
  isWhole: boolean;
  example: string;
}

function number({ min, max, unit, typedUnit, isWhole, example }: NumberRule) {
  const shape = isWhole ? /^[+-]?(\d+|[1-9]\d{0,2}([.\s']\d{3})+)$/ : /^[+-]?(\d+\.?\d*|\.\d+)$/;
  const outOfRange = `Out of range: enter ${min} to ${max} ${unit}.`;
  return (
    z
      .string()
      .transform((typed) => toPlainNumeral(typed).replace(typedUnit, '').trim())
      .pipe(z.string().regex(shape, `Enter a ${isWhole ? 'whole ' : ''}number, such as ${example}.`))
      // In a whole number a separator can only group thousands.
      .transform((numeral) => Number(isWhole ? numeral.replace(/[.\s']/g, '') : numeral))
      .refine((value) => value >= min && value <= max, outOfRange)
  );
}

/** The board keeps whole milliseconds, or for a long Pulse whole seconds. */
export const roundedPulseMs = (ms: number) =>
  ms > LONGEST_PULSE_IN_MS ? 1000 * Math.round(ms / 1000) : Math.round(ms);

const pulseLength = z
  .string()
  .refine((typed) => !isAmbiguous(typed), 'Thousands, or a fraction? Write it as 3600 or as 3.6.')
  .transform(durationIn)
  .pipe(z.number('Enter a time, such as 0.5 s, 10 min or 1.5 h.'))
  .refine(
    (ms) => ms >= PULSE_MS.min && ms <= PULSE_MS.max,
    `Out of range: enter ${durationOf(PULSE_MS.min)} to ${durationOf(PULSE_MS.max)}.`,
  )
  .transform(roundedPulseMs);

export const nameForm = z.object({ name: text('name', LIMITS.name) });

export const boardForm = nameForm.extend({ boardType: z.enum(BOARD_TYPES), autoConnect: z.boolean() });

export const keyForm = z.object({
  key: z.string().transform((typed, context) => {
    const key = keyIn(typed);
    if (key) return key;
    context.addIssue(
      typed.trim() ? 'There is a typing slip. Compare each group with the key.' : 'Enter the key.',
    );
    return z.NEVER;
  }),
});

export const pinForm = z.object({
  label: text('label', LIMITS.label),
  mode: z.enum(PIN_MODES),
  pullUp: z.boolean(),
  activeLow: z.boolean(),
  failSafe: z.boolean(),
  behaviour: z.enum(BEHAVIOURS),
  pulseMs: pulseLength,
  startUp: z.enum(START_UPS),
  activeWord: optionalText('word', LIMITS.word),
  idleWord: optionalText('word', LIMITS.word),
  displayType: z.enum(DISPLAY_TYPES).nullable(),
  vRef: number({ ...LIMITS.vRef, unit: 'V', typedUnit: /(v|volts?|в|ｖ)$/i, isWhole: false, example: '3.3' }),
  windowSize: number({
    ...LIMITS.windowSize,
    unit: 'samples',
    typedUnit: /samples?$/i,
    isWhole: true,
    example: '60',
  }),
});

export const pollInterval = number({
  ...LIMITS.pollMs,
  unit: 'ms',
  typedUnit: new RegExp(`(${MILLISECONDS}|ｍｓ)$`, 'i'),
  isWhole: true,
  example: '500',
});

export type TypedPin = z.input<typeof pinForm>;
export type PinEdits = z.output<typeof pinForm>;
