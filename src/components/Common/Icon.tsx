import { StyleSheet, Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { GLYPHS, ICON_FONT } from '../../constants/Glyphs';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 24, color = Colors.text }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {GLYPHS[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: {
    fontFamily: ICON_FONT,
    fontWeight: 'normal',
    fontStyle: 'normal',
    userSelect: 'none',
  },
});
