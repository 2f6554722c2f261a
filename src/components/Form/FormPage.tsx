import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import { Surfaces } from '../../constants/Layout';
import { MainAction } from '../Common/Actions';
import { Footer } from '../Common/Footer';
import { Page } from '../Common/Page';
import { Confirm, type Question } from '../Common/Prompt';

/** Saves and leaves, after the warning if there is one. */
export type Commit = (save: () => void, warning?: Omit<Question, 'onConfirm'> | null) => void;

interface Props {
  isDirty: boolean;
  onSubmit(commit: Commit): void;
  /** Save appears only once there is something to save. */
  hidesIdleSave?: boolean;
  top?: ReactNode;
  children: ReactNode;
}

/** Keeps the fields and Save above the keyboard, and asks before typed text is lost. */
export function FormPage({ isDirty, onSubmit, hidesIdleSave, top, children }: Props) {
  const navigation = useNavigation();
  const headerHeight = useHeaderHeight();
  const [question, setQuestion] = useState<Question | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (isSaved.current) return leave();
    Keyboard.dismiss();
    setQuestion({
      title: 'Discard your changes?',
      text: 'They have not been saved.',
      verb: 'Discard',
      onConfirm: leave,
    });
  });

  const commit: Commit = (save, warning) => {
    const onConfirm = () => {
      // A second tap on Save must not add a second board.
      if (isSaved.current) return;
      isSaved.current = true;
      save();
    };
    Keyboard.dismiss();
    if (warning) setQuestion({ ...warning, onConfirm });
    else onConfirm();
  };

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={Surfaces.fill}>
      <Page top={top}>{children}</Page>
      {(isDirty || !hidesIdleSave) && (
        <Footer>
          <MainAction label="Save" onPress={() => onSubmit(commit)} />
        </Footer>
      )}
      <Confirm question={question} onClose={() => setQuestion(null)} />
    </KeyboardAvoidingView>
  );
}
