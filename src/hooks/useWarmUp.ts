import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Dialog, Snackbar, TextInput } from 'react-native-paper';
import { Svg } from 'react-native-svg';
import { z } from 'zod';
import { PinControl } from '../components/PinTile/PinControl';
import { pinForm } from '../model/fields';

const FIRST_DELAY_MS = 300;
const GAP_MS = 30;

// The bundler loads a module where one of its names is first used, so each of these loads what it names.
// They are in the order in which a user comes to need them.
const LOADS: (() => unknown)[] = [
  () => [Gesture, GestureDetector],
  () => Gesture.LongPress(),
  () => Svg,
  () => FlashList,
  () => PinControl,
  () => z.string(),
  () => pinForm,
  // Its first run costs several times a later one, and would otherwise fall on Save.
  () => pinForm.safeParse({ label: 'é' }),
  () => [useForm, zodResolver],
  () => [TextInput, Dialog, Snackbar],
  () => import('../components/LayoutEditor/LiftedTile'),
];

/** Loads the large libraries after the first screen, a task each, so that no tap has to wait for several. */
export function useWarmUp(isFirstScreenShown: boolean): void {
  useEffect(() => {
    if (!isFirstScreenShown) return;
    const waiting = [...LOADS];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const loadNext = () => {
      waiting.shift()?.();
      if (waiting.length > 0) timer = setTimeout(loadNext, GAP_MS);
    };
    // Counted from the frame: on a slow device the first render alone outlasts the delay.
    const frame = requestAnimationFrame(() => (timer = setTimeout(loadNext, FIRST_DELAY_MS)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isFirstScreenShown]);
}
