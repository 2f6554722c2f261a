import { memo } from 'react';
import { familyTitleOf } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { BOARDS } from '../../model/boards';
import { OpenDiagnostics } from '../Common/HeaderActions';
import { Identity } from '../Common/Identity';

export const BoardHeading = memo(function BoardHeading({ boardId }: { boardId: string }) {
  const board = useAppSelector((state) => state.boards[boardId]);
  if (!board) return null;
  return (
    <Identity
      icon="chip"
      title={board.name}
      detail={`${BOARDS[board.boardType].title} · ${familyTitleOf(board.moduleFamily)}`}
      action={<OpenDiagnostics boardId={boardId} />}
    />
  );
});
