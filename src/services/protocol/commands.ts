import type { PinMode, PinSetup } from '../../model/types';

export type Command =
  | { verb: 'C' | 'B' | 'X' }
  | { verb: 'R' | 'N'; pinKey: string }
  /** Off: that pin, or all. */
  | { verb: 'Q'; pinKey?: string }
  /** An identity to take, a proof, or a key. */
  | { verb: 'I' | 'F' | 'L'; hex?: string }
  | { verb: 'G'; proposal: number }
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
    case 'Q':
      return command.pinKey ? `${command.verb},${command.pinKey}` : command.verb;
    case 'I':
    case 'F':
    case 'L':
      return command.hex ? `${command.verb},${command.hex}` : command.verb;
    case 'G':
      return `G,${command.proposal}`;
    case 'P':
      return `P,${command.pinKey},${command.ms},${command.serial}`;
    case 'M':
      return `M,${command.pinKey},${MODE_LETTERS[command.mode]}`;
    case 'W':
    case 'O':
      return `${command.verb},${command.pinKey},${command.value}`;
    default:
      return command.verb;
  }
}

export function optionsOf({ mode, visible, pullUp, activeLow, failSafe, startUp }: PinSetup): number {
  if (mode === 'INPUT') return (pullUp ? OPTION.pullUp : 0) | (visible ? 0 : OPTION.muted);
  return (
    (failSafe ? OPTION.failSafe : 0) |
    (activeLow ? OPTION.offIsHigh : 0) |
    (startUp === 'LAST' ? OPTION.startsAtLast : 0)
  );
}
