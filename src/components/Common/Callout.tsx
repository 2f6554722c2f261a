import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import type { Explanation } from '../../constants/Wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShort } from '../../hooks/useIsShort';
import { TextAction, type Action } from './Actions';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends Explanation {
  actions?: Action[];
  /** Not part of a screen, but below one that has left room for the home bar. */
  isUnderScreen?: boolean;
}

/** A problem and its ways out, at the foot. Its words scroll rather than crowd the content out. */
export function DockedCallout({ title, advice, actions = [], isUnderScreen }: Props) {
  const { bottom, left, right } = useSafeAreaInsets();
  const outside = isUnderScreen && { marginTop: -bottom, paddingLeft: left, paddingRight: right };
  const isRow = useIsShort() && actions.length < 2;
  useAnnouncement(`${title}. ${advice}`);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.dock, { paddingBottom: bottom }, outside, isRow && styles.row]}
    >
      <ScrollView
        tabIndex={0}
        style={isRow ? Surfaces.fill : styles.titleAtLeast}
        contentContainerStyle={[styles.words, actions.length > 0 && !isRow && styles.aboveActions]}
      >
        <View style={Surfaces.row}>
          <Icon name="alert-circle" color={Colors.warning} />
          <Text variant="strong">{title}</Text>
        </View>
        <Text style={styles.advice}>{advice}</Text>
      </ScrollView>
      <View style={styles.actions}>
        {actions.map((action) => (
          <TextAction key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    maxHeight: '48%',
    borderTopWidth: 1,
    borderColor: Colors.rule,
    backgroundColor: Colors.warningTint,
  },
  row: { flexDirection: 'row' },
  titleAtLeast: { minHeight: 32 },
  words: { paddingHorizontal: Space.large, paddingVertical: Space.small, gap: Space.tiny },
  aboveActions: { paddingBottom: 0 },
  advice: { fontSize: 14 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: Space.small,
  },
});
