import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { MONO_FONT } from '../constants/Theme';

void preventAutoHideAsync();

/** Loads the fonts behind the splash screen. The app opens without them if they fail. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({ [MONO_FONT]: SpaceMono_400Regular, ...MaterialCommunityIcons.font });
  const isDone = isLoaded || error !== null;
  useEffect(() => {
    if (isDone) void hideAsync();
  }, [isDone]);
  return isDone;
}
