import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * Decorative: the words beside it, or its button's label, carry the meaning.
 * The set's own component asks whether its font is loaded each time that it mounts, which here it always is.
 */
export function Icon({ name, size = 24, color = Colors.text }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontWeight: 'normal',
    fontStyle: 'normal',
    userSelect: 'none',
  },
});
