import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { Text } from '../Common/Text';
import { Points } from './Points';
import type { Topic } from './topics';

export function FoldedTopic({ topic }: { topic: Topic }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.fold}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={Surfaces.row}>
        <Text style={styles.title}>{topic.title}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={Colors.muted} />
      </Touchable>
      {isOpen && (
        <View style={styles.points}>
          <Points topic={topic} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { paddingHorizontal: Space.medium, borderRadius: 8, backgroundColor: Colors.ground },
  title: { flex: 1, paddingVertical: Space.small },
  points: { gap: Space.medium, paddingBottom: Space.medium },
});
