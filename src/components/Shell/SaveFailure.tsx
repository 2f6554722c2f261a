import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retrySave } from '../../store/controlActions';
import { Callout } from '../Common/Callout';

export function SaveFailure() {
  const dispatch = useAppDispatch();
  if (!useAppSelector(({ storage }) => storage.saveFailed)) return null;
  return (
    <SafeAreaView edges={['bottom']}>
      <Callout
        title="Changes not saved"
        advice="They are kept while the app stays open. Free some storage on the phone, then retry."
        actions={[{ label: 'Retry saving', onPress: () => dispatch(retrySave()) }]}
      />
    </SafeAreaView>
  );
}
