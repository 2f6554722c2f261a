import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Text } from '../components/Common/Text';
import { FormPage } from '../components/Form/FormPage';
import { TextField } from '../components/Form/TextField';
import { useAppDispatch } from '../hooks/useStore';
import { keyForm } from '../model/fields';
import type { ScreenProps } from '../navigation/routes';
import { enterKey } from '../store/lockActions';

export function EnterKeyScreen({ navigation, route }: ScreenProps<'EnterKey'>) {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(keyForm),
    defaultValues: { key: '' },
  });
  const save = (key: string) => {
    dispatch(enterKey(route.params.boardId, key));
    navigation.goBack();
  };
  return (
    <FormPage
      isDirty={formState.isDirty}
      onSubmit={(commit) => void handleSubmit(({ key }) => commit(() => save(key)))()}
    >
      <Text>On a phone that can use this board, Edit board shows its key.</Text>
      <TextField
        control={control}
        name="key"
        label="Key"
        hint="Five groups of four characters, in any letter case or spacing."
        isCode
      />
    </FormPage>
  );
}
