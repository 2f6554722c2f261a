import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { TextAction } from './Actions';
import { Text } from './Text';
import { useShielded } from './touch/TapShield';
import { useDialogKeys } from './useDialogKeys';

interface PromptProps {
  title: string;
  onCancel(): void;
  confirm?: ReactNode;
  /** For buttons that would not fit in a row. */
  isStacked?: boolean;
  children: ReactNode;
}

function PromptBody({ title, onCancel, confirm, isStacked, children }: PromptProps) {
  const box = useRef<View>(null);
  useDialogKeys(box, onCancel);
  return (
    <View ref={box} role="dialog" aria-label={title} style={styles.box}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
      </ScrollView>
      <View style={[styles.actions, isStacked && styles.stacked]}>
        <TextAction label="Cancel" onPress={onCancel} />
        {confirm}
      </View>
    </View>
  );
}

export function Prompt(props: PromptProps) {
  return (
    <Portal>
      <Dialog visible onDismiss={useShielded(props.onCancel)} style={styles.dialog}>
        <PromptBody {...props} />
      </Dialog>
    </Portal>
  );
}

export interface Question {
  title: string;
  text: string;
  /** The confirming button's label. */
  verb: string;
  /** Nothing is lost or switched by confirming. */
  isHarmless?: boolean;
  onConfirm(): void;
}

export function Confirm({ question, onClose }: { question: Question | null; onClose(): void }) {
  if (!question) return null;
  const confirm = () => {
    onClose();
    question.onConfirm();
  };
  return (
    <Prompt
      title={question.title}
      onCancel={onClose}
      confirm={
        <TextAction
          label={question.verb}
          color={question.isHarmless ? Colors.action : Colors.error}
          onPress={confirm}
        />
      }
    >
      <Text>{question.text}</Text>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '90%', marginHorizontal: 0 },
  box: { flexShrink: 1, paddingTop: Space.large + Space.tiny },
  content: { paddingHorizontal: Space.huge, gap: Space.medium },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: Space.small,
    padding: Space.small,
    paddingRight: Space.large,
  },
  stacked: { flexDirection: 'column-reverse', flexWrap: 'nowrap', alignItems: 'flex-end' },
});
