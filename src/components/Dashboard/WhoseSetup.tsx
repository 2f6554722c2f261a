import type { Explanation } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { Stranger } from '../../services/connection/machine';
import { acceptBoard } from '../../store/boardActions';
import { disconnect } from '../../store/controlActions';
import { DockedCallout } from '../Common/Callout';

interface Props extends Explanation {
  boardId: string;
  stranger: Stranger;
}

export function UnknownBoardQuestion({ boardId, stranger, ...explanation }: Props) {
  const dispatch = useAppDispatch();
  const answer = (label: string, setup: 'phone' | 'board') => ({
    label,
    onPress: () => dispatch(acceptBoard(boardId, stranger, setup)),
  });
  const answers = stranger.isBlank
    ? [answer('Set it up', 'phone')]
    : [answer('Give it mine', 'phone'), answer('Use its set-up', 'board')];
  return (
    <DockedCallout
      {...explanation}
      actions={[{ label: 'Disconnect', onPress: () => dispatch(disconnect()) }, ...answers]}
    />
  );
}
