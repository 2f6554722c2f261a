import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, TOUCH_SIZE } from '../../constants/Layout';
import { useIsShort } from '../../hooks/useIsShort';
import { Text } from './Text';

const HEIGHT = 52;

interface Props {
  title: string;
  left?(): ReactNode;
  right?(props: object): ReactNode;
}

/** The red header. The stack's own renders again for every open screen at each change of screen. */
export const TitleBar = memo(function TitleBar({ title, left, right }: Props) {
  const insets = useSafeAreaInsets();
  const height = (useIsShort() ? TOUCH_SIZE : HEIGHT) + insets.top;
  return (
    <View
      style={[
        styles.bar,
        { minHeight: height, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.left}>{left?.()}</View>
      <Text variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <View style={styles.right}>{right?.({})}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: Colors.header },
  title: { fontSize: 18, color: Colors.onHeader },
  left: { flex: 1, alignItems: 'flex-start', paddingLeft: Space.tiny },
  right: { flex: 1, alignItems: 'flex-end', paddingRight: Space.tiny },
});
