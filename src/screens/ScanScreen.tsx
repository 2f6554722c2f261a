import { useCallback } from 'react';
import { ModulePicker } from '../components/ModulePicker';
import type { ScreenProps } from '../navigation/routes';
import type { ModuleChoice } from '../store/boardActions';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { boardId } = route.params;
  const pick = useCallback(
    (module: ModuleChoice) =>
      boardId
        ? navigation.popTo('EditBoard', { boardId, module }, { merge: true })
        : navigation.navigate('AddBoard', { module }),
    [navigation, boardId],
  );
  return <ModulePicker onPick={pick} />;
}
