import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ICON_FONT } from '../constants/Glyphs';
import { MONO_FONT } from '../constants/Theme';

const FONTS = { [MONO_FONT]: SpaceMono_400Regular, [ICON_FONT]: iconFont };

let loading: Promise<unknown> | undefined;
let hasEnded = false;

/** Called first of all, so that the files are read while the rest of the app starts. */
export function startLoadingFonts(): Promise<unknown> {
  if (loading) return loading;
  void preventAutoHideAsync();
  // The app opens without them if they fail.
  loading = loadAsync(FONTS)
    .catch(() => {})
    .then(() => (hasEnded = true));
  return loading;
}

/** Whether their loading has ended. The splash screen stays until it has. */
export function useBundledFonts(): boolean {
  const [isDone, setIsDone] = useState(hasEnded);
  useEffect(() => {
    if (isDone) void hideAsync();
    else void startLoadingFonts().then(() => setIsDone(true));
  }, [isDone]);
  return isDone;
}
