import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retrySave } from '../../store/controlActions';
import { DockedCallout } from '../Common/Callout';

export function SaveFailure() {
  const dispatch = useAppDispatch();
  if (!useAppSelector(({ storage }) => storage.saveFailed)) return null;
  return (
    <DockedCallout
      isUnderScreen
      title="Changes not saved"
      advice="They are undone if the app closes. Free some storage, then retry."
      actions={[{ label: 'Retry saving', onPress: () => dispatch(retrySave()) }]}
    />
  );
}
