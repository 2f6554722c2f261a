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
      advice="What you changed or deleted lasts only while the app stays open. Free some storage on the phone, then retry."
      actions={[{ label: 'Retry saving', onPress: () => dispatch(retrySave()) }]}
    />
  );
}
