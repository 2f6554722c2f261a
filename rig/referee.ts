import type { Chip } from './chip/chip';
import type { EmulatedClock } from './emulatedClock';
import type { HeadlessApp } from './headlessApp';

// A request is pending for two seconds at most.
const PENDING_MS = 2000;
// A reading may be this old when it is shown: the lamp's hold, and the way to the phone.
const JUST_NOW_MS = 500;
const OCR2B = 0xb4;

/** The one PWM pin whose value the referee can follow, in an Uno's compare register. */
export const REFEREED_PWM_PIN = 'D3';

interface Stretch {
  value: number | null;
  until: number;
}

function extend(history: Stretch[], value: number | null, at: number): void {
  const last = history[history.length - 1];
  if (last) last.until = at;
  history.push({ value, until: Infinity });
}

/** Judges the first promise from the chip's pins alone. Taps and inputs must go through it. */
export class Referee {
  readonly wrongActuations: string[] = [];
  readonly wrongReadings: string[] = [];
  private readonly requests = new Map<string, Stretch[]>();
  private readonly values = new Map<string, Stretch[]>();

  constructor(
    private readonly chip: Chip,
    private readonly app: HeadlessApp,
    private readonly clock: EmulatedClock,
  ) {
    for (const { pinKey, mode } of app.config.pins) {
      const value = mode === 'INPUT' || mode === 'ANALOG' ? 0 : (app.views[pinKey]?.value ?? null);
      this.values.set(pinKey, [{ value, until: Infinity }]);
      this.requests.set(pinKey, mode === 'OUTPUT' || mode === 'PWM' ? [{ value, until: Infinity }] : []);
    }
    const hasPwm = app.config.pins.some(({ pinKey, mode }) => pinKey === REFEREED_PWM_PIN && mode === 'PWM');
    if (hasPwm) this.followPwm();
    chip.changes.add(({ pinKey, drive, at }) => {
      if (hasPwm && pinKey === REFEREED_PWM_PIN) return;
      this.judgeActuation(pinKey, drive === 'high' ? 1 : drive === 'low' ? 0 : null, at);
    });
    app.viewChanges.add(
      ({ pinKey, value, status }) => status === 'confirmed' && this.judgeReading(pinKey, value),
    );
    app.samples.add(({ pinKey, value }) => this.judgeReading(pinKey, value));
  }

  tap(pinKey: string, value: number): void {
    extend(this.requests.get(pinKey) ?? [], value, this.clock.now());
    this.app.connection.request(pinKey, value);
  }

  apply(pinKey: string, value: number): void {
    extend(this.values.get(pinKey) ?? [], value, this.clock.now());
    this.chip.apply(pinKey, value);
  }

  valueOf(pinKey: string): number | null {
    return this.values.get(pinKey)?.at(-1)?.value ?? null;
  }

  /** Pins whose screen does not state, as confirmed, what the pin holds. */
  mismatches(): string[] {
    return this.app.config.pins
      .map(({ pinKey }) => ({ pinKey, actual: this.valueOf(pinKey), ...this.app.views[pinKey] }))
      .filter(({ actual, value, status }) => value !== actual || status !== 'confirmed')
      .map((mismatch) => JSON.stringify(mismatch));
  }

  private followPwm(): void {
    const duty = this.chip.core?.cpu.data[OCR2B] ?? null;
    if (duty !== this.valueOf(REFEREED_PWM_PIN))
      this.judgeActuation(REFEREED_PWM_PIN, duty, this.clock.now());
    this.clock.wireAfter(2, () => this.followPwm());
  }

  private judgeActuation(pinKey: string, value: number | null, at: number): void {
    extend(this.values.get(pinKey) ?? [], value, at);
    const requests = this.requests.get(pinKey) ?? [];
    const index = requests.findIndex(
      (request) => request.value === value && at - request.until <= PENDING_MS,
    );
    // Once a request has been carried out, none before it may be.
    if (index >= 0) requests.splice(0, index);
    else this.wrongActuations.push(`${pinKey} went to ${value} at ${at.toFixed(0)} ms`);
  }

  private judgeReading(pinKey: string, value: number | null): void {
    const now = this.clock.now();
    const justHad = this.values
      .get(pinKey)
      ?.some((stretch) => stretch.value === value && now - stretch.until <= JUST_NOW_MS);
    if (!justHad) this.wrongReadings.push(`${pinKey} showed ${value} at ${now.toFixed(0)} ms`);
  }
}
