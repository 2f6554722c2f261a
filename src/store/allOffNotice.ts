import { noticeRaised } from '../reducers/notice';
import type { AllOffOutcome } from '../services/link/news';

const TEXTS: Record<AllOffOutcome, string> = {
  done: 'All outputs are off.',
  servoLeft: 'All outputs are off, but this sketch cannot stop a servo.',
  remembered: 'Not confirmed. Every output goes off as soon as the board is reached.',
};

export const allOffNotice = (outcome: AllOffOutcome) =>
  noticeRaised({ text: TEXTS[outcome], tone: outcome === 'done' ? 'success' : 'error' });
