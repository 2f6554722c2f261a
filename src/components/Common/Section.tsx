import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={Surfaces.row}>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Space.medium },
  rule: { flex: 1, height: 1, backgroundColor: Colors.rule },
});
