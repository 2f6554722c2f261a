import { customText } from 'react-native-paper';
import type { TextVariant } from '../../constants/Theme';

/** Paper's text, typed for the theme's own variants. */
export const Text = customText<TextVariant>();
