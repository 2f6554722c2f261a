import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { NameField } from '../components/BoardForm/NameField';
import { FormPage } from '../components/Form/FormPage';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { nameForm } from '../model/fields';
import type { ScreenProps } from '../navigation/routes';
import { editBoard } from '../store/boardActions';

export function RenameBoardScreen({ navigation, route }: ScreenProps<'RenameBoard'>) {
  const dispatch = useAppDispatch();
  const { boardId } = route.params;
  const name = useAppSelector((state) => state.boards[boardId]?.name ?? '');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name },
  });
  const save = (edits: { name: string }) => {
    dispatch(editBoard(boardId, edits));
    navigation.goBack();
  };
  return (
    <FormPage
      isDirty={formState.isDirty}
      onSubmit={(commit) => void handleSubmit((edits) => commit(() => save(edits)))()}
    >
      <NameField control={control} />
    </FormPage>
  );
}
