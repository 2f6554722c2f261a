import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Surfaces } from '../../constants/Layout';

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={Surfaces.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
