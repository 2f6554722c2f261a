import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';

export function WaitingRows({ count }: { count: number }) {
  return (
    <View accessible role="progressbar" aria-label="Scanning">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[Surfaces.row, styles.row]}>
          <View style={[styles.shape, styles.icon]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.short]} />
            <View style={[styles.shape, styles.long]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: Space.large, gap: Space.medium },
  shape: { height: 14, borderRadius: 12, backgroundColor: Colors.ground },
  icon: { width: 24, height: 24 },
  lines: { flex: 1, gap: Space.small },
  short: { width: '40%' },
  long: { width: '65%' },
});
