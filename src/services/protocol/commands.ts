import type { PinMode, PinSetup } from '../../model/types';

export type Command =
  | { verb: 'C' | 'B' | 'X' }
  | { verb: 'R'; pinKey: string }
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

export const OPTION = { pullUp: 1, muted: 2, failSafe: 4, offIsHigh: 8 } as const;

export function encodeCommand(command: Command): string {
  switch (command.verb) {
    case 'R':
      return `R,${command.pinKey}`;
    case 'M':
      return `M,${command.pinKey},${MODE_LETTERS[command.mode]}`;
    case 'W':
    case 'O':
      return `${command.verb},${command.pinKey},${command.value}`;
    default:
      return command.verb;
  }
}

export function optionsOf({ mode, visible, pullUp, activeLow, failSafe }: PinSetup): number {
  if (mode === 'INPUT') return (pullUp ? OPTION.pullUp : 0) | (visible ? 0 : OPTION.muted);
  // The board needs the off level only to reach it on its own.
  return failSafe ? OPTION.failSafe | (activeLow ? OPTION.offIsHigh : 0) : 0;
}
