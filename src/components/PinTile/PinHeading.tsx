import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../constants/Layout';
import { Text } from '../Common/Text';
import { fittedSize } from './fittedSize';

const LABEL_SIZE = 16;

interface Props {
  pinKey: string;
  label: string;
  kind: string;
  options: string[];
  room: number;
}

/** The label has the tile's whole width, under a line that leaves the corner to a button. */
export function PinHeading({ pinKey, label, kind, options, room }: Props) {
  const parts = [...(label === pinKey ? [] : [pinKey]), kind, ...options];
  return (
    <>
      {/* One text each, so that no line breaks at the hyphen of Fail-safe. */}
      <View style={styles.facts}>
        {parts.map((part, index) => (
          <Text key={part} variant="caption" style={styles.fact}>
            {index < parts.length - 1 ? `${part} ·` : part}
          </Text>
        ))}
      </View>
      <Text variant="strong" style={[styles.label, { fontSize: fittedSize(label, room, LABEL_SIZE) }]}>
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, marginRight: TOUCH_SIZE / 2 },
  fact: { lineHeight: 18 },
  // It takes the spare height, so that the controls of a row stand level.
  label: { flexGrow: 1, lineHeight: 20 },
});
