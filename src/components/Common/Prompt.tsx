import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { TextAction } from './Actions';
import { Words } from './Words';

interface PromptProps {
  title: string;
  onCancel(): void;
  confirm?: ReactNode;
  children: ReactNode;
}

export function Prompt({ title, onCancel, confirm, children }: PromptProps) {
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
          <Words kind="title" role="heading" aria-level={2}>
            {title}
          </Words>
          {children}
          <View style={styles.actions}>
            <TextAction label="Cancel" onPress={onCancel} />
            {confirm}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

export interface Question {
  title: string;
  text: string;
  /** The confirming button's label. */
  verb: string;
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
      confirm={<TextAction label={question.verb} color={Colors.error} onPress={confirm} />}
    >
      <Words>{question.text}</Words>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '90%', marginHorizontal: 0 },
  content: { paddingHorizontal: Space.huge, paddingBottom: Space.medium, gap: Space.medium },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: Space.small },
});
