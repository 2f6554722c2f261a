import { Chip } from '../../rig/chip/chip';
import { EmulatedClock } from '../../rig/emulatedClock';
import { SdepPort } from '../../rig/radio/sdepPort';
import { SerialPort } from '../../rig/radio/serialPort';
import { checkLineFor, COMMAND_TAGS, FrameReader } from '../../src/services/protocol/checks';
import { FakeBoard } from '../../src/services/transport/fake/fakeBoard';
import { LineSplitter } from '../../src/services/transport/lineSplitter';

const QUIET_MS = 8;

function terminalOn(clock, send, read) {
  const frames = new FrameReader();
  const secrets = { current: null };
  let tagCount = 0;
  const terminal = {
    clock,
    /** Set `secrets.current` to speak as the holder of a locked board's session. */
    secrets,
    /** Types the text, and resolves to the lines that come back. */
    async type(text) {
      let output = await send(text);
      for (let more = 'x'; more; output += more) {
        await clock.run(QUIET_MS);
        more = read();
      }
      return output.split('\n').filter(Boolean);
    },
    frame(line) {
      const tag = COMMAND_TAGS[tagCount++ % COMMAND_TAGS.length];
      return `${checkLineFor(tag, line, secrets.current?.toBoard)}\n${line}\n`;
    },
    /** Checked replies come as `tag:line`. */
    async typeChecked(text) {
      return (await terminal.type(text))
        .map((line) => frames.read(line, secrets.current?.fromBoard))
        .filter(Boolean)
        .map(({ tag, line }) => (tag ? `${tag}:${line}` : line));
    },
    /** Sends each line behind its check, and resolves to the replies without their tags. */
    async ask(...lines) {
      const replies = [];
      for (const line of lines) replies.push(...(await terminal.typeChecked(terminal.frame(line))));
      return replies.map((reply) => reply.replace(/^[a-z]:/, ''));
    },
    /** Pages through the rows of D2 to D13. */
    async rows() {
      const rows = [];
      while (rows.length < 12) {
        const [page = 'no reply'] = await terminal.ask(`T,D${rows.length + 2}`);
        if (!page.startsWith('C,')) throw new Error(`T got ${page}`);
        rows.push(...page.split(',').slice(2));
      }
      return rows;
    },
  };
  return terminal;
}

/** A serial terminal on a compiled sketch. */
export async function sketchTerminal(build = 'uno') {
  const baud = Number(/-(\d+)$/.exec(build)?.[1] ?? 9600);
  const clock = new EmulatedClock();
  const chip = new Chip(build, clock);
  const port = /spi|feather/.test(build) ? new SdepPort(chip) : new SerialPort(chip, clock, baud, Infinity);
  const changes = [];
  chip.changes.add((change) => changes.push(change));
  const send = async (text) => {
    port.toBoard(text);
    await clock.run((text.length * 10_000) / baud);
    return '';
  };
  const terminal = terminalOn(clock, send, () => port.takeFromBoard(Infinity));
  chip.reset();
  const bootLines = await terminal.type('');
  return {
    ...terminal,
    chip,
    port,
    changes,
    bootLines,
    level: (pinKey) => ({ high: 1, low: 0 })[chip.drive(pinKey)] ?? null,
    apply: (pinKey, value) => chip.apply(pinKey, value),
    reset: () => chip.reset(),
    async clear() {
      chip.isJumpered = true;
      chip.reset();
      await clock.run(500);
      chip.isJumpered = false;
      chip.reset();
    },
  };
}

/** The same terminal on the fake board. */
export async function fakeTerminal({ isBasic = false } = {}) {
  const clock = new EmulatedClock();
  const board = Object.assign(new FakeBoard('UNO', clock), { isBasic });
  const splitter = new LineSplitter();
  let output = '';
  board.output.add((line) => (output += `${line}\n`));
  const send = async (text) => {
    splitter.split(text).forEach((line) => board.receive(line));
    return '';
  };
  const terminal = terminalOn(clock, send, () => [output, (output = '')][0]);
  board.reset();
  return {
    ...terminal,
    bootLines: await terminal.type(''),
    level: (pinKey) => board.pins.get(pinKey).driven,
    apply: (pinKey, value) => board.apply(pinKey, value),
    writeAsOwnCode: (pinKey, value) => board.writeAsOwnCode(pinKey, value),
    reset: () => board.reset(),
    clear: async () => board.clear(),
  };
}

/** The high pulses on a pin within a list of changes, each with its start and length in µs. */
export function pulsesOn(pinKey, changes) {
  const own = changes.filter((change) => change.pinKey === pinKey);
  return own.flatMap(({ drive, at }, index) =>
    drive === 'high' && own[index + 1] ? [{ start: at * 1000, width: (own[index + 1].at - at) * 1000 }] : [],
  );
}
