import { DefaultTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MD3LightTheme } from 'react-native-paper';
import { Colors } from './Colors';

export const MONO_FONT = 'SpaceMono';

const BODY = {
  fontSize: 16,
  // Text wraps in a row, where it would otherwise push its neighbours off the screen.
  flexShrink: 1,
  minWidth: 0,
  // Paper would give each text these two as a style of its own, which a browser cannot share.
  color: Colors.text,
  writingDirection: 'ltr',
} as const;
const NOTE = { ...BODY, fontSize: 13, color: Colors.muted };

const TEXT_VARIANTS = StyleSheet.create({
  default: { ...BODY, fontWeight: '400' },
  strong: { ...BODY, fontWeight: '700' },
  title: { ...BODY, fontSize: 19, fontWeight: '700' },
  note: NOTE,
  caption: { ...NOTE, fontSize: 12 },
  code: { ...NOTE, fontFamily: MONO_FONT },
  state: { ...BODY, fontSize: 20, fontWeight: '500' },
  reading: { ...BODY, fontSize: 20, fontFamily: MONO_FONT },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 2,
  fonts: { ...MD3LightTheme.fonts, ...TEXT_VARIANTS },
  colors: {
    ...MD3LightTheme.colors,
    primary: Colors.control,
    background: Colors.surface,
    surface: Colors.surface,
    onSurface: Colors.text,
    onSurfaceVariant: Colors.muted,
    outline: Colors.inactive,
    error: Colors.error,
    inverseSurface: Colors.snackbar,
    elevation: { ...MD3LightTheme.colors.elevation, level3: Colors.surface },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: Colors.control, background: Colors.surface, text: Colors.text },
};
