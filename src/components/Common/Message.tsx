import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { READING_WIDTH, Space } from '../../constants/Layout';
import { useIsShort } from '../../hooks/useIsShort';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

/** Stands in for a screen's content, and says what to do next. */
export function Message({ icon, title, text, children }: Props) {
  const isShort = useIsShort();
  return (
    <View style={[styles.message, isShort && styles.short]}>
      {!isShort && <Icon name={icon} size={64} color={Colors.control} />}
      <Text variant="title" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Text style={[styles.centred, { color: Colors.muted }]}>{text}</Text>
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
  short: { maxWidth: READING_WIDTH, paddingVertical: 0 },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: Space.small, marginTop: Space.small },
});
