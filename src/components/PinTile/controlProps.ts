import type { PinConfig } from '../../model/types';

export interface ControlProps {
  pin: PinConfig;
  /** Null if there is none yet. */
  value: number | null;
  /** False while the control is greyed out. */
  isLive: boolean;
  isUnknown: boolean;
  onRequest(value: number): void;
}

export const NO_VALUE = '–';
