import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { familyTitleOf, moduleIdOf } from '../../constants/Wording';
import { BOARDS } from '../../model/boards';
import { boardForm } from '../../model/fields';
import { BOARD_TYPES, type BoardType } from '../../model/types';
import type { BoardEdits, ModuleChoice } from '../../store/boardActions';
import { Identity } from '../Common/Identity';
import { Section } from '../Common/Section';
import { SettingSwitch } from '../Common/SettingSwitch';
import { Choice } from '../Form/Choice';
import { FormPage, type Commit } from '../Form/FormPage';
import { NameField } from './NameField';

interface Props {
  initial: Omit<BoardEdits, keyof ModuleChoice>;
  module: ModuleChoice;
  hasOtherChanges?: boolean;
  /** The name follows the board type, until the user types one. */
  suggestName?(boardType: BoardType): string;
  onSave(edits: BoardEdits, commit: Commit): void;
  /** The body of the Lock section. */
  lock: ReactNode;
  children?: ReactNode;
}

export function BoardForm({
  initial: { name, boardType, autoConnect },
  module,
  hasOtherChanges = false,
  suggestName,
  onSave,
  lock,
  children,
}: Props) {
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(boardForm),
    defaultValues: { name, boardType, autoConnect },
  });
  const changeType = (next: BoardType) => {
    const [typedName, current] = getValues(['name', 'boardType']);
    if (suggestName && typedName === suggestName(current)) setValue('name', suggestName(next));
    setValue('boardType', next, { shouldDirty: true });
  };
  const { deviceId, address, moduleFamily } = module;
  return (
    <FormPage
      top={
        <Identity
          icon="bluetooth"
          title={`${familyTitleOf(moduleFamily)} module`}
          detail={moduleIdOf(module)}
        />
      }
      isDirty={formState.isDirty || hasOtherChanges}
      onSubmit={(commit) =>
        void handleSubmit((edits) => onSave({ ...edits, deviceId, address, moduleFamily }, commit))()
      }
    >
      <NameField control={control} />
      <Section title="Board type">
        <Controller
          control={control}
          name="boardType"
          render={({ field }) => (
            <Choice
              label="Board type"
              options={BOARD_TYPES}
              titleOf={(type: BoardType) => BOARDS[type].title}
              value={field.value}
              onChange={changeType}
            />
          )}
        />
      </Section>
      <Section title="Connection">
        <Controller
          control={control}
          name="autoConnect"
          render={({ field }) => (
            <SettingSwitch
              label="Auto-connect"
              hint="When the app opens, it connects to the most recently used board that has this on."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {children}
      </Section>
      <Section title="Lock">{lock}</Section>
    </FormPage>
  );
}
