import type { PinConfig } from '../../model/types';

export interface ControlProps {
  pin: PinConfig;
  /** Null if there is none yet. */
  value: number | null;
  /** False while the control is greyed out. */
  isLive: boolean;
  isUnknown: boolean;
  /** The board has taken the last request. */
  isSettled: boolean;
  /** A request is on its way, or a pulse is running. */
  isBusy: boolean;
  /** Something other than a gesture has changed the pin, or may have. */
  isOverruled: boolean;
  /** Inside the tile, in points of the user's text size. */
  room: number;
  onRequest(value: number): void;
}

export const NO_VALUE = '–';
