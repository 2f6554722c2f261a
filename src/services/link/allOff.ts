import type { OutputPin } from './pins/outputPin';
import type { Step } from './session/step';

/**
 * One command in place of every output's own off. The board goes by the off levels that it holds and
 * spares no pin, so this needs every output set up, and none asked for anything else since.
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
