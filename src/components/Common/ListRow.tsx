import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { useRaiseShield, useShielded } from './touch/TapShield';
import { Touchable } from './Touchable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What a screen reader says for the whole row. */
  label: string;
  /** Just before the chevron. */
  aside?: ReactNode;
  /** A button of its own, which takes the chevron's place. */
  button?: ReactNode;
  onPress(): void;
  onLongPress?(): void;
  children: ReactNode;
}

export function ListRow({ icon, title, label, aside, button, onPress, onLongPress, children }: Props) {
  // The lift that ends a long press would land on whatever that press has opened.
  const raiseShield = useRaiseShield();
  const wasLong = useRef(false);
  const longPress = onLongPress && {
    onPressIn: () => (wasLong.current = false),
    onLongPress: () => {
      wasLong.current = true;
      onLongPress();
    },
    onPressOut: (lift: GestureResponderEvent) => wasLong.current && raiseShield(lift),
  };
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        style={[Surfaces.row, styles.main]}
        onPress={useShielded(onPress)}
        {...longPress}
      >
        <Icon name={icon} />
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {children}
        </View>
        {aside}
        {!button && <Icon name="chevron-right" />}
      </Touchable>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: Space.small,
    borderBottomWidth: 1,
    borderColor: Colors.ground,
  },
  main: { flex: 1, paddingLeft: Space.large, paddingVertical: Space.medium },
  text: { flex: 1, gap: 2, marginLeft: Space.tiny },
});
