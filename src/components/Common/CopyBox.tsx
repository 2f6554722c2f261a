import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { useCopy } from '../../hooks/useCopy';
import { TextAction } from './Actions';
import { Text } from './Text';

/** Text with Copy beside it, and any further actions. */
export function CopyBox({ text, children }: { text: string; children?: ReactNode }) {
  const copy = useCopy();
  return (
    <View style={styles.box}>
      <Text variant="code" selectable style={[styles.text, { color: Colors.text }]}>
        {text}
      </Text>
      <TextAction label="Copy" onPress={() => copy(text)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Space.medium,
    paddingRight: Space.tiny,
    borderRadius: 8,
    backgroundColor: Colors.ground,
  },
  text: { flex: 1, paddingVertical: Space.small },
});
