import { pinsAfterChange } from '../../model/boardChange';
import { BOARDS } from '../../model/boards';
import type { BoardProfile, PinConfig } from '../../model/types';

const list = (pinKeys: string[]) =>
  pinKeys.length > 6
    ? `${pinKeys.slice(0, 5).join(', ')} and ${pinKeys.length - 5} more`
    : pinKeys.join(', ');

/** Null if the new board type costs no pin and no mode. */
export function typeChangeWarning(pins: PinConfig[], profile: BoardProfile) {
  const { dropped, demoted } = pinsAfterChange(pins, profile);
  const losses = [
    dropped.length > 0 && `These pins will be removed, with their settings: ${list(dropped)}.`,
    demoted.length > 0 && `These have no PWM there, and will become inputs: ${list(demoted)}.`,
  ].filter(Boolean);
  if (losses.length === 0) return null;
  return {
    title: `Change to ${BOARDS[profile.boardType].title}?`,
    text: losses.join('\n\n'),
    verb: 'Change type',
  };
}
