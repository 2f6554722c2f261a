import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { selectLockWarning, unlockBeforeDeleting } from '../components/BoardLock/deletion';
import { ActionRow } from '../components/Common/ActionRow';
import { Confirm, type Question } from '../components/Common/Prompt';
import { Section } from '../components/Common/Section';
import { SettingSwitch } from '../components/Common/SettingSwitch';
import { Words } from '../components/Common/Words';
import { FormPage } from '../components/Form/FormPage';
import { TextField } from '../components/Form/TextField';
import { APP_VERSION } from '../constants/App';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { LIMITS, pollForm } from '../model/fields';
import type { AppSettings } from '../model/types';
import type { ScreenProps } from '../navigation/routes';
import { noticeRaised } from '../reducers/notice';
import { selectBoards } from '../reducers/selectors';
import { settingsChanged } from '../reducers/settings';
import { deleteAllData } from '../store/boardActions';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const { autoConnect, restoreOnConnect, pollMs } = useAppSelector((state) => state.settings);
  const boards = useAppSelector(selectBoards);
  const lockWarning = useAppSelector((state) => selectLockWarning(state, boards));
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pollForm),
    values: { pollMs: String(pollMs) },
  });
  const change = (changes: Partial<AppSettings>) => dispatch(settingsChanged(changes));
  const save = (edits: Partial<AppSettings>) => {
    change(edits);
    navigation.goBack();
  };
  const question: Question = {
    title: 'Delete all data?',
    text: `Every board, with its pins and last values, and these settings. This cannot be undone.${lockWarning}`,
    verb: 'Delete',
    onConfirm: async () => {
      if (!(await dispatch(unlockBeforeDeleting(boards)))) return;
      dispatch(deleteAllData());
      dispatch(noticeRaised({ text: 'All data deleted.', tone: 'success' }));
      if (navigation.isFocused()) navigation.goBack();
    },
  };

  return (
    <FormPage
      hidesIdleSave
      isDirty={formState.isDirty}
      onSubmit={(commit) => void handleSubmit((edits) => commit(() => save(edits)))()}
    >
      <Section title="Connection">
        <SettingSwitch
          label="Auto-connect"
          hint="Connect to the board used last when the app opens."
          value={autoConnect}
          onChange={(value) => change({ autoConnect: value })}
        />
        <SettingSwitch
          label="Restore last pin states"
          hint="On connecting, set outputs to their last values. When off, they are read from the board."
          value={restoreOnConnect}
          onChange={(value) => change({ restoreOnConnect: value })}
        />
        <TextField
          control={control}
          name="pollMs"
          label="Analog polling interval"
          hint={`${LIMITS.pollMs.min} to ${LIMITS.pollMs.max} ms. With many pins a round takes longer.`}
          inputMode="numeric"
        />
      </Section>
      <Section title="Help">
        <ActionRow
          icon="book-open-outline"
          label="Get the sketch"
          onPress={() => navigation.navigate('SketchHelp')}
        />
      </Section>
      <Section title="Your data">
        <Words kind="note">Boards and settings stay on this device. The app collects nothing.</Words>
        <ActionRow
          icon="trash-can-outline"
          label="Delete all data"
          destroys
          onPress={() => setIsDeleting(true)}
        />
      </Section>
      <Section title="About">
        <Words>{`Arduino Pin Control ${APP_VERSION}`}</Words>
      </Section>
      <Confirm question={isDeleting ? question : null} onClose={() => setIsDeleting(false)} />
    </FormPage>
  );
}
