import { useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { Finger, type FingerHandlers } from './finger';
import { ScrollArea, ScrollAreaContext } from './scrollArea';

const NEVER = 1e9;

// Android reports a later finger with the number that stands for a key.
const pointerOf = (reported: PointerType) => (Platform.OS === 'android' ? PointerType.TOUCH : reported);

/**
 * It only watches: a gesture that became active would cancel the other fingers' touches.
 * It is a Pan because a LongPress fails when a second finger lands, and a Manual never ends by itself.
 */
const gestureOf = (finger: Finger, name: string) =>
  Gesture.Pan()
    .minDistance(NEVER)
    .runOnJS(true)
    .onTouchesDown((event) => finger.down(event.changedTouches, pointerOf(event.pointerType)))
    .onTouchesMove((event) => finger.move(event.changedTouches))
    .onTouchesUp((event) => finger.up(event.changedTouches))
    .onTouchesCancelled(() => finger.cancel())
    .onFinalize(() => finger.cancel())
    .withTestId(name);

/** Gives a control a finger of its own, where React Native has one responder for the whole app. */
export function useFinger(name: string, handlers: FingerHandlers | null) {
  const area = useContext(ScrollAreaContext);
  const [isPressed, setIsPressed] = useState(false);
  const [finger] = useState(() => new Finger(area ?? new ScrollArea(), setIsPressed));
  const gesture = useMemo(() => gestureOf(finger, name), [finger, name]);
  useLayoutEffect(() => finger.setHandlers(handlers));
  useEffect(() => () => finger.cancel(), [finger]);
  return { finger, gesture, isPressed };
}
