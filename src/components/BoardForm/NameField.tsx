import type { Control, FieldPath } from 'react-hook-form';
import { LIMITS } from '../../model/fields';
import { TextField } from '../Form/TextField';

export function NameField<Typed extends { name: string }, Parsed>({
  control,
}: {
  control: Control<Typed, unknown, Parsed>;
}) {
  return (
    <TextField
      control={control}
      name={'name' as FieldPath<Typed>}
      label="Name"
      hint={`1 to ${LIMITS.name} characters.`}
    />
  );
}
