import { Fragment } from 'react';
import { Colors } from '../../constants/Colors';
import { useIsShort } from '../../hooks/useIsShort';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import { codeOf } from '../../model/key';
import { heldKeyOf, keysInUse } from '../../model/lock';
import type { BoardProfile } from '../../model/types';
import { selectPhase } from '../../reducers/selectors';
import { clearBoard } from '../../store/lockActions';
import { TextAction } from '../Common/Actions';
import { CopyBox } from '../Common/CopyBox';
import { Prompt } from '../Common/Prompt';
import { Text } from '../Common/Text';

interface Props {
  title: string;
  /** What goes from the phone. */
  loss: string;
  boards: BoardProfile[];
  onDelete(): void;
  onClose(): void;
}

function whatStays(boards: BoardProfile[]): string {
  const mayBeLocked = boards.some((board) => board.lockSeen === 'keyless' || heldKeyOf(board));
  const hasMemory = boards.some(({ abilities }) => has(abilities, 'identity'));
  return `A board that is not cleared ${mayBeLocked ? 'stays locked and ' : ''}goes on driving its pins${hasMemory ? ', also after a new upload' : ''}.`;
}

/** Deleting leaves the hardware alone, unless the user chooses to clear the connected board. */
export function DeleteQuestion({ title, loss, boards, onDelete, onClose }: Props) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const connected = useAppSelector((state) =>
    boards.find(({ id }) => selectPhase(state, id).name === 'connected'),
  );
  const answer = (label: string, cleared?: BoardProfile) => {
    const onPress = async () => {
      onClose();
      if (!cleared || (await dispatch(clearBoard(cleared.id)))) onDelete();
    };
    return <TextAction label={label} color={Colors.error} onPress={onPress} />;
  };
  const nameOf = ({ name }: BoardProfile) => (boards.length > 1 ? name : 'the board');
  const clearing = connected
    ? `Clearing ${nameOf(connected)} unlocks it and releases its pins.`
    : 'To clear it, connect first.';
  const answers = (
    <>
      {answer('Delete')}
      {connected && answer('Delete and clear', connected)}
    </>
  );
  return (
    <Prompt title={title} onCancel={onClose} confirm={answers} isStacked={connected && !isShort}>
      <Text>{`${loss} This cannot be undone.`}</Text>
      {boards.length > 0 && <Text>{`${whatStays(boards)} ${clearing}`}</Text>}
      {boards.flatMap((board) =>
        keysInUse(board).map((key) => (
          <Fragment key={board.id + key}>
            <Text variant="note">{`${key === board.key ? 'The key' : 'An earlier key'} of ${nameOf(board)}:`}</Text>
            <CopyBox text={codeOf(key)} />
          </Fragment>
        )),
      )}
    </Prompt>
  );
}
