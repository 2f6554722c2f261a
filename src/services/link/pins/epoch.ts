import type { Step } from '../session/step';

/** The number by which a board tells one run of its counters from the next. Asked once per link. */
export class Epoch {
  value: number | null = null;
  isAsking = false;

  nextStep(): Step {
    return {
      command: { verb: 'G', proposal: 1000 + Math.floor(9000 * Math.random()) },
      begin: () => (this.isAsking = true),
      onAnswer: (answer) => {
        this.isAsking = false;
        if (answer.kind === 'epoch') this.value = answer.epoch;
      },
    };
  }
}
