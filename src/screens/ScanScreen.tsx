import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { Confirm, type Question } from '../components/Common/Prompt';
import { ModulePicker } from '../components/ModulePicker';
import { useAppDispatch } from '../hooks/useStore';
import { freshDashboard, type ScreenProps } from '../navigation/routes';
import type { RootState } from '../reducers';
import { selectBoardOnModule } from '../reducers/selectors';
import type { ModuleChoice } from '../store/boardActions';
import { openBoard } from '../store/controlActions';

const OPEN_SAVED = {
  text: 'If you have moved the module to another board, edit or delete the saved one.',
  verb: 'Open it',
  isHarmless: true,
};

const USE_HERE = {
  text: 'Go on only if you have moved the module. While it is on that board, this one’s settings would be put on its pins.',
  verb: 'Use it here',
};

/** Two profiles on one board would each set its pins their own way. */
export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { boardId } = route.params;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [question, setQuestion] = useState<Question | null>(null);

  const pick = useCallback(
    (module: ModuleChoice) => {
      const take = () =>
        boardId
          ? navigation.popTo('EditBoard', { boardId, module }, { merge: true })
          : navigation.navigate('AddBoard', { module });
      const saved = selectBoardOnModule(store.getState(), module.deviceId);
      if (!saved || saved.id === boardId) return take();
      const openSaved = () => {
        dispatch(openBoard(saved.id));
        navigation.reset(freshDashboard(saved.id));
      };
      const offer = boardId ? { ...USE_HERE, onConfirm: take } : { ...OPEN_SAVED, onConfirm: openSaved };
      setQuestion({ ...offer, title: `Already saved as ${saved.name}` });
    },
    [navigation, boardId, dispatch, store],
  );

  return (
    <>
      <ModulePicker onPick={pick} />
      <Confirm question={question} onClose={() => setQuestion(null)} />
    </>
  );
}
