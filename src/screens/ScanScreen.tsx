import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { Confirm, type Question } from '../components/Common/Prompt';
import { ModulePicker } from '../components/ModulePicker';
import { useAppDispatch } from '../hooks/useStore';
import type { BoardProfile } from '../model/types';
import { freshDashboard, type ScreenProps } from '../navigation/routes';
import type { RootState } from '../reducers';
import { selectBoardOnModule } from '../reducers/selectors';
import type { ModuleChoice } from '../store/boardActions';
import { openBoard } from '../store/controlActions';

const titleFor = ({ name }: BoardProfile) => `Already saved as ${name}`;

/** Two profiles on one board would each set its pins their own way. */
export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { boardId } = route.params;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [question, setQuestion] = useState<Question | null>(null);

  const pickForNew = useCallback(
    (module: ModuleChoice) => {
      const saved = selectBoardOnModule(store.getState(), module.deviceId);
      if (!saved) return navigation.navigate('AddBoard', { module });
      setQuestion({
        title: titleFor(saved),
        text: 'If you have moved the module to another board, edit or delete the saved one.',
        verb: 'Open it',
        isHarmless: true,
        onConfirm: () => {
          dispatch(openBoard(saved.id));
          navigation.reset(freshDashboard(saved.id));
        },
      });
    },
    [navigation, dispatch, store],
  );

  const pickForSaved = useCallback(
    (module: ModuleChoice) => {
      const saved = selectBoardOnModule(store.getState(), module.deviceId);
      const take = () => boardId && navigation.popTo('EditBoard', { boardId, module }, { merge: true });
      if (!saved || saved.id === boardId) return take();
      setQuestion({
        title: titleFor(saved),
        text: 'Go on only if you have moved the module. While it is on that board, this one’s settings would be put on its pins.',
        verb: 'Use it here',
        onConfirm: take,
      });
    },
    [navigation, boardId, store],
  );

  return (
    <>
      <ModulePicker onPick={boardId ? pickForSaved : pickForNew} />
      <Confirm question={question} onClose={() => setQuestion(null)} />
    </>
  );
}
