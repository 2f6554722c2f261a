// How commands go on the wire, to a checked sketch or a basic one.
import { has } from '../../../model/abilities';
import type { Abilities, PinMode } from '../../../model/types';
import { checkLineFor, COMMAND_TAGS, FrameReader, isCheckLine, PUSH_TAGS } from '../../protocol/checks';
import { encodeCommand, type Command } from '../../protocol/commands';
import { unmasked, type Secrets } from '../../protocol/lock';
import { parseReport, type Reading, type Report } from '../../protocol/reports';

export type Answer =
  | Exclude<Report, { kind: 'done' | 'beat' }>
  /** `isProven` is false if a basic sketch has only answered the read after it. Such a sketch has null `options`. */
  | { kind: 'done'; options: number | null; isProven: boolean }
  | { kind: 'beat'; nextPush: number | null }
  /** The pin has not followed a write, so it may have lost its mode. */
  | { kind: 'ignored' }
  | { kind: 'lost' };

/** What a line means if it answers nothing. */
export type News =
  | { kind: 'reading'; reading: Reading; pushNumber: number | null }
  /** `isDoubtful` if the cause may be a command that a reset has cut in two. */
  | { kind: 'error'; text: string; isDoubtful: boolean }
  | { kind: 'boot'; isProof: boolean }
  | { kind: 'otherSketch' };

interface Incoming {
  report: Report | null;
  tag: string | null;
  news: News | null;
}

export interface Outgoing {
  lines: string[];
  answerIn(incoming: Incoming): Answer | null;
}

export interface Dialect {
  readonly pushesInputs: boolean;
  /** Silence closes its session, which trips the fail-safes and refuses a write that comes late. */
  readonly hasSessions: boolean;
  /** Otherwise an output that is not driven reads as whatever floats on it. */
  readonly tellsUndriven: boolean;
  canRead(mode: PinMode): boolean;
  /** `count` is the number of commands before it. */
  encode(command: Command, count: number): Outgoing;
  decode(line: string): Incoming;
}

const isReading = (report: Report | null): report is Reading => report !== null && 'pinKey' in report;

function checkedDialect(): Dialect {
  const frames = new FrameReader();
  // The secrets of a locked board's latest session.
  let secrets: Secrets | undefined;
  let checkStart: number | undefined;

  function newsIn(report: Report | null, tag: string | null): News | null {
    if (tag !== null) {
      const isPush = PUSH_TAGS.includes(tag) && isReading(report);
      return isPush ? { kind: 'reading', reading: report, pushNumber: Number(tag) } : null;
    }
    if (report?.kind === 'error') return { ...report, isDoubtful: true };
    return report?.kind === 'hello' ? { kind: 'boot', isProof: false } : null;
  }

  return {
    pushesInputs: true,
    hasSessions: true,
    tellsUndriven: true,
    canRead: () => true,
    encode(command, count) {
      const line = encodeCommand(command);
      if (command.verb === 'F') [secrets, checkStart] = [command.secrets, command.secrets.toBoard];
      // The handshake has used the first tag.
      const ownTag = COMMAND_TAGS.charAt((count + 1) % COMMAND_TAGS.length);
      const lines = [checkLineFor(ownTag, line, checkStart), line];
      // If the reply is lost, only a plain check gets an answer from a board that is now unlocked.
      if (command.verb === 'L' || command.verb === 'Y') checkStart = undefined;
      return {
        lines,
        answerIn: ({ tag, report }) =>
          tag !== ownTag ? null : report?.kind === 'done' ? { ...report, isProven: true } : report,
      };
    },
    decode(text) {
      const { line = '', tag = null } = frames.read(text, secrets?.fromBoard) ?? {};
      const report = parseReport(secrets && tag ? unmasked(line, Number(tag), secrets) : line);
      return { report, tag, news: newsIn(report, tag) };
    },
  };
}

// M and W get no reply, so a read follows each, and a read is the heartbeat too. The reply to H
// would not do: it is also the boot line. The reads rotate through these pins, so that a lost one shows.
const SPARE_READS = ['A0', 'A1', 'A2'];
const PASSED = { kind: 'done', options: null, isProven: false } as const;

function thenRead(lines: string[], pinKey: string, answerOf: (reading: Reading) => Answer): Outgoing {
  return {
    lines: [...lines, encodeCommand({ verb: 'R', pinKey })],
    answerIn: ({ report }) => (isReading(report) && report.pinKey === pinKey ? answerOf(report) : null),
  };
}

function basicDialect(): Dialect {
  // Until then an OK may be the late reply to one of the handshake's hellos.
  let hasReplied = false;

  function newsIn(line: string, report: Report | null): News | null {
    if (isCheckLine(line)) return { kind: 'otherSketch' };
    if (isReading(report)) return { kind: 'reading', reading: report, pushNumber: null };
    if (report?.kind === 'error') return hasReplied ? { ...report, isDoubtful: false } : null;
    return report?.kind === 'hello' && hasReplied ? { kind: 'boot', isProof: true } : null;
  }

  return {
    pushesInputs: false,
    hasSessions: false,
    tellsUndriven: false,
    // Reading a PWM or servo pin can stop its signal on a sketch that is not ours.
    canRead: (mode) => mode !== 'PWM' && mode !== 'SERVO',
    encode(command, count) {
      const spare = SPARE_READS[count % SPARE_READS.length] ?? '';
      if (!('pinKey' in command) || !command.pinKey)
        return thenRead([], spare, () => ({ kind: 'beat', nextPush: null }));
      if (command.verb === 'R') return thenRead([], command.pinKey, (reading) => reading);
      const lines = [encodeCommand(command)];
      if (command.verb !== 'W' || command.mode !== 'OUTPUT') return thenRead(lines, spare, () => PASSED);
      return thenRead(lines, command.pinKey, ({ value }) =>
        value === command.value ? { ...PASSED, isProven: true } : { kind: 'ignored' },
      );
    },
    decode(line) {
      const report = parseReport(line);
      hasReplied ||= isReading(report);
      return { report, tag: null, news: newsIn(line, report) };
    },
  };
}

export const dialectFor = (abilities: Abilities) =>
  has(abilities, 'checks') ? checkedDialect() : basicDialect();
