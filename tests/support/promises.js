import { isNearerOff, isWritable, offValueOf } from '../../src/model/pins';

const EXPIRY_MS = 2000;
const LAPSE_MS = 1000;
// A level stays on the lamp for 200 ms, and a pulse behind it for as long again.
const LAMP_MS = 400;
const SHOWN_AS_TRUE = ['confirmed', 'sent'];

/** The values that something has had, so that a tile that is merely late can be told from one that lies. */
class History {
  endedAt = new Map();

  constructor(value) {
    this.value = value;
  }

  set(value, now) {
    this.endedAt.set(this.value, now);
    this.value = value;
  }

  hadSince(value, since) {
    return value === this.value || this.endedAt.get(value) >= since;
  }
}

/**
 * Holds one pin's tile and the pin itself to the link's promises. `world` comes from sequence.js: the app,
 * the board, and how much lateness this radio and sketch excuse.
 */
export class PinJudge {
  driven = new History(null);
  applied = new History(0);
  /** The gestures since the pin last changed its meaning. */
  gestures = [];
  /** Until when each value may be restored. */
  restorable = new Map();
  /** What may still land from setups that the board has yet to give up. */
  leftovers = [];
  lastShown = null;
  reported = null;
  offlineSince = Infinity;
  editPendingAt = -Infinity;

  constructor(pinKey, world) {
    Object.assign(this, { pinKey, world });
  }

  get setup() {
    return this.world.app.pins.find(({ pinKey }) => pinKey === this.pinKey);
  }

  get view() {
    return this.world.app.views[this.pinKey];
  }

  get now() {
    return this.world.clock.now();
  }

  get latest() {
    return this.gestures.at(-1)?.value ?? null;
  }

  /** After a restart that nobody heard, a basic sketch cannot tell a pin that floats on from one that is driven on. */
  get mayBeFloating() {
    return (
      this.setup.mode === 'OUTPUT' &&
      this.view.status === 'sent' &&
      this.driven.hadSince(null, this.now - this.world.staleMs)
    );
  }

  /** The user has done something that explains the next change. */
  expectChange() {
    this.lastShown = null;
  }

  asked(value) {
    const isLower = [...this.restorable].some(
      ([held, until]) => until === Infinity && isNearerOff(this.setup, value, held),
    );
    this.gestures.push({ value, at: this.now });
    this.retire((held) => this.undoesLatest(held));
    if (isLower) this.restorable.set(value, Infinity);
    this.expectChange();
  }

  edited(before, changesMeaning) {
    this.expectChange();
    this.editPendingAt = this.now;
    if (changesMeaning || this.setup.failSafe) this.retire(() => true);
    if (!changesMeaning) return;
    this.leftovers.push(offValueOf(before));
    for (const { value, at } of this.gestures.splice(0))
      this.restorable.set(value, Math.max(this.restorable.get(value) ?? 0, at + EXPIRY_MS));
  }

  /** Promises 1, 2 and 7: the pin moves only to off, to a gesture in time, or to a value that may be restored. */
  checkPin() {
    const { now, driven } = this;
    const value = this.world.driven(this.pinKey);
    if (value === driven.value) return;
    driven.set(value, now);
    const isOff = [null, offValueOf(this.setup), ...this.leftovers].includes(value);
    const isGesture = this.gestures.some(
      (asked) =>
        asked.value === value && (now - asked.at <= EXPIRY_MS || this.world.isBeyondRecall(asked.at)),
    );
    if (!isOff && !isGesture && !(this.restorable.get(value) >= now)) this.breach(`went to ${value} unasked`);
  }

  /** Promises 2 and 4. */
  checkTile() {
    const { now, view, setup, world, driven } = this;
    const { value, status } = view;
    const memory = world.app.memoryOf(this.pinKey);
    const since = now - world.staleMs;
    if (memory.isEditPending) this.editPendingAt = now;
    else if (now - this.editPendingAt > world.lateMs) this.leftovers = [];
    if (status === 'refused') this.breach('was refused');
    if (!isWritable(setup.mode)) {
      const isWrong = !this.applied.hadSince(value, since - LAMP_MS - world.rereadMs());
      if (status === 'confirmed' && isWrong) this.breach('shows a level that it does not have');
      return;
    }

    if (SHOWN_AS_TRUE.includes(status) && !driven.hadSince(value, since) && !this.mayBeFloating)
      this.breach('shows a value that it does not have');
    if (status === 'undriven' && !driven.hadSince(null, since)) this.breach('is driven');
    if (status === 'pending' && (value !== this.latest || now - this.gestures.at(-1).at > EXPIRY_MS + 1))
      this.breach('is pending with no request open');
    // Offline it may have gone off or been reset unseen, but it cannot run at anything else.
    this.offlineSince = status === 'offline' ? Math.min(this.offlineSince, now) : Infinity;
    const isAsShown = [null, value, offValueOf(setup), ...this.leftovers].includes(driven.value);
    if (!isAsShown && value !== null && now - this.offlineSince > LAPSE_MS + world.lateMs)
      this.breach('runs behind an offline tile');
    this.checkReason();
    this.followConfirmations();
  }

  /** Once all is calm. */
  checkAtRest() {
    const { setup, view, driven } = this;
    const isServo = setup.mode === 'SERVO';
    if (!isWritable(setup.mode)) {
      if (view.status !== 'confirmed' || view.value !== this.applied.value) this.breach('is stuck');
    } else if (view.status === 'unknown' && !this.world.canRead(setup.mode)) {
      if (this.latest === 0 && !isServo && driven.value) this.breach('has missed its off');
    } else if (this.mayBeFloating) {
      if (this.latest === offValueOf(setup)) this.breach('has missed its off');
    } else if (
      view.value !== driven.value ||
      ![...SHOWN_AS_TRUE, isServo && 'undriven'].includes(view.status)
    ) {
      this.breach('is stuck');
    } else if (!isServo && (this.latest ?? offValueOf(setup)) === offValueOf(setup)) {
      if (driven.value !== offValueOf(setup)) this.breach('has missed its off');
    }
  }

  checkReason() {
    const { view, lastShown } = this;
    const noticeCount = this.world.app.notices.length;
    if (![...SHOWN_AS_TRUE, 'undriven'].includes(view.status)) return;
    const isExplained = view.reason !== null || this.world.isHalted() || noticeCount > lastShown?.noticeCount;
    if (lastShown && lastShown.value !== view.value && !isExplained)
      this.breach('changed with no word of why');
    if (lastShown?.value !== view.value) this.lastShown = { value: view.value, noticeCount };
  }

  followConfirmations() {
    const { reported } = this.world.app.memoryOf(this.pinKey);
    const isNew = reported !== this.reported;
    this.reported = reported;
    if (this.setup.failSafe || !isWritable(this.setup.mode) || reported === null) return;
    const isShown = SHOWN_AS_TRUE.includes(this.view.status);
    // A lower value stays remembered even if it was never carried out.
    if (isShown)
      this.retire(
        (held) => held !== reported && !(held === this.latest && isNearerOff(this.setup, held, reported)),
      );
    if (isShown || (isNew && !this.undoesLatest(reported))) this.restorable.set(reported, Infinity);
    else if (isNew && isNearerOff(this.setup, this.latest, reported))
      this.restorable.set(this.latest, Infinity);
  }

  undoesLatest(value) {
    const { setup, latest } = this;
    return latest !== null && (setup.mode === 'SERVO' ? value !== latest : isNearerOff(setup, latest, value));
  }

  /** A restore that is already on its way may still land. */
  retire(isOutdated) {
    for (const [value, until] of this.restorable)
      if (isOutdated(value)) this.restorable.set(value, Math.min(until, this.now + this.world.lateMs));
  }

  breach(text) {
    const { value, status } = this.view;
    this.world.breach(
      `${this.pinKey} ${text}: pin ${this.driven.value}, tile ${value} ${status}, at ${this.now}`,
    );
  }
}
