import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Words } from './Words';

/** The grey heading above a list. */
export function Band({ children }: { children: string }) {
  return (
    <View style={styles.band}>
      <Words kind="strong" role="heading" aria-level={2} style={styles.title}>
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: Colors.ground, paddingHorizontal: Space.large, paddingVertical: Space.medium },
  title: { fontSize: 14 },
});
