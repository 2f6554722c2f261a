import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Text } from '../Common/Text';
import type { Topic } from './topics';

export function Points({ topic: { points, isOrdered } }: { topic: Topic }) {
  return points.map((point, index) => (
    <View key={point} style={styles.point}>
      <Text variant="strong" style={{ color: Colors.control }}>
        {isOrdered ? index + 1 : '•'}
      </Text>
      <Text style={Surfaces.fill}>{point}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: Space.medium },
});
