// Decides why an output has gone to a value. Null means that nobody asked for it.
import { isNearerOff, offValueOf } from '../../src/model/pins';
import type { PinSetup } from '../../src/model/types';
import type { PinBooks, TileBooks } from './books';
import { lastValues, type Change } from './pinHistory';
import { EXPIRY_MS, type Request } from './requestBook';

export const PULSE_ERROR_MS = 2;
// The link's own timeout, which empties the phone's queue.
const SUPERVISION_MS = 6000;

type Drive = Pick<Change, 'value' | 'at'>;
type Why = Omit<Change, 'value' | 'at'> | null;

const isRestorable = ({ failSafe, behaviour, startUp }: PinSetup) =>
  !failSafe && behaviour === 'SWITCH' && startUp !== 'STAY_OFF';

export function explainStart({ setups, driven }: PinBooks, { value }: Drive): Why {
  const startsAt = (setup: PinSetup) =>
    value === offValueOf(setup) || (setup.startUp === 'LAST' && lastValues(driven.changes).includes(value));
  return value === null || setups.possible.some(startsAt) ? { cause: 'restart' } : null;
}

function byBoard({ board, driven, setups, ownValue }: PinBooks, { value, at }: Drive): Why {
  const stopped = setups.possible.filter((setup) => value === offValueOf(setup));
  const isOnTime = Math.abs(at - (driven.latest.pulseEndsAt ?? Infinity)) <= PULSE_ERROR_MS;
  if (value === ownValue) return { cause: 'ownCode' };
  if (stopped.length > 0 && isOnTime) return { cause: 'pulseEnd' };
  return !board.isBasic && stopped.some(({ failSafe }) => failSafe) && board.link.givesCauseToTrip(at)
    ? { cause: 'failSafe' }
    : null;
}

function byTap({ board, driven }: PinBooks, tile: TileBooks, { value, at }: Drive, request: Request): Why {
  const { isOff, tappedAt, pulseMs, wasCarriedOut } = request;
  const isLower = isNearerOff(tile.setup, value ?? 0, driven.value ?? 0);
  // Only the app can stop a write on its way to a basic sketch, and only while it runs.
  const lifeMs = board.isBasic && tile.phone.pausedAt >= tappedAt ? SUPERVISION_MS : EXPIRY_MS;
  if (!isOff && !isLower && at - tappedAt > lifeMs) return null;
  return pulseMs && wasCarriedOut ? null : { cause: 'tap', pulseEndsAt: pulseMs && at + pulseMs };
}

/** An open request is neither replayed nor undone. */
export function restorableBy(
  { phone, setup, requests }: TileBooks,
  changes: Change[],
  at: number,
): (number | null)[] {
  const asked =
    requests.open.findLast(({ tappedAt, isGivenUp }) => tappedAt < at && !isGivenUp)?.value ?? null;
  return lastValues(changes, phone.app.boardId).map((last) => {
    if (asked === null || last === null || asked === last) return last;
    return setup.mode === 'SERVO' ? null : isNearerOff(setup, asked, last) ? asked : last;
  });
}

function byRestore(pin: PinBooks, tile: TileBooks, { value }: Drive, sentAt: number): Why {
  const { setup, phone } = tile;
  const { latest } = pin.driven;
  const isOff = value === offValueOf(setup);
  if (tile.resumed.includes(value)) return { cause: 'restore' };
  // An output must not float.
  if (isOff && latest.value === null) return { cause: latest.cause === 'restart' ? 'restart' : 'setUp' };
  if (
    isOff &&
    setup.failSafe &&
    latest.at <= Math.max(phone.openedAt, phone.pausedAt, pin.board.link.mayHaveClosedAt)
  )
    return {
      cause:
        Math.max(tile.settledIn, phone.pausedAt, latest.at) < phone.openedAt ? 'stoppedLate' : 'failSafe',
    };
  // The protocol has no conditional write, so a restore under way overwrites what own code writes meanwhile.
  const learnt = pin.driven.changes.filter(({ cause, at }) => cause !== 'ownCode' || at < phone.openedAt);
  const start = learnt.at(-1);
  // A basic sketch cannot tell that it has restarted, nor what a PWM pin or servo holds.
  if (!pin.board.isBasic && (start?.cause !== 'restart' || start.at < tile.settledIn)) return null;
  if (start !== latest && value === start?.value) return { cause: 'restore' };
  const isHalted = phone.app.profile?.areOutputsHalted;
  if (isOff && (isHalted || !isRestorable(tile.setupOnConnecting))) return { cause: 'restart' };
  const isHeldBack = isHalted && pin.driven.lastSet.by === phone.app.boardId;
  const restores =
    !isHeldBack &&
    isRestorable(tile.setupOnConnecting) &&
    phone.app.store.getState().settings.restoreOnConnect;
  const isRewrite = pin.board.isBasic && setup.mode !== 'OUTPUT';
  return (restores || isRewrite) && restorableBy(tile, learnt, sentAt).includes(value)
    ? { cause: 'restore' }
    : null;
}

function byPhone(pin: PinBooks, tile: TileBooks, drive: Drive): Why {
  const { value } = drive;
  const isStopped = value === null || pin.setups.possible.some((setup) => value === offValueOf(setup));
  return (
    tile.requests.take(value, ({ request }) => (request ? byTap(pin, tile, drive, request) : null)) ??
    (tile.isRedefining && isStopped
      ? { cause: 'setUp' }
      : tile.requests.take(value, ({ sentAt }) => byRestore(pin, tile, drive, sentAt)))
  );
}

/** `tile` is on the phone that has had the link last. */
export function explainDrive(pin: PinBooks, tile: TileBooks, drive: Drive): Why {
  const onBoard = byBoard(pin, drive);
  const why = onBoard ? null : byPhone(pin, tile, drive);
  return why ? { ...why, by: tile.phone.app.boardId } : onBoard;
}
