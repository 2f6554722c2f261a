import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Words } from '../Common/Words';
import type { Topic } from './topics';

export function Points({ topic: { points, isOrdered } }: { topic: Topic }) {
  return points.map((point, index) => (
    <View key={point} style={styles.point}>
      <Words kind="strong" color={Colors.control}>
        {isOrdered ? index + 1 : '•'}
      </Words>
      <Words style={Surfaces.fill}>{point}</Words>
    </View>
  ));
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: Space.medium },
});
