import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { Words } from '../Common/Words';

/** Acts as the finger lands, so a hurried press that slides off still counts. */
export function AllOffButton({ onPress }: { onPress(): void }) {
  return (
    <Touchable
      aria-label="All off"
      onPress={onPress}
      onHold={(isHeld) => isHeld && onPress()}
      style={styles.button}
    >
      <Icon name="power" size={22} color={Colors.surface} />
      <Words kind="strong" color={Colors.surface}>
        All off
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingHorizontal: Space.medium,
    paddingVertical: Space.tiny,
    borderRadius: 12,
    backgroundColor: Colors.error,
  },
});
