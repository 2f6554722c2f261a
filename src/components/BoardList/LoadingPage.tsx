import { useState } from 'react';
import { Colors } from '../../constants/Colors';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ReadProblem } from '../../reducers/storage';
import { retryLoad, startAfresh } from '../../store/controlActions';
import { MainAction, TextAction } from '../Common/Actions';
import { Message } from '../Common/Message';
import { Page } from '../Common/Page';
import { Confirm, type Question } from '../Common/Prompt';
import { Text } from '../Common/Text';

const CAUSES: Record<ReadProblem['kind'], string> = {
  failed: 'The phone’s storage did not answer.',
  corrupt: 'Some of the saved data is damaged.',
  newer: 'Some of it was saved by a newer version of the app. Update the app to open it.',
};

function lossFrom(problem: ReadProblem): string {
  if (problem.kind === 'failed') return 'All saved boards and settings will be erased.';
  return `Unreadable records to be erased: ${problem.unreadableCount}. Readable boards to be kept: ${problem.readableBoards}.`;
}

function ReadFailure({ problem }: { problem: ReadProblem }) {
  const dispatch = useAppDispatch();
  const [question, setQuestion] = useState<Question | null>(null);
  const askToErase = () =>
    setQuestion({
      title: 'Start afresh?',
      text: `${lossFrom(problem)} This cannot be undone.`,
      verb: 'Erase',
      onConfirm: () => dispatch(startAfresh()),
    });
  return (
    <Message
      icon="database-alert-outline"
      title="Could not read your boards"
      text={`${CAUSES[problem.kind]} Nothing has been overwritten.`}
    >
      <MainAction label="Retry" onPress={() => dispatch(retryLoad())} />
      <TextAction label="Start afresh" color={Colors.error} onPress={askToErase} />
      <Confirm question={question} onClose={() => setQuestion(null)} />
    </Message>
  );
}

export function LoadingPage() {
  const problem = useAppSelector(({ storage }) => storage.readProblem);
  return (
    <Page>
      {problem ? (
        <ReadFailure problem={problem} />
      ) : (
        <Text style={{ color: Colors.muted }}>Reading your boards…</Text>
      )}
    </Page>
  );
}
