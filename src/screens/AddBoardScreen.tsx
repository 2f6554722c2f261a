import { useState } from 'react';
import { BoardForm } from '../components/BoardForm';
import { SettingSwitch } from '../components/Common/SettingSwitch';
import { LOCK_PURPOSE } from '../constants/Wording';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { suggestedName } from '../model/boards';
import { freshDashboard, type ScreenProps } from '../navigation/routes';
import { selectBoards } from '../reducers/selectors';
import { addBoard } from '../store/boardActions';

export function AddBoardScreen({ navigation, route }: ScreenProps<'AddBoard'>) {
  const dispatch = useAppDispatch();
  const names = useAppSelector(selectBoards).map(({ name }) => name);
  const [locks, setLocks] = useState(true);
  return (
    <BoardForm
      initial={{ name: suggestedName('UNO', names), boardType: 'UNO', autoConnect: true }}
      suggestName={(boardType) => suggestedName(boardType, names)}
      module={route.params.module}
      lock={<SettingSwitch label="Lock this board" hint={LOCK_PURPOSE} value={locks} onChange={setLocks} />}
      onSave={(edits, pasted, commit) =>
        commit(() => navigation.reset(freshDashboard(dispatch(addBoard(edits, locks, pasted)))))
      }
    />
  );
}
