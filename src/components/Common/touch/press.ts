import type { GestureResponderEvent } from 'react-native';

interface PressData {
  pageX?: number;
  pageY?: number;
  /** A browser's count of the pointer's clicks. */
  detail?: number;
}

/** Where a finger or a mouse made that press. One from a key or a screen reader has no spot. */
export function spotOf(press?: { nativeEvent?: PressData }): { x: number; y: number } | null {
  const { pageX: x, pageY: y, detail } = press?.nativeEvent ?? {};
  return x === undefined || y === undefined || detail === 0 ? null : { x, y };
}

/** A screen reader's press, or a hardware key's on Android: the kinds that Gesture Handler does not see. */
export const isBareClick = (press: GestureResponderEvent) => press.type !== 'keyup' && !spotOf(press);
