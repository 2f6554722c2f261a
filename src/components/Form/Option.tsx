import { StyleSheet, View, type ViewProps } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { Text } from '../Common/Text';

const MARKS = {
  radio: { chosen: 'radiobox-marked', blank: 'radiobox-blank' },
  checkbox: { chosen: 'checkbox-marked', blank: 'checkbox-blank-outline' },
} as const;

interface Props {
  role: keyof typeof MARKS;
  title: string;
  /** With a note, the option takes a row of its own. */
  note?: string;
  /** A word beside the title. */
  tag?: string;
  isChosen: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Option({ title, note, tag, isChosen, ...props }: Props) {
  return (
    <Touchable
      {...props}
      aria-label={title}
      accessibilityHint={note ?? tag}
      aria-checked={isChosen}
      style={[Surfaces.row, styles.option, note !== undefined && styles.wide, isChosen && styles.chosen]}
    >
      <Icon
        name={MARKS[props.role][isChosen ? 'chosen' : 'blank']}
        size={20}
        color={props.disabled ? Colors.inactive : isChosen ? Colors.control : Colors.muted}
      />
      <View style={styles.words}>
        <Text style={{ color: props.disabled ? Colors.muted : Colors.text }}>{title}</Text>
        {note !== undefined && <Text variant="note">{note}</Text>}
      </View>
      {tag !== undefined && (
        <Text variant="note" style={styles.tag}>
          {tag}
        </Text>
      )}
    </Touchable>
  );
}

export const OptionGroup = (props: ViewProps) => <View {...props} style={styles.group} />;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.small },
  option: {
    maxWidth: '100%',
    justifyContent: 'flex-start',
    paddingLeft: Space.medium,
    paddingRight: Space.large,
    borderRadius: 22,
    backgroundColor: Colors.ground,
  },
  wide: { width: '100%', paddingVertical: Space.small, borderRadius: 16 },
  words: { flexShrink: 1 },
  tag: { flexShrink: 0 },
  chosen: { backgroundColor: Colors.controlTint },
});
