// Own code that a test can steer: it writes a pin whenever the reading of A0 moves to another step.
import { upload } from './ownCode';

const STEP = 16;
const LOOK_MS = 5;

const codeFor = (writes) => `
static const uint8_t WRITES[][2] = {${writes.map(([pinKey, value]) => `{${pinKey.slice(1)}, ${value}}`)}};
static uint8_t lastStep = 0;
static unsigned long lastLook = 0;
if (millis() - lastLook >= ${LOOK_MS}) {
  lastLook = millis();
  const uint8_t step = analogRead(A0) / ${STEP};
  if (step && step != lastStep) pins::write(WRITES[step - 1][0], WRITES[step - 1][1]);
  lastStep = step;
}
`;

/** Gives the scene's board own code for those pairs of pin and value. Resolves to a function that makes one write. */
export async function addOwnCode({ board, clock, referee }, writes) {
  if (board.fake) return (write) => referee.byOwnCode(...write, () => board.fake.writeAsOwnCode(...write));

  await upload(board.chip, { loop: codeFor(writes) });
  board.reset();
  return (write) =>
    referee.byOwnCode(...write, async () => {
      for (const step of [writes.indexOf(write) + 1, 0]) {
        referee.apply('A0', (step + 0.5) * STEP);
        await clock.run(6 * LOOK_MS);
      }
    });
}
