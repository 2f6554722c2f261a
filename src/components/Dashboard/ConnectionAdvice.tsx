import { useNavigation } from '@react-navigation/native';
import { troubleOf } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { BOARDS, boardTypeNamed } from '../../model/boards';
import type { BoardProfile, BoardType } from '../../model/types';
import { selectPhase } from '../../reducers/selectors';
import type { Problem } from '../../services/connection/machine';
import { disconnect, resumeOutputs } from '../../store/controlActions';
import { LockQuestion } from '../BoardLock/LockQuestion';
import type { Action } from '../Common/Actions';
import { DockedCallout } from '../Common/Callout';
import { OPEN_LOCATION_SETTINGS, OPEN_SETTINGS } from '../Common/settingsActions';
import { WhoseSetup } from './WhoseSetup';

/** Says why the board cannot be used, if it cannot, and offers the way out. */
export function ConnectionAdvice({ board }: { board: BoardProfile }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => selectPhase(state, board.id));
  const traffic = {
    label: 'See traffic',
    onPress: () => navigation.navigate('Diagnostics', { boardId: board.id }),
  };

  if (phase.name === 'connected' && board.areOutputsHalted) {
    return (
      <DockedCallout
        title="Check the power supply"
        advice="The board restarted three times in quick succession, so its outputs were turned off. Give motors, servos and relays a supply of their own."
        actions={[traffic, { label: 'Restore outputs', onPress: () => dispatch(resumeOutputs()) }]}
      />
    );
  }

  if (phase.name === 'connected') return <LockQuestion board={board} />;

  const trouble = troubleOf(phase, board.boardType);
  if (!trouble) return null;
  if (phase.name === 'asking')
    return <WhoseSetup boardId={board.id} question={phase.question} {...trouble} />;

  const stop = {
    label: phase.name === 'waiting' ? 'Stop trying' : 'Disconnect',
    onPress: () => dispatch(disconnect()),
  };
  const help = { label: 'Sketch Help', onPress: () => navigation.navigate('SketchHelp') };
  const editAs = (boardType?: BoardType) => ({
    label: boardType ? `Change to ${BOARDS[boardType].title}` : 'Edit board',
    onPress: () => navigation.navigate('EditBoard', { boardId: board.id, boardType }),
  });
  const edit = editAs();
  const stopWaiting = phase.name === 'waiting' ? [stop] : [];
  const waysOut: Partial<Record<Problem, Action[]>> = {
    denied: OPEN_SETTINGS,
    deniedForGood: OPEN_SETTINGS,
    locationOff: OPEN_LOCATION_SETTINGS,
    bluetoothOff: [],
    unsupported: [],
    forgotten: [edit],
    noSerialService: [edit],
    mustChoose: [],
    notPaired: [],
    anotherBoards: [edit],
    locked: [
      { label: 'Clear the board', onPress: () => navigation.navigate('ClearBoard') },
      { label: 'Type the key', onPress: () => navigation.navigate('EnterKey', { boardId: board.id }) },
    ],
    linkLost: [...stopWaiting, traffic, edit],
  };

  function actions(): Action[] {
    if (phase.name === 'noSketch') return [stop, traffic, help, edit];
    if (phase.name === 'wrongBoard') {
      const boardType = boardTypeNamed(phase.reported);
      return [stop, boardType ? editAs(boardType) : traffic];
    }
    // Whatever else fails may be a dead module, which Edit board replaces.
    return ('problem' in phase && phase.problem && waysOut[phase.problem]) || [...stopWaiting, help, edit];
  }
  return <DockedCallout {...trouble} actions={actions()} />;
}
