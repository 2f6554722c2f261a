import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Dialog, Snackbar, TextInput } from 'react-native-paper';
import { Svg } from 'react-native-svg';
import { z } from 'zod';
import { DockedCallout } from '../components/Common/Callout';
import { Identity } from '../components/Common/Identity';
import { Toggle } from '../components/Common/Toggle';
import { AllOffButton } from '../components/Dashboard/AllOffButton';
import { PinGrid } from '../components/Dashboard/PinGrid';
import { StateStrip } from '../components/Dashboard/StateStrip';
import { LayoutEditor } from '../components/LayoutEditor';
import { Cell } from '../components/LayoutEditor/Cell';
import { DragHandle } from '../components/LayoutEditor/DragHandle';
import { LayoutTile } from '../components/LayoutEditor/LayoutTile';
import { PinTile } from '../components/PinTile';
import { Chart } from '../components/PinTile/AnalogDrawings';
import { PinControl } from '../components/PinTile/PinControl';
import { PinHeading } from '../components/PinTile/PinHeading';
import { TileFace } from '../components/PinTile/TileFace';
import { pinForm } from '../model/fields';
import { typedPinOf } from '../model/pinEdits';
import { defaultPins } from '../model/pins';
import { EditLayoutScreen } from '../screens/EditLayoutScreen';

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
  // A module that adds styles makes a browser go over all of them again.
  () => [StateStrip, AllOffButton, PinGrid, Identity, DockedCallout],
  () => [PinTile, TileFace, PinHeading, Toggle, Chart],
  () => z.string(),
  () => pinForm,
  // Its first runs cost several times a later one, and would otherwise fall on Save.
  () =>
    defaultPins({ id: '', boardType: 'UNO', abilities: null }).map((pin) =>
      pinForm.safeParseAsync(typedPinOf(pin)),
    ),
  () => [useForm, zodResolver],
  () => [TextInput, Dialog, Snackbar],
  () => [EditLayoutScreen, LayoutEditor, Cell, LayoutTile, DragHandle, Gesture.Pan()],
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
