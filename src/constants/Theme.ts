import { DefaultTheme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
// Paper's Babel plugin knows the light theme only by this name: MD3LightTheme would bundle all of Paper.
import { DefaultTheme as PaperTheme } from 'react-native-paper';
import { Colors } from './Colors';

export const MONO_FONT = 'SpaceMono';

// Text wraps in a row, where it would otherwise push its neighbours off the screen.
const BODY = { fontSize: 16, flexShrink: 1, minWidth: 0 };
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
  ...PaperTheme,
  roundness: 2,
  fonts: { ...PaperTheme.fonts, ...TEXT_VARIANTS },
  colors: {
    ...PaperTheme.colors,
    primary: Colors.control,
    background: Colors.surface,
    surface: Colors.surface,
    onSurface: Colors.text,
    onSurfaceVariant: Colors.muted,
    outline: Colors.inactive,
    error: Colors.error,
    inverseSurface: Colors.snackbar,
    elevation: { ...PaperTheme.colors.elevation, level3: Colors.surface },
  },
};

export const navigationTheme = {
  ...NavigationTheme,
  colors: {
    ...NavigationTheme.colors,
    primary: Colors.control,
    background: Colors.surface,
    text: Colors.text,
  },
};
