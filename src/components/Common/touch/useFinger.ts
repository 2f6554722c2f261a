import { useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { Finger, type FingerHandlers } from './finger';
import { ScrollArea, ScrollAreaContext } from './scrollArea';

const NEVER = 1e9;

// Android reports a later finger with the number that stands for a key.
const pointerOf = (reported: PointerType) => (Platform.OS === 'android' ? PointerType.TOUCH : reported);

const IS_WEB = Platform.OS === 'web';

/**
 * It only watches: a gesture that became active would cancel the other fingers' touches.
 * On a phone it is a Pan, since a LongPress fails when a second finger lands, and only a worklet can end a Manual.
 * In a browser it is a Manual, since a Pan there reports no move outside its view.
 */
const gestureOf = (finger: Finger, name: string) =>
  (IS_WEB ? Gesture.Manual() : Gesture.Pan().minDistance(NEVER))
    .runOnJS(true)
    .onTouchesDown((event) => finger.down(event.changedTouches, pointerOf(event.pointerType)))
    .onTouchesMove((event) => finger.move(event.changedTouches))
    .onTouchesUp((event, gesture) => {
      finger.up(event.changedTouches);
      if (IS_WEB && event.numberOfTouches === 0) gesture.fail();
    })
    .onTouchesCancelled(() => finger.cancel())
    .onFinalize(() => finger.cancel())
    .withTestId(name);

/** Gives a control a finger of its own, where React Native has one responder for the whole app. */
export function useFinger(name: string, handlers: FingerHandlers | null, endsOutside = false) {
  const area = useContext(ScrollAreaContext);
  const [isPressed, setIsPressed] = useState(false);
  const [finger] = useState(() => new Finger(area ?? new ScrollArea(), setIsPressed));
  const gesture = useMemo(
    () => gestureOf(finger, name).shouldCancelWhenOutside(endsOutside),
    [finger, name, endsOutside],
  );
  useLayoutEffect(() => finger.setHandlers(handlers));
  useEffect(() => () => finger.cancel(), [finger]);
  return { finger, gesture, isPressed };
}
