import { BoardForm } from '../components/BoardForm';
import { CopySetup } from '../components/BoardForm/CopySetup';
import { typeChangeWarning } from '../components/BoardForm/typeChangeWarning';
import { LockControls } from '../components/BoardLock/LockControls';
import { ActionRow } from '../components/Common/ActionRow';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { SharedSetup } from '../model/types';
import { freshDashboard, type ScreenProps } from '../navigation/routes';
import { selectPins } from '../reducers/selectors';
import { editBoard, type BoardEdits } from '../store/boardActions';

export function EditBoardScreen({ navigation, route }: ScreenProps<'EditBoard'>) {
  const dispatch = useAppDispatch();
  const { boardId, boardType, module } = route.params;
  const board = useAppSelector((state) => state.boards[boardId]);
  const pins = useAppSelector((state) => selectPins(state, boardId));
  if (!board) return null;
  const save = (edits: BoardEdits, pasted: SharedSetup | null) => {
    dispatch(editBoard(boardId, edits, pasted));
    // That is where a question about the paste is put.
    if (pasted) navigation.reset(freshDashboard(boardId));
    else navigation.goBack();
  };
  return (
    <BoardForm
      initial={{ ...board, boardType: boardType ?? board.boardType }}
      module={module ?? board}
      hasOtherChanges={module !== undefined && module.deviceId !== board.deviceId}
      copy={<CopySetup board={board} pins={pins} />}
      lock={<LockControls board={board} />}
      onSave={(edits, pasted, commit) =>
        commit(() => save(edits, pasted), typeChangeWarning(pins, { ...board, ...edits }))
      }
    >
      <ActionRow
        icon="swap-horizontal"
        label="Choose another module"
        onPress={() => navigation.navigate('Scan', { boardId })}
      />
    </BoardForm>
  );
}
