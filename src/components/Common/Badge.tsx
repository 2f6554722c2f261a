import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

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
      <Words kind="note" color={color}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: Space.tiny },
});
