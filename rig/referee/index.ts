import type { PinConfig, PinView } from '../../src/model/types';
import type { EmulatedClock } from '../emulatedClock';
import type { HeadlessApp } from '../headlessApp';
import type { Board } from '../rig';
import { CountJudge } from './countJudge';
import { DriveJudge } from './driveJudge';
import { HoldJudge } from './holdJudge';
import { LinkWatch } from './linkWatch';
import { PinHistory } from './pinHistory';
import { dutyOf, levelOf, REFEREED_PWM_PIN } from './probes';
import { PulseJudge } from './pulseJudge';
import { isLiveClaim, STALE_MS, ViewJudge } from './viewJudge';

export { REFEREED_PWM_PIN };

// A reading may be this old when it is shown: the lamp's holds, and the way to the phone.
const JUST_NOW_MS = 500;
const LOOK_MS = 2;
const START_UP_MS = 20;

interface Watched {
  setup: PinConfig;
  off: number | null;
  history: PinHistory;
  views: ViewJudge;
  drives: DriveJudge | null;
  hold: HoldJudge | null;
  pulse: PulseJudge | null;
  counts: CountJudge | null;
}

/**
 * Judges drives, tiles and counts from the chip's pins and the wire. It starts on a settled link whose
 * inputs are low, the pins keep their settings, and taps and inputs must go through it.
 */
export class Referee {
  readonly wrongActuations: string[] = [];
  readonly wrongReadings: string[] = [];
  private readonly pins = new Map<string, Watched>();
  private readonly link: LinkWatch;
  private resetAt = -Infinity;
  private startedAt = -Infinity;
  private lastDuty: number | null = null;

  /** `inputPollMs` is for a basic sketch, on which nothing can tell of an edge before the next poll. */
  constructor(
    private readonly board: Board,
    private readonly app: HeadlessApp,
    private readonly clock: EmulatedClock,
    private readonly inputPollMs = 0,
  ) {
    app.pins.forEach((setup) => this.watch(setup));
    this.link = new LinkWatch(board.module, clock, app.profile?.abilities?.isLocked ?? false);
    this.link.writes.add(({ pinKey, value }) => this.pins.get(pinKey)?.drives?.written(value));
    this.link.pulses.add((pinKey) => {
      const { drives, off } = this.pin(pinKey);
      drives?.written(Number(!off));
    });
    this.link.allOffs.add(() => this.pins.forEach(({ drives, off }) => off !== null && drives?.written(off)));
    board.chip.starts.add(() => (this.startedAt = board.chip.now));
    board.chip.changes.add(({ pinKey, at }) => {
      if (!board.chip.core) this.resetAt = at;
      if (this.pins.get(pinKey)?.setup.mode !== 'PWM')
        this.judgeDrive(pinKey, levelOf(board.chip, pinKey), at);
    });
    app.viewChanges.add(({ pinKey, ...view }) => this.judgeView(pinKey, view));
    app.samples.add(({ pinKey, value }) => {
      if (clock.now() - this.pin(pinKey).history.lastHeldAt(value) > this.allowedAgeMs)
        this.blame(this.wrongReadings, `${pinKey} charted ${value}`);
    });
    for (const [pinKey, view] of Object.entries(app.views)) if (view) this.judgeView(pinKey, view);
    this.look();
  }

  tap(pinKey: string, value: number): void {
    const { drives, hold, pulse, off } = this.pin(pinKey);
    const status = this.app.views[pinKey]?.status;
    const isTileBusy = pulse && (status === 'pending' || status === 'running' || status === 'unknown');
    hold?.touched(value !== off, this.clock.now());
    if (this.app.phase.name === 'connected' && !isTileBusy) {
      drives?.tapped(value, this.clock.now());
      pulse?.tapped();
    }
    this.app.request(pinKey, value);
  }

  allOff(): void {
    for (const { drives, hold, off } of this.pins.values()) {
      if (off !== null) drives?.tapped(off, this.clock.now());
      hold?.touched(false, this.clock.now());
    }
    this.app.allOff();
  }

  apply(pinKey: string, value: number): void {
    const { setup, history, counts } = this.pin(pinKey);
    if (value !== history.value) counts?.edge(value !== Number(setup.activeLow), this.clock.now());
    history.change(value, this.clock.now());
    this.board.chip.apply(pinKey, value);
  }

  valueOf(pinKey: string): number | null {
    return this.pin(pinKey).history.value;
  }

  /** Pins whose tile does not state what the pin holds. */
  mismatches(): string[] {
    return [...this.pins].flatMap(([pinKey, { history, counts }]) => {
      const view = this.app.views[pinKey];
      if (view?.tally && counts?.isCurrent(view.tally) === false)
        return [`${pinKey} counts ${view.tally.count}`];
      const isRight = view && isLiveClaim(view) && view.value === history.value;
      return isRight ? [] : [`${pinKey} holds ${history.value} and shows ${view?.value}, ${view?.status}`];
    });
  }

  private get allowedAgeMs(): number {
    return this.clock.now() - this.link.heldUpAt <= STALE_MS ? STALE_MS : JUST_NOW_MS;
  }

  // An analog tile shows its last sample, whose age is judged as it arrives.
  private pollMsOf({ mode }: PinConfig): number {
    return mode === 'ANALOG' ? Number.MAX_SAFE_INTEGER : mode === 'INPUT' ? this.inputPollMs : 0;
  }

  private watch(setup: PinConfig): void {
    const { pinKey, mode, activeLow, behaviour } = setup;
    const { chip } = this.board;
    if (mode === 'SERVO' || (mode === 'PWM' && pinKey !== REFEREED_PWM_PIN))
      throw new Error(`The referee cannot follow ${pinKey} as ${mode}`);
    const off = mode === 'OUTPUT' ? Number(activeLow) : mode === 'PWM' ? 0 : null;
    const history = new PinHistory(
      mode === 'OUTPUT' ? levelOf(chip, pinKey) : mode === 'PWM' ? dutyOf(chip) : 0,
    );
    const drives = off === null ? null : new DriveJudge(off, history.value);
    const tally = this.app.views[pinKey]?.tally;
    this.pins.set(pinKey, {
      setup,
      off,
      history,
      drives,
      views: new ViewJudge(history, off),
      hold: behaviour === 'HOLD' ? new HoldJudge() : null,
      pulse: behaviour === 'PULSE' ? new PulseJudge(setup.pulseMs) : null,
      counts: tally ? new CountJudge(tally.count) : null,
    });
  }

  private pin(pinKey: string): Watched {
    const pin = this.pins.get(pinKey);
    if (!pin) throw new Error(`The profile has no pin ${pinKey}`);
    return pin;
  }

  private look(): void {
    const now = this.clock.now();
    this.link.look();
    for (const [pinKey, { setup, views, hold, pulse }] of this.pins) {
      if ((hold ?? pulse)?.hasStuck(now)) this.blame(this.wrongActuations, `${pinKey} stuck on`);
      if (setup.mode === 'PWM') this.followDuty(now);
      if (views.hasGoneStale(now, STALE_MS + this.pollMsOf(setup), this.link.frozenMsSince))
        this.blame(this.wrongReadings, `${pinKey} still showed ${this.app.views[pinKey]?.value}`);
    }
    this.clock.wireAfter(LOOK_MS, () => this.look());
  }

  // One look may fall between the sketch's writes to two registers.
  private followDuty(now: number): void {
    const duty = dutyOf(this.board.chip);
    if (duty === this.lastDuty && duty !== this.valueOf(REFEREED_PWM_PIN))
      this.judgeDrive(REFEREED_PWM_PIN, duty, now - LOOK_MS);
    this.lastDuty = duty;
  }

  private judgeDrive(pinKey: string, value: number | null, at: number): void {
    const { setup, off, history, drives, hold, pulse } = this.pin(pinKey);
    const isReleased = value === null && (!drives || at - this.resetAt <= 2 * LOOK_MS);
    if (drives) history.change(value, at);
    const isTrip = setup.failSafe && value === off && this.link.givesCauseToTrip(at);
    const isStartUp = value === off && at - this.startedAt <= START_UP_MS;
    const isOn = value !== null && value !== off;
    hold?.driven(isOn, at);
    const isRepeat = isOn && pulse?.acceptsStart(at) === false;
    const isPulseEnd = !isOn && pulse?.endsOnTime(at);
    if (isRepeat || (!isReleased && !isStartUp && !isTrip && !isPulseEnd && !drives?.accepts(value, at)))
      this.blame(this.wrongActuations, `${pinKey} went to ${value}`);
  }

  private judgeView(pinKey: string, view: PinView): void {
    const { setup, views, drives, pulse, counts } = this.pin(pinKey);
    if (view.status === 'restoring') drives?.restoreBegan(setup.failSafe || pulse !== null);
    if (isLiveClaim(view) && view.status !== 'undriven' && view.value !== null) drives?.confirmed(view.value);
    if (!views.accepts(view, this.clock.now(), this.allowedAgeMs + this.pollMsOf(setup)))
      this.blame(this.wrongReadings, `${pinKey} showed ${view.value}, ${view.status}`);
    if (isLiveClaim(view) && pulse?.acceptsOutcome(view) === false)
      this.blame(this.wrongReadings, `${pinKey} told of a pulse that it did not give`);
    // A tile that is not live shows the last count seen, whatever its age.
    const ageMs = isLiveClaim(view) ? this.allowedAgeMs : Number.MAX_SAFE_INTEGER;
    if (view.tally && counts?.accepts(view.tally, this.clock.now(), ageMs) === false)
      this.blame(this.wrongReadings, `${pinKey} counted ${view.tally.count}`);
  }

  private blame(list: string[], what: string): void {
    list.push(`${what} at ${this.clock.now().toFixed(0)} ms`);
  }
}
