import { useState } from 'react';
import { DeleteQuestion } from '../components/BoardLock/DeleteQuestion';
import { ActionRow } from '../components/Common/ActionRow';
import { Page } from '../components/Common/Page';
import { Section } from '../components/Common/Section';
import { SettingSwitch } from '../components/Common/SettingSwitch';
import { Text } from '../components/Common/Text';
import { AboveKeyboard } from '../components/Form/AboveKeyboard';
import { PollField } from '../components/Settings/PollField';
import { APP_VERSION } from '../constants/App';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { AppSettings } from '../model/types';
import type { ScreenProps } from '../navigation/routes';
import { noticeRaised } from '../reducers/notice';
import { selectBoards } from '../reducers/selectors';
import { settingsChanged } from '../reducers/settings';
import { deleteAllData } from '../store/boardActions';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const { autoConnect, restoreOnConnect } = useAppSelector((state) => state.settings);
  const boards = useAppSelector(selectBoards);
  const [isDeleting, setIsDeleting] = useState(false);
  const change = (changes: Partial<AppSettings>) => dispatch(settingsChanged(changes));
  const deleteAll = async () => {
    if (!(await dispatch(deleteAllData()))) return;
    dispatch(noticeRaised({ text: 'All data deleted.', tone: 'success' }));
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <AboveKeyboard>
      <Page>
        <Section title="Connection">
          <SettingSwitch
            label="Auto-connect"
            hint="When the app opens, connect to the most recently used board that has its own Auto-connect on."
            value={autoConnect}
            onChange={(value) => change({ autoConnect: value })}
          />
          <SettingSwitch
            label="Restore last pin states"
            hint="After the board restarts, give its outputs their last values. When off, they stay as it started them."
            value={restoreOnConnect}
            onChange={(value) => change({ restoreOnConnect: value })}
          />
          <PollField />
        </Section>
        <Section title="Help">
          <ActionRow
            icon="book-open-outline"
            label="Get the sketch"
            onPress={() => navigation.navigate('SketchHelp')}
          />
        </Section>
        <Section title="Your data">
          <Text variant="note">Boards and settings stay on this device. The app collects nothing.</Text>
          <ActionRow
            icon="trash-can-outline"
            label="Delete all data"
            destroys
            onPress={() => setIsDeleting(true)}
          />
        </Section>
        <Section title="About">
          <Text>{`Arduino Pin Control ${APP_VERSION}`}</Text>
        </Section>
        {isDeleting && (
          <DeleteQuestion
            title="Delete all data?"
            loss="This phone forgets every board, with its pins and last values, and these settings."
            boards={boards}
            onDelete={deleteAll}
            onClose={() => setIsDeleting(false)}
          />
        )}
      </Page>
    </AboveKeyboard>
  );
}
