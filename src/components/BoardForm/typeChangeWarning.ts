import { pinsAfterChange } from '../../model/boardChange';
import { BOARDS } from '../../model/boards';
import { listOf } from '../../model/pins';
import type { BoardProfile, PinConfig } from '../../model/types';

/** Null if the new board type costs no pin and no mode. */
export function typeChangeWarning(pins: PinConfig[], profile: BoardProfile) {
  const { dropped, demoted } = pinsAfterChange(pins, profile);
  const losses = [
    dropped.length > 0 && `These pins will be removed, with their settings: ${listOf(dropped)}.`,
    demoted.length > 0 && `These have no PWM there, and will become inputs: ${listOf(demoted)}.`,
  ].filter(Boolean);
  if (losses.length === 0) return null;
  return {
    title: `Change to ${BOARDS[profile.boardType].title}?`,
    text: losses.join('\n\n'),
    verb: 'Change type',
  };
}
