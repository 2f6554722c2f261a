import { BOOTLOADERS } from '../../rig/chip/layouts';
import { EmulatedClock } from '../../rig/emulatedClock';
import { RadioModule } from '../../rig/radio/radioModule';
import { checkLineFor } from '../../src/services/protocol/checks';
import { linkToFake, linkToSketch, settled } from '../support/link';
import { sketchTerminal } from '../support/terminal';

const sketchIn = (chip) => Buffer.from(chip.flash.bytes.subarray(0, 0x7000)).toString('hex');

describe("the rig's Optiboot", () => {
  async function hearAfterReset(text) {
    const board = await sketchTerminal('uno-115200');
    board.chip.pressReset();
    await board.clock.run(50);
    await board.type(text);
    await board.clock.run(1600);
    return board;
  }

  test('starts the sketch after a frame with another tag', async () => {
    const board = await hearAfterReset(`${checkLineFor('e', 'B')}\nB\n`);
    expect(await board.type('')).toEqual(['OK,UNO']);
  });

  test('erases the first page for good on a frame with tag d', async () => {
    const { chip, clock } = await hearAfterReset('');
    chip.pressReset();
    await clock.run(600);
    for (const byte of Buffer.from(checkLineFor('d', 'B'))) {
      chip.core.usart.receive(byte);
      await clock.run(0.1);
    }
    chip.reset();
    await clock.run(1);
    expect(sketchIn(chip)).toMatch(/^f{256}(?!ffff)/);
  });
});

test.each([
  ['an Uno at 115200 baud', 'uno-115200', 115200, 5000],
  ['an Uno at 57600 baud', 'uno-57600', 57600, 5000],
  ['a Nano', 'nano', 9600, 5000],
  ['an old Nano at 57600 baud', 'uno-57600', 57600, 5000, BOOTLOADERS.atmegaBoot],
  ['a 16 MHz Pro', 'pro16', 9600, 5000],
  ['an 8 MHz Pro', 'pro8', 9600, 5000],
  ['a Mega', 'mega', 9600, 20_000],
])(
  '%s is restored unharmed after a press of reset',
  async (_, build, baud, limitMs, bootloader = undefined) => {
    const link = await settled(linkToSketch({ build, module: { baud }, remembered: { D13: 1 } }), 7000);
    const sketch = sketchIn(link.chip);
    // The frame after tag c is the first that the bootloader hears.
    await link.until(() => link.sent.at(-2).startsWith('c'), 10_000);
    await link.run(5);
    link.chip.pressReset(bootloader);
    const isRestored = () =>
      link.app.resets.length + link.phone.connectStarts.length > 1 && link.app.isSettled;
    const wasRestored = await link.clock.runUntil(isRestored, limitMs);
    expect({ isIntact: sketchIn(link.chip) === sketch, wasRestored }).toEqual({
      isIntact: true,
      wasRestored: true,
    });
    expect([link.chip.drive('D13'), link.app.errors]).toEqual(['high', []]);
  },
);

test("unanswered hellos leave the 8.8 s of silence that the Mega's stock bootloader needs, and go on", async () => {
  const link = linkToFake();
  const sentAt = [];
  link.block('toPhone');
  link.module.traffic.add(() => sentAt.push(link.clock.now()));
  await link.run(30_000);
  const gaps = sentAt.slice(1).map((at, index) => at - sentAt[index]);
  expect(gaps.filter((gap) => gap > 9500)).toHaveLength(2);
});

test.each([[['d01D7\n']], [['W, D2']], [['\x1b']], [['!']], [['AT\n']], [['H\nA', 'T']], [['++', '+']]])(
  'the rig fails any run in which the phone sends %j',
  async (packets) => {
    const clock = new EmulatedClock();
    const module = new RadioModule({ toBoard() {}, takeFromBoard: () => '' }, clock);
    module.connect({});
    packets.forEach((packet) => module.write(packet, () => {}));
    await expect(clock.run(100)).rejects.toThrow('The phone sent');
  },
);
