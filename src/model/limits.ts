// Apart from the fields' rules, so that the launch and the link need not load zod.
import { PULSE_MS } from './pins';

export const LIMITS = {
  name: 40,
  label: 24,
  word: 12,
  pulseSeconds: { min: PULSE_MS.min / 1000, max: PULSE_MS.max / 1000 },
  vRef: { min: 0.1, max: 60 },
  windowSize: { min: 10, max: 300 },
  pollMs: { min: 100, max: 5000 },
};
