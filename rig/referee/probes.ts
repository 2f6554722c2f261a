import type { Chip } from '../chip/chip';

/** The one PWM pin whose value the referee can follow, in an Uno's timer registers. */
export const REFEREED_PWM_PIN = 'D3';

const TCCR2A = 0xb0;
const COM2B1 = 0x20;
const OCR2B = 0xb4;

export function levelOf(chip: Chip, pinKey: string): number | null {
  const drive = chip.drive(pinKey);
  return drive === 'high' ? 1 : drive === 'low' ? 0 : null;
}

/** At 0 and 255 the timer is disconnected, and the pin is a plain output. */
export function dutyOf(chip: Chip): number | null {
  const data = chip.core?.cpu.data;
  const level = levelOf(chip, REFEREED_PWM_PIN);
  if (!data || level === null) return null;
  return (data[TCCR2A] ?? 0) & COM2B1 ? (data[OCR2B] ?? 0) : 255 * level;
}
