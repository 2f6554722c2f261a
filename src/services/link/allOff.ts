import type { OutputPin } from './pins/outputPin';
import type { Step } from './session/step';

/**
 * One `Q` in place of a write for each output. The board turns every output off, by the off levels that it holds.
 * So every output must be set up, and none may have had another request since All off.
 */
export function allOffStep(outputs: OutputPin[], mayRepeat: boolean): Step | undefined {
  const stoppable = outputs.filter((pin) => pin.hasOff);
  const isFit =
    outputs.every((pin) => pin.isSetUp || pin.isRefused) &&
    stoppable.every((pin) => pin.awaitsAllOff && (mayRepeat || !pin.isUnanswered));
  if (stoppable.length === 0 || !isFit) return undefined;
  const steps = stoppable.map((pin) => pin.nextWrite());
  return {
    command: { verb: 'Q' },
    expiresAt: Math.min(...steps.map(({ expiresAt = Infinity }) => expiresAt)),
    begin: () => steps.forEach((step) => step.begin()),
    onAnswer: (answer) => steps.forEach((step) => step.onAnswer(answer)),
  };
}
