import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Colors } from '../../constants/Colors';
import { useIsShort } from '../../hooks/useIsShort';
import { MainAction, TextAction } from '../Common/Actions';
import { Footer } from '../Common/Footer';
import { Page } from '../Common/Page';
import { Confirm, type Question } from '../Common/Prompt';
import { AboveKeyboard } from './AboveKeyboard';

/** Saves and leaves, after the warning if there is one. */
export type Commit = (save: () => void, warning?: Omit<Question, 'onConfirm'> | null) => void;

interface Props {
  isDirty: boolean;
  onSubmit(commit: Commit): void;
  top?: ReactNode;
  children: ReactNode;
}

/** Keeps the fields and Save above the keyboard, and asks before typed text is lost. */
export function FormPage({ isDirty, onSubmit, top, children }: Props) {
  const navigation = useNavigation();
  const isShort = useIsShort();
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

  const submit = () => onSubmit(commit);
  const submitLatest = useEffectEvent(submit);
  // On a phone's side, the keyboard and a footer would leave no room for the field.
  useLayoutEffect(() => {
    if (!isShort) return;
    const save = () => <TextAction label="Save" color={Colors.onHeader} onPress={() => submitLatest()} />;
    navigation.setOptions({ headerRight: save });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, isShort]);

  return (
    <AboveKeyboard>
      <Page top={top}>{children}</Page>
      {!isShort && (
        <Footer>
          <MainAction label="Save" onPress={submit} />
        </Footer>
      )}
      <Confirm question={question} onClose={() => setQuestion(null)} />
    </AboveKeyboard>
  );
}
