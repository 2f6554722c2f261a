import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  icon: IconName;
  text: string;
  color?: string;
}

/** A state in an icon and words, so that colour is never alone. */
export function Badge({ icon, text, color = Colors.muted }: BadgeProps) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="note" style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: Space.tiny },
});
