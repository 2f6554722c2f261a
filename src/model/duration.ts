// Lengths of time, as people type and read them.
import { toPlainNumeral } from './numerals';
import { LONGEST_PULSE_IN_MS } from './pins';

export const MILLISECONDS = 'ms|msecs?|milliseconds?|мс|毫秒';

const UNITS: [names: string, ms: number][] = [
  [MILLISECONDS, 1],
  ['s|secs?|seconds?|sek|sekunden?|с|сек|секунд[аы]?|秒', 1000],
  ['m|mins?|minutes?|minuten|мин|минут[аы]?|分|分钟', 60_000],
  ['h|hrs?|hours?|std|stunden?|ч|час|часа|часов|小时|時間', 3_600_000],
];

const LONGEST_TEXT = 60;
const PART = /(\d+\.?\d*|\.\d+)\s*(\p{L}+)\.?\s*/gu;
// Nobody means a fraction of a millisecond, so in `1.500 ms` the separator groups thousands.
const GROUPED_MS = new RegExp(`(?<![\\d.])([1-9]\\d{0,2})\\.(?=\\d{3}\\s*(${MILLISECONDS}))`);
const GROUPING_SPACE = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const MAYBE_GROUPED = /(?<![\d.])[1-9]\d{0,2}\.\d{3}(?!\d)/;

const tidied = (typed: string) =>
  toPlainNumeral(typed)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\+/, '')
    .replace(GROUPING_SPACE, '$1')
    .replace(GROUPED_MS, '$1');

/** As in `3,600 s`, where the mark may group thousands. Only a length that needs all three decimals is a fraction. */
export function isAmbiguous(typed: string): boolean {
  const [number] = MAYBE_GROUPED.exec(tidied(typed)) ?? [];
  return number !== undefined && (number.endsWith('0') || durationIn(typed) > LONGEST_PULSE_IN_MS);
}

/** In ms, from parts such as `1 h 30 min`. A number alone is seconds. NaN if it is no length of time. */
export function durationIn(typed: string): number {
  const text = tidied(typed);
  const withUnit = /^[\d.]+$/.test(text) ? `${text}s` : text;
  if (!text || text.length > LONGEST_TEXT || withUnit.replace(PART, '')) return NaN;
  let total = 0;
  for (const [, amount, unit = ''] of withUnit.matchAll(PART))
    total += Number(amount) * (UNITS.find(([names]) => new RegExp(`^(${names})$`).test(unit))?.[1] ?? NaN);
  return total;
}

const partsOf = (seconds: number) => [
  Math.floor(seconds / 3600),
  Math.floor(seconds / 60) % 60,
  seconds % 60,
];

/** Such as `0.5 s` or `1 h 30 min`. */
export function durationOf(ms: number): string {
  if (ms < 120_000) return `${ms / 1000} s`;
  const [hours, minutes, seconds] = partsOf(Math.round(ms / 1000));
  return [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`]
    .filter(Boolean)
    .join(' ');
}

/** Such as `9:59` or `1:30:00`. */
export const countdownOf = (seconds: number) =>
  partsOf(seconds)
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
    .replace(/^(00:)?0?/, '');
