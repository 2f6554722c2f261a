import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { Words } from '../Common/Words';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  titleOf(option: Value): string;
  value: Value | null;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({ label, options, titleOf, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={titleOf(option)}
            aria-checked={isChosen}
            onPress={() => !isChosen && onChange(option)}
            style={[Surfaces.row, styles.option, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              size={20}
              color={isChosen ? Colors.control : Colors.muted}
            />
            <Words>{titleOf(option)}</Words>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.small },
  option: {
    paddingLeft: Space.medium,
    paddingRight: Space.large,
    borderRadius: 22,
    backgroundColor: Colors.ground,
  },
  chosen: { backgroundColor: Colors.controlTint },
});
