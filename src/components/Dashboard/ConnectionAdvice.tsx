import { useNavigation } from '@react-navigation/native';
import { NO_SKETCH, PROBLEMS } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { BOARDS, boardTypeNamed } from '../../model/boards';
import type { BoardProfile } from '../../model/types';
import { selectPhase } from '../../reducers/selectors';
import { disconnect, resumeOutputs } from '../../store/controlActions';
import { LockQuestion } from '../BoardLock/LockQuestion';
import type { Action } from '../Common/Actions';
import { DockedCallout } from '../Common/Callout';
import { OPEN_LOCATION_SETTINGS, OPEN_SETTINGS } from '../Common/settingsActions';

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
        advice="The board restarted three times in a row just after its outputs were restored, so they are left off. Give motors, servos and relays a supply of their own."
        actions={[traffic, { label: 'Restore outputs', onPress: () => dispatch(resumeOutputs()) }]}
      />
    );
  }

  if (phase.name === 'connected') return <LockQuestion board={board} />;

  const stop: Action = {
    label: phase.name === 'waiting' ? 'Stop trying' : 'Disconnect',
    onPress: () => dispatch(disconnect()),
  };
  if (phase.name === 'wrongBoard') {
    const boardType = boardTypeNamed(phase.reported);
    const title = boardType ? BOARDS[boardType].title : phase.reported;
    const correct = () => navigation.navigate('EditBoard', { boardId: board.id, boardType });
    return (
      <DockedCallout
        title={`This board says it is ${boardType === 'UNO' ? 'an' : 'a'} ${title}`}
        advice={`It is saved as ${BOARDS[board.boardType].title}, whose pins differ, so nothing has been sent to it.`}
        actions={boardType ? [stop, { label: `Change to ${title}`, onPress: correct }] : [stop, traffic]}
      />
    );
  }

  const help = { label: 'Sketch help', onPress: () => navigation.navigate('SketchHelp') };
  if (phase.name === 'noSketch')
    return <DockedCallout {...NO_SKETCH[phase.heard]} actions={[stop, traffic, help]} />;

  const problem = 'problem' in phase ? phase.problem : null;
  if (!problem) return null;
  const edit = {
    label: 'Edit board',
    onPress: () => navigation.navigate('EditBoard', { boardId: board.id }),
  };
  const waysOut: Partial<Record<typeof problem, Action[]>> = {
    denied: OPEN_SETTINGS,
    deniedForGood: OPEN_SETTINGS,
    locationOff: OPEN_LOCATION_SETTINGS,
    forgotten: [edit],
    noSerialService: [edit],
    mustChoose: [],
    notPaired: [],
    anotherBoards: [edit],
    locked: [
      { label: 'Clear the board', onPress: () => navigation.navigate('ClearBoard') },
      { label: 'Type the key', onPress: () => navigation.navigate('EnterKey', { boardId: board.id }) },
    ],
    linkLost: phase.name === 'waiting' ? [stop, traffic] : [traffic],
  };
  return (
    <DockedCallout
      {...PROBLEMS[problem]}
      actions={waysOut[problem] ?? (phase.name === 'waiting' ? [stop, help] : [help])}
    />
  );
}
