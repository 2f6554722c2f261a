import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';
import { Colors } from './Colors';

export const MONO_FONT = 'SpaceMono';

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 2,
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
