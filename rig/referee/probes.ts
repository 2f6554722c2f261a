import type { PinSetup } from '../../src/model/types';
import type { Chip } from '../chip/chip';
import type { EmulatedClock } from '../emulatedClock';
import type { Board } from '../rig';
import type { WiredFake } from '../wiredFake';

/** The one PWM pin whose value the referee can follow, in an Uno's timer registers. */
export const REFEREED_PWM_PIN = 'D3';

const TCCR2A = 0xb0;
const COM2B1 = 0x20;
const OCR2B = 0xb4;
const DUTY_LOOK_MS = 2;
const START_UP_MS = 20;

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

/** Tells what a pin drives, at once and whenever that may have changed. `isRestart` covers the stop and the start-up. */
export function probe(
  board: Board | WiredFake,
  clock: EmulatedClock,
  { pinKey, mode }: PinSetup,
  tell: (value: number | null, at: number, isRestart: boolean) => void,
): void {
  if ('fake' in board) {
    const look = () => tell(board.fake.pins.get(pinKey)?.driven ?? null, clock.now(), !board.isRunning);
    board.fake.changes.add(look);
    return look();
  }
  if (mode === 'ANALOG') return;
  if (mode === 'SERVO' || (mode === 'PWM' && pinKey !== REFEREED_PWM_PIN))
    throw new Error(`The referee cannot follow a chip's ${pinKey} as ${mode}`);
  const { chip } = board;
  let startedAt = -Infinity;
  chip.starts.add(() => (startedAt = chip.now));
  const report = (value: number | null) =>
    tell(value, chip.now, !chip.core || chip.now - startedAt <= START_UP_MS);
  // One look may fall between the sketch's writes to two registers.
  const followDuty = (before: number | null) => {
    const duty = dutyOf(chip);
    if (duty === before) report(duty);
    clock.wireAfter(DUTY_LOOK_MS, () => followDuty(duty));
  };
  if (mode === 'PWM') return followDuty(dutyOf(chip));
  chip.changes.add((change) => change.pinKey === pinKey && report(levelOf(chip, pinKey)));
  report(levelOf(chip, pinKey));
}
