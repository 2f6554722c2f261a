import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Space } from '../../constants/Layout';
import { PROBLEMS } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScanStatus } from '../../services/scanner';
import { scanIfExplained } from '../../store/controlActions';
import type { Action } from '../Common/Actions';
import { DockedCallout } from '../Common/Callout';
import { OPEN_LOCATION_SETTINGS } from '../Common/settingsActions';
import { Words } from '../Common/Words';

export function ScanOutcome({ status }: { status: Exclude<ScanStatus, 'checking' | 'scanning'> }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  if (status === 'stopped') {
    return (
      <Words kind="note" style={[styles.tip, { marginBottom: bottom }]}>
        Not sure which is yours? Hold the phone against it, scan again and sort by signal: it comes first. A
        module that is connected to a phone is not listed.
      </Words>
    );
  }
  const actions: Action[] =
    status === 'unsupported' ? [] : [{ label: 'Retry', onPress: () => dispatch(scanIfExplained()) }];
  if (status === 'locationOff') actions.unshift(...OPEN_LOCATION_SETTINGS);
  if (status === 'noneFound')
    actions.unshift({ label: 'Sketch help', onPress: () => navigation.navigate('SketchHelp') });
  return <DockedCallout {...PROBLEMS[status]} actions={actions} />;
}

const styles = StyleSheet.create({
  tip: { padding: Space.large },
});
