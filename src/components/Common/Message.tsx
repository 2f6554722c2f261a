import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** Stands in for a screen's content, and says what to do next. */
export function Message({ icon, title, text, children }: Props) {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={64} color={Colors.control} />
      <Words kind="title" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Words>
      <Words color={Colors.muted} style={styles.centred}>
        {text}
      </Words>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 420,
    gap: Space.medium,
    padding: Space.huge,
  },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: Space.small, marginTop: Space.small },
});
