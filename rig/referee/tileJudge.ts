import { changesMeaning, isWritable, offValueOf } from '../../src/model/pins';
import type { PinSetup, PinView } from '../../src/model/types';
import type { PhoneBooks, PinBooks, TileBooks } from './books';
import { CountJudge } from './countJudge';
import { PULSE_ERROR_MS, restorableBy } from './driveJudge';
import { EXPIRY_MS, RequestBook } from './requestBook';
import { isSameSetup } from './setupBook';
import { claimedValue, isClaim, isOffline, ViewJudge } from './viewJudge';
import { WordJudge } from './wordJudge';

export interface Findings {
  wrongActuations: string[];
  wrongReadings: string[];
}

/** Follows one pin on one phone: keeps its books, and puts each view before the judges. */
export class TileJudge implements TileBooks {
  readonly requests = new RequestBook();
  setupOnConnecting: PinSetup;
  isRedefining = false;
  settledIn = -Infinity;
  heldBack: (number | null)[] = [];
  resumed: (number | null)[] = [];
  private view: PinView = { value: null, status: 'offline', reason: null };
  /** The set-up that the phone last saw on the board, and each edit of it since. */
  private lineage: PinSetup[];
  private isSetupClaimed = false;
  private isPressed = false;
  private values: ViewJudge;
  private readonly words: WordJudge;
  private counts: CountJudge | null;
  private readonly standing = new Set<string>();

  constructor(
    private readonly pin: PinBooks,
    readonly phone: PhoneBooks,
    public setup: PinSetup,
    private readonly blame: (kind: keyof Findings, what: string) => void,
  ) {
    const tally = phone.app.views[setup.pinKey]?.tally;
    this.setupOnConnecting = setup;
    this.lineage = [setup];
    this.values = this.newViewJudge();
    this.words = new WordJudge(pin, this);
    this.counts = tally ? new CountJudge(tally.count) : null;
  }

  get isInUse(): boolean {
    return this.setup.visible || isWritable(this.setup.mode);
  }

  /** What is amiss once all is calm, or null. */
  get mismatch(): string | null {
    const { view, setup, pin, phone, off } = this;
    const { latest } = pin.driven;
    if (view.tally && this.counts?.isCurrent(view.tally) === false) return `counts ${view.tally.count}`;
    if (!this.isInUse) return null;
    if (this.requests.latest?.isOff && this.isOn) return 'has missed its off';
    if (
      phone.app.profile?.areOutputsHalted &&
      pin.driven.lastSet.by === phone.app.boardId &&
      this.isOn &&
      latest.cause === 'restart'
    )
      return 'is on in a halt';
    // A basic sketch's PWM pins and servos cannot be read.
    if (view.status === 'unknown' && pin.board.isBasic && (off === null || setup.mode === 'PWM')) return null;
    if (isClaim(view) && this.values.wrongSince === Infinity) return null;
    return `holds ${latest.value ?? pin.applied.value} and shows ${view.value}, ${view.status}`;
  }

  /** False if its control takes no tap at this moment. */
  tapped(value: number, now: number): boolean {
    const { behaviour, pulseMs } = this.setup;
    const isOff = value === this.off;
    const isPulse = behaviour === 'PULSE' && !isOff;
    this.isPressed = !isOff;
    if (isOffline(this.view) || (isPulse && ['pending', 'running'].includes(this.view.status))) return false;
    this.requests.open.push({ value, isOff, tappedAt: now, ...(isPulse && { pulseMs }) });
    return true;
  }

  /** Offline it covers every pin, since another phone may have made any of them an output. */
  allOff(now: number): void {
    this.isPressed = false;
    if (this.hasOff || isOffline(this.view))
      this.requests.open.push({ value: this.off, isOff: true, tappedAt: now });
  }

  /** No finger stays on a screen that has gone. */
  leftScreen(now: number): void {
    if (this.setup.behaviour === 'HOLD' && this.isPressed) this.tapped(this.off ?? 0, now);
  }

  /** Readings are saved only now and then, so the tile falls back to an older one with its date. */
  killed(): void {
    if (!isWritable(this.setup.mode)) this.values = this.newViewJudge();
  }

  resumeOutputs(): void {
    this.resumed = this.heldBack.splice(0);
    this.words.expectChange();
  }

  edge(level: number, now: number): void {
    this.counts?.edge(level !== Number(this.setup.activeLow), now);
  }

  sent([verb, pinKey = this.setup.pinKey, field]: string[], now: number): void {
    if (pinKey !== this.setup.pinKey || !['W', 'P', 'Q'].includes(verb ?? '')) return;
    const value = verb === 'Q' ? this.off : Number(verb === 'W' ? field : !this.off);
    this.requests.written(value, now);
    if (value === this.off) this.pin.offsSentAt.set(this.phone, now);
  }

  edited(setup: PinSetup): void {
    this.isRedefining ||= changesMeaning(this.setup, setup);
    this.lineage.push(setup);
    this.takeSetup(setup);
    if (!isOffline(this.view)) this.pin.setups.offered(setup);
  }

  /** Promise 12: the phone takes over the board's set-up, and an edit stands only on the one that it was made to. */
  connected(setup: PinSetup): void {
    const { setups } = this.pin;
    const { app } = this.phone;
    const isAdopted = !isSameSetup(setup, this.setup);
    const editStands = this.settledIn > -Infinity && this.lineage.some((known) => isSameSetup(known, setup));
    const isRight = isAdopted
      ? setups.mayHold(setup) && Boolean(app.notices.at(-1)?.includes('set-up of')) && !editStands
      : this.lineage.some(setups.mayHold);
    if (!isRight && !setups.mayBeBlank)
      this.blame(
        'wrongReadings',
        isAdopted ? 'changed its set-up with no cause or no word' : 'kept a set-up that was replaced',
      );
    if (isAdopted) [this.lineage, this.isRedefining] = [[setup], false];
    this.isRedefining ||= setups.mayBeBlank && setups.possible.some((held) => changesMeaning(held, setup));
    this.takeSetup(setup);
    this.setupOnConnecting = setup;
    if (!setups.mayHold(setup)) setups.offered(setup);
    if (!this.hasOff) this.requests.open = this.requests.open.filter(({ isOff }) => !isOff);
    if (app.profile?.areOutputsHalted)
      this.heldBack.push(...restorableBy(this, this.pin.driven.changes, Infinity));
  }

  shown(view: PinView, now: number): void {
    const { pin, phone, setup } = this;
    const ageMs = pin.board.link.readingAgeMs + this.pollMs;
    const complaint = isWritable(setup.mode) && this.words.complaintAbout(view, now);
    this.view = view;
    if (complaint) this.blame('wrongReadings', complaint);
    if (!this.values.accepts(view, now, ageMs))
      this.blame('wrongReadings', `showed ${view.value}, ${view.status}`);
    // A tile that is not live shows the last count seen, whatever its age.
    if (
      view.tally &&
      this.counts?.accepts(view.tally, now, isClaim(view) ? ageMs : Number.MAX_SAFE_INTEGER) === false
    )
      this.blame('wrongReadings', `counted ${view.tally.count}`);
    if (view.status === 'restoring' && view.reason === 'unconfirmed')
      for (const request of this.requests.open) request.isGivenUp = true;
    if (!isClaim(view)) return;
    const tap = this.requests.latest;
    // A tap for the value that the pin has moves nothing, but sets it all the same.
    if (
      tap?.wasSent &&
      tap.value !== pin.driven.lastSet.value &&
      !tap.wasCarriedOut &&
      !view.reason &&
      tap.value === pin.driven.value &&
      !this.isOutOfDate
    )
      pin.driven.add({ value: tap.value, at: now, cause: 'tap', by: phone.app.boardId });
    const change = pin.driven.changes.findLast(({ by }) => by === phone.app.boardId);
    if (change?.value === claimedValue(view)) change.isConfirmed = true;
    this.requests.close();
    this.resumed = [];
    this.isRedefining = false;
    this.settledIn = phone.openedAt;
  }

  /** Judges what must not last. To be called every few ms. */
  look(now: number): void {
    const { view, setup, pin, phone, requests } = this;
    const { link, isBasic } = pin.board;
    const { latest } = pin.driven;
    const isOwnOn = latest.by === phone.app.boardId && this.isOn;
    const isAway = isOffline(view) || phone.app.presence === 'background';
    if (!isAway && (this.isPressed || setup.behaviour !== 'HOLD')) pin.attendedAt = now;
    const isLeft = isOwnOn && now - Math.max(pin.attendedAt, latest.at) > link.releaseMs;
    const hasStuck =
      (isLeft && !isBasic && pin.setups.possible.every(({ failSafe }) => failSafe)) ||
      (isOwnOn && now > (latest.pulseEndsAt ?? Infinity) + PULSE_ERROR_MS);
    this.blameOnce('wrongActuations', 'stuck on', hasStuck);
    this.blameOnce(
      'wrongReadings',
      'ran behind an offline tile',
      isLeft && view.status === 'offline' && (view.value ?? latest.value) !== latest.value,
    );
    const isStale =
      (isClaim(view) || isOwnOn) && link.hasAppRun(this.values.wrongSince, link.staleMs + this.pollMs);
    this.blameOnce('wrongReadings', 'still showed an old value', isStale);
    const isPendingInVain =
      view.status === 'pending' &&
      (view.value !== requests.latest?.value || link.hasAppRun(requests.latest.tappedAt, EXPIRY_MS + 1));
    this.blameOnce('wrongReadings', 'was pending with no request open', isPendingInVain && !isAway);
    this.followSetupClaim(now);
  }

  private get off(): number | null {
    return offValueOf(this.setup);
  }

  private get hasOff(): boolean {
    return this.off !== null || (this.setup.failSafe && !this.pin.board.isBasic);
  }

  private get isOn(): boolean {
    const { driven, setups } = this.pin;
    return driven.value !== null && setups.possible.every((setup) => driven.value !== offValueOf(setup));
  }

  /** The board has restarted, and the phone has yet to hear of it. */
  private get isOutOfDate(): boolean {
    return this.pin.board.starts.some((at) => at >= this.phone.openedAt);
  }

  /** How long a change can go unheard because the board does not push it. */
  private get pollMs(): number {
    const { board, driven } = this.pin;
    // An analog tile shows its last sample, whose age is judged as it arrives.
    if (this.setup.mode === 'ANALOG') return Number.MAX_SAFE_INTEGER;
    const roundMs = this.phone.app.store.getState().settings.pollMs + board.link.slowRoundMs;
    if (this.setup.mode === 'INPUT') return board.isBasic ? roundMs : 0;
    // A lost read or a restore costs a round.
    return driven.changes.slice(-3).some(({ cause }) => cause === 'ownCode') ? 2 * roundMs : 0;
  }

  private followSetupClaim(now: number): void {
    const { pin, phone, setup } = this;
    if (
      this.isSetupClaimed ||
      this.isOutOfDate ||
      !isClaim(this.view) ||
      phone.app.isSetupPending(setup.pinKey)
    )
      return;
    this.isSetupClaimed = true;
    this.lineage = [setup];
    pin.setups.claimed(setup, now);
  }

  private takeSetup(setup: PinSetup): void {
    const isRedefined = changesMeaning(this.setup, setup);
    this.setup = setup;
    this.isSetupClaimed = false;
    if (!isRedefined) return;
    this.requests.redefined(this.off);
    this.words.expectChange();
    this.values = this.newViewJudge();
    this.counts = null;
  }

  private newViewJudge(): ViewJudge {
    const { driven, applied, board } = this.pin;
    const { mode } = this.setup;
    return new ViewJudge(isWritable(mode) ? driven : applied, this.off, board.isBasic && mode === 'OUTPUT');
  }

  private blameOnce(kind: keyof Findings, what: string, isSo: boolean): void {
    if (isSo && !this.standing.has(what)) this.blame(kind, what);
    if (isSo) this.standing.add(what);
    else this.standing.delete(what);
  }
}
