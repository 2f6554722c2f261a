import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Text } from './Text';

/** The grey heading above a list. */
export function Band({ action, children }: { action?: ReactNode; children: string }) {
  return (
    <View style={[Surfaces.row, styles.band]}>
      <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
        {children}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: Colors.ground, paddingLeft: Space.large, paddingRight: Space.small },
  title: { flex: 1, fontSize: 14, paddingVertical: Space.medium },
});
