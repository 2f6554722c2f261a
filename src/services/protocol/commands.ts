import { LONGEST_PULSE_IN_MS } from '../../model/pins';
import type { PinMode, PinSetup } from '../../model/types';
import type { Secrets } from './lock';

export type Command =
  | { verb: 'C' | 'B' | 'X' }
  | { verb: 'R' | 'N' | 'T'; pinKey: string }
  /** Off: that pin, or all. */
  | { verb: 'Q'; pinKey?: string }
  /** An identity or a key to take, or the proof for removing the key. */
  | { verb: 'I' | 'L' | 'Y'; hex?: string }
  | { verb: 'F'; key: string; secrets: Secrets }
  | { verb: 'G'; epoch: number; phone?: number }
  | { verb: 'U'; pinKey: string; code: number }
  | { verb: 'P'; pinKey: string; ms: number; serial: number }
  | { verb: 'M'; pinKey: string; mode: PinMode }
  | { verb: 'O'; pinKey: string; value: number }
  | { verb: 'W'; pinKey: string; mode: PinMode; value: number };

export const MODE_LETTERS: Record<PinMode, string> = {
  OUTPUT: 'O',
  PWM: 'P',
  SERVO: 'S',
  INPUT: 'I',
  ANALOG: 'A',
};

export const OPTION = { pullUp: 1, muted: 2, failSafe: 4, offIsHigh: 8, startsAtLast: 16 } as const;

export function encodeCommand(command: Command): string {
  switch (command.verb) {
    case 'R':
    case 'N':
    case 'T':
    case 'Q':
      return command.pinKey ? `${command.verb},${command.pinKey}` : command.verb;
    case 'I':
    case 'L':
    case 'Y':
      return command.hex ? `${command.verb},${command.hex}` : command.verb;
    case 'F':
      return `F,${command.secrets.proof}`;
    case 'G':
      return command.phone ? `G,${command.epoch},${command.phone}` : `G,${command.epoch}`;
    case 'U':
      return `U,${command.pinKey},${command.code.toString(16).toUpperCase()}`;
    case 'P':
      return `P,${command.pinKey},${command.ms > LONGEST_PULSE_IN_MS ? 'S' : command.ms},${command.serial}`;
    case 'M':
      return `M,${command.pinKey},${MODE_LETTERS[command.mode]}`;
    case 'W':
    case 'O':
      return `${command.verb},${command.pinKey},${command.value}`;
    default:
      return command.verb;
  }
}

export function optionsOf(
  { mode, pullUp, activeLow, failSafe, startUp }: PinSetup,
  isMuted: boolean,
): number {
  if (mode === 'INPUT') return (pullUp ? OPTION.pullUp : 0) | (isMuted ? OPTION.muted : 0);
  return (
    (failSafe ? OPTION.failSafe : 0) |
    (activeLow ? OPTION.offIsHigh : 0) |
    (startUp === 'LAST' ? OPTION.startsAtLast : 0)
  );
}
