import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { familyTitleOf, moduleIdOf } from '../../constants/Wording';
import { BOARDS, isSameChip } from '../../model/boards';
import { boardForm } from '../../model/fields';
import { BOARD_TYPES, type BoardType, type SharedSetup } from '../../model/types';
import type { BoardEdits, ModuleChoice } from '../../store/boardActions';
import { Identity } from '../Common/Identity';
import { Section } from '../Common/Section';
import { SettingSwitch } from '../Common/SettingSwitch';
import { Choice } from '../Form/Choice';
import { FormPage, type Commit } from '../Form/FormPage';
import { NameField } from './NameField';
import { otherChip, PasteSetup, type Paste } from './PasteSetup';

interface Props {
  initial: Omit<BoardEdits, keyof ModuleChoice>;
  module: ModuleChoice;
  hasOtherChanges?: boolean;
  /** For a new board. Its name follows its type until the user types one, and a paste may set both. */
  suggestName?(boardType: BoardType): string;
  onSave(edits: BoardEdits, pasted: SharedSetup | null, commit: Commit): void;
  /** Goes above Paste set-up. */
  copy?: ReactNode;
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
  copy,
  lock,
  children,
}: Props) {
  const { control, handleSubmit, formState, getFieldState, getValues, setValue } = useForm({
    resolver: zodResolver(boardForm),
    defaultValues: { name, boardType, autoConnect },
  });
  const [paste, setPaste] = useState<Paste>({ setup: null, refusal: null });
  const changeType = (next: BoardType) => {
    const [typedName, current] = getValues(['name', 'boardType']);
    if (suggestName && typedName === suggestName(current)) setValue('name', suggestName(next));
    setValue('boardType', next, { shouldDirty: true });
    if (paste.setup && !isSameChip(next, paste.setup.boardType))
      setPaste({ setup: null, refusal: otherChip(paste.setup) });
  };
  const refusePaste = (refusal: string) => setPaste({ ...paste, refusal });
  const takePaste = (setup: SharedSetup) => {
    if (suggestName && !getFieldState('boardType').isDirty) setValue('boardType', setup.boardType);
    if (!isSameChip(getValues('boardType'), setup.boardType)) return refusePaste(otherChip(setup));
    if (!getFieldState('name').isDirty) setValue('name', setup.name);
    setPaste({ setup, refusal: null });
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
      isDirty={formState.isDirty || hasOtherChanges || paste.setup !== null}
      onSubmit={(commit) =>
        void handleSubmit((edits) =>
          onSave({ ...edits, deviceId, address, moduleFamily }, paste.setup, commit),
        )()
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
      <Section title="Set-up">
        {copy}
        <PasteSetup {...paste} onPaste={takePaste} onRefusal={refusePaste} />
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
