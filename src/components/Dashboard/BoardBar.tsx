import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useHasOneBar } from '../../hooks/useIsShort';
import { GoBack } from '../Common/HeaderActions';
import { Text } from '../Common/Text';
import { StateStrip } from './StateStrip';

const STRIP_SHARE = 0.55;
const RIM = 2;

interface Props extends ComponentProps<typeof StateStrip> {
  title: string;
  actions: ReactNode;
}

/** The state strip. On a phone's side it shares its row with the header, which the navigator then leaves out. */
export function BoardBar({ title, actions, ...strip }: Props) {
  const { top } = useSafeAreaInsets();
  if (!useHasOneBar()) return <StateStrip {...strip} />;
  return (
    <View style={[styles.bar, { paddingTop: top + RIM }]}>
      <GoBack />
      <Text
        variant="strong"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={[Surfaces.fill, { color: Colors.onHeader }]}
      >
        {title}
      </Text>
      <View style={styles.strip}>
        <StateStrip {...strip} across={strip.across * STRIP_SHARE} />
      </View>
      {/* In the corner, where a form has Save: a second tap there must not be All off. */}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: RIM, backgroundColor: Colors.header },
  strip: {
    width: `${100 * STRIP_SHARE}%`,
    marginHorizontal: Space.small,
    borderRadius: 16,
    overflow: 'hidden',
  },
});
