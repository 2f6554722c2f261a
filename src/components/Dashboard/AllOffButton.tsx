import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Touchable } from '../Common/Touchable';
import { Text } from '../Common/Text';

/** Acts as the finger lands, so a hurried press that slides off still counts. */
export function AllOffButton({ onPress }: { onPress(): void }) {
  return (
    <Touchable aria-label="All off" onPress={onPress} onLand={onPress} style={styles.button}>
      <Text variant="strong" style={{ color: Colors.surface }}>
        All off
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingHorizontal: Space.medium,
    borderRadius: 12,
    backgroundColor: Colors.error,
  },
});
