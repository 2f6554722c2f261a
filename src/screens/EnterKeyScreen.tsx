import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Text } from '../components/Common/Text';
import { FormPage, type Commit } from '../components/Form/FormPage';
import { TextField } from '../components/Form/TextField';
import { troubleOf } from '../constants/Wording';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { keyForm } from '../model/fields';
import type { BoardType } from '../model/types';
import { freshDashboard, type ScreenProps } from '../navigation/routes';
import type { Phase } from '../services/connection/machine';
import { tryKey } from '../store/lockActions';

/** Null if the board has let the phone in. */
function refusalIn(phase: Phase, boardType: BoardType): string | null {
  if (phase.name === 'connected' || phase.name === 'asking') return null;
  if (phase.name === 'idle' && phase.problem === 'locked') return 'That key does not open this board.';
  return `${troubleOf(phase, boardType)?.title ?? 'Not connected'}, so the key could not be tried.`;
}

export function EnterKeyScreen({ navigation, route }: ScreenProps<'EnterKey'>) {
  const dispatch = useAppDispatch();
  const board = useAppSelector((state) => state.boards[route.params.boardId]);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(keyForm),
    defaultValues: { key: '' },
  });
  const { isDirty, isSubmitting } = formState;
  if (!board) return null;
  const submit = (commit: Commit) =>
    handleSubmit(async ({ key }) => {
      const phase = await dispatch(tryKey(board.id, key));
      const message = refusalIn(phase, board.boardType);
      const showQuestion = () => navigation.reset(freshDashboard(board.id));
      if (message) setError('key', { message });
      else if (navigation.isFocused()) commit(phase.name === 'asking' ? showQuestion : navigation.goBack);
    })();
  return (
    <FormPage isDirty={isDirty} onSubmit={(commit) => isSubmitting || submit(commit)}>
      <Text>On a phone that can use this board, Edit board shows its key.</Text>
      <TextField
        control={control}
        name="key"
        label="Key"
        hint={
          isSubmitting ? 'Trying the key…' : 'Five groups of four characters, in any letter case or spacing.'
        }
        isCode
      />
    </FormPage>
  );
}
