// From a greeting to knowing the board. No pin is touched here.
import { has } from '../../model/abilities';
import { newKey } from '../../model/key';
import { keysOf } from '../../model/lock';
import { BLANK_MEMORY } from '../../model/memory';
import { digitalPinsOf } from '../../model/pins';
import { expectedPin, isBlank } from '../../model/takeOver';
import type { Abilities, Findings, SavedBoard } from '../../model/types';
import { pasteConflicts } from '../../model/whoseSetup';
import type { Answer } from '../link/session/dialect';
import { proofFor, untilAnswered, type Dialogue } from '../link/session/dialogue';
import type { Command } from '../protocol/commands';
import { digestsOf, phoneNumberOf } from '../protocol/digest';
import { identityFor, NO_IDENTITY } from '../protocol/lock';
import type { ConnectionEvent, SetupQuestion } from './machine';
import type { BoardOwner } from './owner';

/** The board has restarted, or its session has closed, so it is greeted again. */
export const CHANGED: ConnectionEvent = { type: 'changed' };

type Summary = Extract<Answer, { kind: 'summary' }>;

/** Proves the key if the board is locked, and sends `question` for the board's summary. */
function* logIn(
  { isLocked }: Abilities,
  keys: string[],
  question: Command,
): Dialogue<{ identity: string; proof: ReturnType<typeof proofFor>; summary: Summary } | ConnectionEvent> {
  for (;;) {
    const reply = yield* untilAnswered({ verb: 'I' });
    if (reply.kind !== 'identity' || isLocked !== (reply.challenge !== null)) return CHANGED;
    const proof = proofFor(reply, keys);
    if (isLocked && !proof) return { type: 'failed', problem: 'locked' };
    const [proofReply, earlyReply] = proof ? yield [proof, question] : [];
    if (proof && proofReply?.kind !== 'done' && earlyReply?.kind !== 'summary') continue;
    const summary = earlyReply?.kind === 'summary' ? earlyReply : yield* untilAnswered(question);
    return summary.kind === 'summary' ? { identity: reply.identity, proof, summary } : CHANGED;
  }
}

/** Reads the pins' rows, unless the digests match what the phone expects. Null if a reply is not the rows asked for. */
function* learnPins(
  { profile, pins, states }: SavedBoard,
  { epoch, digests }: Summary,
): Dialogue<Findings['pins'] | null> {
  if (!digests) return {};
  const digital = digitalPinsOf(pins);
  const isRestoring = Object.values(states).some(({ asked }) => asked?.kind === 'restore');
  const isAfterRestart = epoch !== profile.epoch || isRestoring;
  let rows = digital.map((pin) => expectedPin(pin, states[pin.pinKey] ?? BLANK_MEMORY, isAfterRestart));
  const expected = digestsOf(rows);
  if (
    expected.ofPins !== digests.ofPins ||
    (isAfterRestart && expected.ofLastValues !== digests.ofLastValues)
  )
    rows = [];
  for (let next = digital[rows.length]; next; next = digital[rows.length]) {
    const page = yield* untilAnswered({ verb: 'T', pinKey: next.pinKey });
    if (page.kind !== 'table' || page.from !== next.pinKey) return null;
    rows.push(...page.rows);
  }
  return Object.fromEntries(
    digital.flatMap(({ pinKey }, index) => (rows[index] ? [[pinKey, rows[index]]] : [])),
  );
}

/** `epoch` is offered to the board, which keeps the first that it gets after a start. */
export function* learnBoard(
  owner: BoardOwner,
  { abilities, isFresh }: Pick<Findings, 'abilities' | 'isFresh'>,
  epoch: number,
): Dialogue<Findings | ConnectionEvent> {
  const { profile } = owner.saved();
  const ownIdentity = identityFor(profile.key ?? newKey());
  const findings: Findings = {
    abilities,
    isFresh,
    identity: null,
    isIdentityOurs: false,
    provenKey: null,
    epoch: null,
    isHeldOff: false,
    pins: {},
  };
  if (has(abilities, 'identity')) {
    const phone = has(abilities, 'setups') ? phoneNumberOf(profile.id) : undefined;
    const entry = yield* logIn(abilities, owner.profiles().flatMap(keysOf), { verb: 'G', epoch, phone });
    if ('type' in entry) return entry;
    const { summary, identity, proof } = entry;
    const pins = yield* learnPins(owner.saved(), summary);
    if (!pins) return CHANGED;
    Object.assign(findings, {
      pins,
      provenKey: proof?.key ?? null,
      removalProof: proof?.secrets.removalProof,
      identity: identity === NO_IDENTITY ? null : identity,
      isIdentityOurs: identity === NO_IDENTITY || identity === ownIdentity,
      epoch: summary.epoch,
      // The board took our epoch, so it had none. Unlike the greeting's flag, this survives a lost reply.
      isFresh: summary.epoch === epoch,
      isHeldOff: summary.isHeldOff,
    } satisfies Partial<Findings>);
  }

  const { identity } = findings;
  const conflicts = pasteConflicts(owner.saved(), findings);
  const ask = (about: SetupQuestion['about']): ConnectionEvent => ({
    type: 'mustAsk',
    question: { about, identity, epoch: findings.epoch, isLocked: abilities.isLocked, conflicts },
  });
  if (identity !== profile.identity) {
    if (
      identity &&
      owner.profiles().some((other) => other.identity === identity && other.deviceId !== profile.deviceId)
    )
      return { type: 'failed', problem: 'anotherBoards' };
    if (profile.identity !== null) return ask(isBlank(findings.pins) ? 'blankBoard' : 'otherBoard');
  }
  if (Object.keys(conflicts).length > 0) return ask('paste');
  if (identity !== null || !has(abilities, 'identity')) return findings;
  const offerReply = yield* untilAnswered({ verb: 'I', hex: ownIdentity });
  return offerReply.kind === 'identity' ? { ...findings, identity: offerReply.identity } : CHANGED;
}
