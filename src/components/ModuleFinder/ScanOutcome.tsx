import { useNavigation } from '@react-navigation/native';
import { PROBLEMS } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScanStatus } from '../../services/scanner';
import { scanIfExplained } from '../../store/controlActions';
import type { Action } from '../Common/Actions';
import { DockedCallout } from '../Common/Callout';
import { OPEN_LOCATION_SETTINGS } from '../Common/settingsActions';

export function ScanOutcome({
  status,
  hasOneInUse,
}: {
  hasOneInUse: boolean;
  status: Exclude<ScanStatus, 'checking' | 'scanning' | 'stopped'>;
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const actions: Action[] =
    status === 'unsupported' ? [] : [{ label: 'Retry', onPress: () => dispatch(scanIfExplained()) }];
  if (status === 'locationOff') actions.unshift(...OPEN_LOCATION_SETTINGS);
  if (status === 'noneFound')
    actions.unshift({ label: 'Sketch Help', onPress: () => navigation.navigate('SketchHelp') });
  const title = status === 'noneFound' && hasOneInUse ? 'No other module found' : PROBLEMS[status].title;
  return <DockedCallout {...PROBLEMS[status]} title={title} actions={actions} />;
}
