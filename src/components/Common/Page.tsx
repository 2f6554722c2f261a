import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH, Space } from '../../constants/Layout';

/** A scrolling column of sections, under an optional block of full width. */
export function Page({ top, children }: { top?: ReactNode; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom }}>
      {top}
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    padding: Space.large,
    gap: Space.huge,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
});
