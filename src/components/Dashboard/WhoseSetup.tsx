import type { Explanation } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { SetupQuestion } from '../../services/connection/machine';
import { answerSetupQuestion } from '../../store/boardActions';
import { disconnect } from '../../store/controlActions';
import { DockedCallout } from '../Common/Callout';

interface Props extends Explanation {
  boardId: string;
  question: SetupQuestion;
}

export function WhoseSetup({ boardId, question, ...explanation }: Props) {
  const dispatch = useAppDispatch();
  const answer = (label: string, whose: 'phone' | 'board') => ({
    label,
    onPress: () => dispatch(answerSetupQuestion(boardId, question, whose)),
  });
  const answers = {
    blankBoard: [answer('Set it up', 'phone')],
    otherBoard: [answer('Give it mine', 'phone'), answer('Use its set-up', 'board')],
    paste: [answer('Replace it', 'phone'), answer('Keep it', 'board')],
  }[question.about];
  return (
    <DockedCallout
      {...explanation}
      actions={[{ label: 'Disconnect', onPress: () => dispatch(disconnect()) }, ...answers]}
    />
  );
}
