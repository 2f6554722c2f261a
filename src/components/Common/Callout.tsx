import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import type { Explanation } from '../../constants/Wording';
import { TextAction, type Action } from './Actions';
import { Icon } from './Icon';
import { Words } from './Words';

interface Props extends Explanation {
  actions?: Action[];
}

/** A problem, what to do about it, and the way out. */
export function Callout({ title, advice, actions = [] }: Props) {
  return (
    <View role="alert" style={[styles.box, actions.length > 0 && styles.withActions]}>
      <View style={Surfaces.row}>
        <Icon name="alert-circle" color={Colors.warning} />
        <Words kind="strong">{title}</Words>
      </View>
      <Words style={styles.advice}>{advice}</Words>
      <View style={styles.actions}>
        {actions.map((action) => (
          <TextAction key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

/** The same at the foot of a screen, where it scrolls rather than crowd the content out. */
export function DockedCallout(props: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView style={styles.dock} contentContainerStyle={{ paddingBottom: bottom }}>
      <Callout {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexGrow: 0,
    maxHeight: '40%',
    borderTopWidth: 1,
    borderColor: Colors.rule,
    backgroundColor: Colors.warningTint,
  },
  box: { backgroundColor: Colors.warningTint, paddingHorizontal: Space.large, paddingVertical: Space.medium },
  withActions: { paddingBottom: 0 },
  advice: { fontSize: 14, marginTop: Space.tiny },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
