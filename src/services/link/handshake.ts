import { BASIC_SKETCH } from '../../model/abilities';
import type { Abilities } from '../../model/types';
import { Alarm, type Cancel, type Clock } from '../clock';
import { PAIRING_MS, type Heard } from '../connection/machine';
import { checkLineFor, COMMAND_TAGS, FrameReader, isCheckLine } from '../protocol/checks';
import { parseReport } from '../protocol/reports';
import type { Transport } from '../transport/types';
import { judgeStrayBytes, STRAY_BYTES_KEPT } from './strayBytes';

interface Greeting {
  board: string;
  abilities: Abilities;
  /** The board has restarted since an app last used it. */
  fresh: boolean;
}

interface Expectations {
  /** Its sketch had the checks last time. */
  hadChecks: boolean;
  /** It has just been heard, so the first hello can be skipped. */
  wasJustHeard: boolean;
}

interface HandshakeListener {
  onGreeting(greeting: Greeting): void;
  /** Three seconds without an OK. The hellos go on in bursts, and this is called again if what is heard changes. */
  onSilence(heard: Heard): void;
  onNotPaired(): void;
}

const SILENCE_MS = 3000;
const REPEAT_MS = 400;
// A Mega's bootloader starts the sketch only after 8.8 s without a byte.
const PAUSE_MS = 10_000;
const HELLOS_PER_BURST = 3;
// Between an OK and the next question, so that a burst of late OKs counts once.
const ROUND_GAP_MS = 60;
// A board is taken to lack the checks only after it has answered this many hellos and not one
// of the questions in front of them.
const ROUNDS = 8;
const MOST_ROUNDS = 20;

const QUESTION_CHECK = checkLineFor(COMMAND_TAGS.charAt(0), 'V');

/** Says hello until the sketch answers, then finds out whether it knows the checked protocol. */
export function startHandshake(
  transport: Pick<Transport, 'write' | 'isWriting' | 'onWritten' | 'onLine' | 'onTraffic'>,
  clock: Clock,
  { hadChecks, wasJustHeard }: Expectations,
  listener: HandshakeListener,
): Cancel {
  const frames = new FrameReader();
  const repeat = new Alarm(clock);
  const silence = new Alarm(clock);
  let rounds = 0;
  let bareHellos = 0;
  let heardCheck = false;
  let heardHello = wasJustHeard;
  let awaitsRound = false;
  let lateHellos = 0;
  let received = '';

  const awaitHello = () => silence.set(SILENCE_MS, () => listener.onSilence(judgeStrayBytes(received)));

  function ask() {
    awaitsRound = heardHello;
    const endsBurst = !silence.isSet && lateHellos++ % HELLOS_PER_BURST === 0;
    repeat.set(endsBurst ? PAUSE_MS : REPEAT_MS, ask);
    if (heardHello) transport.write(QUESTION_CHECK, 'V', 'H');
    else if (!transport.isWriting) {
      bareHellos++;
      transport.write('H');
    }
  }

  function onHello(board: string) {
    received = '';
    lateHellos = 0;
    awaitHello();
    if (!heardHello) {
      heardHello = true;
      ask();
    } else if (awaitsRound) {
      awaitsRound = false;
      endRound(board);
    }
  }

  function endRound(board: string) {
    // After a stall, late answers to the first hellos would count as rounds, so more are needed.
    const needed = hadChecks || heardCheck ? Infinity : ROUNDS + Math.max(0, bareHellos - 1);
    if (++rounds < Math.min(needed, MOST_ROUNDS)) return repeat.set(ROUND_GAP_MS, ask);
    if (!heardCheck) return finish({ board, abilities: BASIC_SKETCH, fresh: false });
    stop();
    listener.onSilence('strangeSketch');
  }

  const stopListening = transport.onLine((line) => {
    // Our own question can come back as an echo.
    heardCheck ||= isCheckLine(line) && line !== QUESTION_CHECK;
    const frame = frames.read(line);
    const report = frame && parseReport(frame.line);
    if (report?.kind === 'hello') onHello(report.board);
    else if (report?.kind === 'opened' && frame?.tag && heardHello) finish(report);
  });

  const stopWatching = transport.onTraffic(({ direction, bytes }) => {
    if (direction !== 'received') return;
    const before = judgeStrayBytes(received);
    received = (received + bytes).slice(-STRAY_BYTES_KEPT);
    const heard = judgeStrayBytes(received);
    if (!silence.isSet && heard !== before) listener.onSilence(heard);
  });

  const stopAwaitingWrite = transport.onWritten(() => {
    stopAwaitingWrite();
    awaitHello();
  });

  function stop() {
    stopAwaitingWrite();
    stopWatching();
    stopListening();
    repeat.clear();
    silence.clear();
  }

  function finish({ board, abilities, fresh }: Greeting) {
    stop();
    listener.onGreeting({ board, abilities, fresh });
  }

  awaitHello();
  ask();
  // The system holds the first write back while it asks for the module's PIN.
  if (transport.isWriting) silence.set(PAIRING_MS, listener.onNotPaired);
  return stop;
}
