import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { READING_WIDTH, Space } from '../../constants/Layout';

/** Holds a screen's main action below its content, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Space.small + bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: Space.small,
    borderTopWidth: 1,
    borderColor: Colors.rule,
    backgroundColor: Colors.surface,
  },
  content: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: Space.large },
});
