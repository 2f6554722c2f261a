import { StyleSheet, Text, type TextProps } from 'react-native';
import { Colors } from '../../constants/Colors';
import { MONO_FONT } from '../../constants/Theme';

interface Props extends TextProps {
  kind?: Exclude<keyof typeof styles, 'base'>;
  color?: string;
}

export function Words({ kind = 'body', color, style, ...props }: Props) {
  return <Text style={[styles.base, styles[kind], color !== undefined && { color }, style]} {...props} />;
}

const styles = StyleSheet.create({
  base: { color: Colors.text, flexShrink: 1, minWidth: 0 },
  body: { fontSize: 16 },
  strong: { fontSize: 16, fontWeight: '700' },
  title: { fontSize: 19, fontWeight: '700' },
  note: { fontSize: 13, color: Colors.muted },
  code: { fontSize: 13, color: Colors.muted, fontFamily: MONO_FONT },
  state: { fontSize: 20, fontWeight: '500' },
  reading: { fontSize: 20, fontFamily: MONO_FONT },
});
