import { useState } from 'react';
import { BoardForm } from '../components/BoardForm';
import { SettingSwitch } from '../components/Common/SettingSwitch';
import { LOCK_PURPOSE } from '../constants/Wording';
import { useAppDispatch } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { addBoard, type BoardEdits } from '../store/boardActions';

export function AddBoardScreen({ navigation, route }: ScreenProps<'AddBoard'>) {
  const dispatch = useAppDispatch();
  const [locks, setLocks] = useState(true);
  const add = (edits: BoardEdits) => {
    const boardId = dispatch(addBoard(edits, locks));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Boards' }, { name: 'Dashboard', params: { boardId } }],
    });
  };
  return (
    <BoardForm
      initial={{ name: '', boardType: 'UNO', autoConnect: true }}
      module={route.params.module}
      lock={<SettingSwitch label="Lock this board" hint={LOCK_PURPOSE} value={locks} onChange={setLocks} />}
      onSave={(edits, commit) => commit(() => add(edits))}
    />
  );
}
