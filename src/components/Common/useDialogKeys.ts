import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, Paper's dialog already holds the screen reader and answers Back. */
export function useDialogKeys(_dialog: RefObject<View | null>, _onCancel: () => void): void {}
