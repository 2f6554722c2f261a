import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { APP_VERSION } from '../../constants/App';
import { familyTitleOf, retryOf, STATE_TITLES, troubleOf } from '../../constants/Wording';
import { BOARDS } from '../../model/boards';
import type { Abilities, BoardProfile, Feature } from '../../model/types';
import { connectionStateOf, type Phase } from '../../services/connection/machine';
import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import type { LoggedLine } from '../../services/diagnostics/trafficLog';

export type Fact = [name: string, value: string];

const FEATURE_TITLES: Record<Feature, string> = {
  checks: 'Checks, pushed inputs, pull-ups, fail-safe',
  servoFailSafe: 'servo fail-safe',
  pulse: 'pulses',
  allOff: 'all off',
  counts: 'counts',
  identity: 'start-up',
  lock: 'lock',
  setups: 'shared set-up',
};

function sketchOf(abilities: Abilities | null): string {
  if (!abilities) return 'Not identified yet';
  if (abilities.features.length === 0) return 'Basic commands only';
  const { features, lowVoltage, radioPins, ownCodePins } = abilities;
  return [
    ...features.map((feature) => FEATURE_TITLES[feature]),
    abilities.isLocked && 'locked',
    lowVoltage && '3.3 V',
    radioPins.length > 0 && `radio on ${radioPins.join(' ')}`,
    ownCodePins.length > 0 && `own code on ${ownCodePins.join(' ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

const stateOf = (phase: Phase, { boardType }: BoardProfile) =>
  [STATE_TITLES[connectionStateOf(phase)], troubleOf(phase, boardType)?.title, retryOf(phase)]
    .filter(Boolean)
    .join('. ');

/** No name, label or address, since people paste this in public. */
export function factsOf(board: BoardProfile, phase: Phase, diagnostics: Diagnostics): Fact[] {
  const { roundTripMs, retries, lostCommands, resets, log } = diagnostics;
  return [
    ['App', `${APP_VERSION} on ${Platform.OS}`],
    ['Board', `${BOARDS[board.boardType].title}, ${familyTitleOf(board.moduleFamily)} module`],
    ['State', stateOf(phase, board)],
    ['Sketch', sketchOf(diagnostics.abilities ?? board.abilities)],
    ['Round trip', roundTripMs === undefined ? 'Not measured yet' : `${Math.round(roundTripMs)} ms`],
    ['Retries', String(retries)],
    ['Lost commands', String(lostCommands)],
    ['Failed checks', String(log.failedChecks)],
    ['Resets', String(resets)],
  ];
}

const asText = (bytes: string) =>
  bytes.replace(/[^ -~]/g, (byte) => `\\x${byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`);

export const textOfLine = ({ at, direction, check, bytes, isDamaged }: LoggedLine) =>
  [
    dayjs(at).format('HH:mm:ss.SSS'),
    direction === 'sent' ? '>' : '<',
    check,
    asText(bytes),
    isDamaged && '(bad check)',
  ]
    .filter(Boolean)
    .join(' ');

export const bugReport = (facts: Fact[], lines: LoggedLine[]) =>
  [...facts.map((fact) => fact.join(': ')), '', ...lines.map(textOfLine)].join('\n');
