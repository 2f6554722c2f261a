import { BoardForm } from '../components/BoardForm';
import { useAppDispatch } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';
import { addBoard, type BoardEdits } from '../store/boardActions';

export function AddBoardScreen({ navigation, route }: ScreenProps<'AddBoard'>) {
  const dispatch = useAppDispatch();
  const add = (edits: BoardEdits) => {
    const boardId = dispatch(addBoard(edits, true));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Boards' }, { name: 'Dashboard', params: { boardId } }],
    });
  };
  return (
    <BoardForm
      initial={{ name: '', boardType: 'UNO', autoConnect: true }}
      module={route.params.module}
      onSave={(edits, commit) => commit(() => add(edits))}
    />
  );
}
