import { has } from '../../../model/abilities';
import { newIdentity } from '../../../model/key';
import type { Abilities } from '../../../model/types';
import type { Command } from '../../protocol/commands';
import { NO_IDENTITY, secretsFor, type Secrets } from '../../protocol/lock';
import type { Exchange } from './channel';
import type { Answer } from './dialect';

// The key is known to be right, so only damage can fail a proof.
const MOST_FAILED_PROOFS = 5;

export interface OpenerListener {
  /** A challenge shows which of them is the board's, so none is given away by trying. */
  keys(): string[];
  /** Told once, and on a locked board only if the key is right. Null for a sketch without one. */
  onIdentity(identity: string | null, provenKey: string | null): void;
  onSecrets(secrets: Secrets): void;
  onLockedOut(): void;
  /** The board is not as it was at the greeting. */
  onChanged(): void;
  onLost(): void;
}

/**
 * Opens the board's session: by asking who it is, by the key if it is locked, and otherwise by C.
 * One attempt at a time: a second, held up by the radio, would open the way for a late write behind it.
 */
export class Opener {
  private step: 'idle' | 'asking' | 'opening' = 'idle';
  private identity: string | null = null;
  private proposal: string | undefined;
  private failedProofs = 0;

  constructor(
    private readonly abilities: Abilities,
    private readonly send: (exchange: Exchange) => void,
    private readonly onOpen: () => void,
    private readonly listener: OpenerListener,
  ) {}

  get isIdle(): boolean {
    return this.step === 'idle';
  }

  /** The command that opens the session is on its way, so those behind it will be obeyed. */
  get isOpening(): boolean {
    return this.step === 'opening';
  }

  attempt(): void {
    const { abilities } = this;
    if (!has(abilities, 'identity') || (this.identity !== null && !abilities.isLocked)) return this.reopen();
    const isFirst = this.identity === null;
    let told: Answer = { kind: 'lost' };
    this.step = 'asking';
    this.send({
      command: { verb: 'I', hex: this.proposal },
      onAnswer: (answer) => (isFirst ? this.takeIdentity(answer) : (told = answer)),
    });
    if (isFirst) return;
    // Only its refusal shows that the board has not restarted, which a proof would cover up.
    this.send({
      command: { verb: 'B' },
      onAnswer: (answer) =>
        this.takeIdentity(
          answer.kind === 'lost' || (answer.kind === 'closed' && answer.fresh) ? { kind: 'lost' } : told,
        ),
    });
  }

  private reopen(): void {
    this.open({ verb: 'C' }, () => this.listener.onChanged());
  }

  private takeIdentity(answer: Answer): void {
    const { listener } = this;
    this.step = 'idle';
    if (answer.kind === 'lost') return;
    if (answer.kind !== 'identity' || this.abilities.isLocked !== (answer.challenge !== null))
      return listener.onChanged();
    const { identity, challenge } = answer;
    if (identity === NO_IDENTITY) return void (this.proposal ??= newIdentity());
    if (identity !== (this.identity ?? identity)) return listener.onChanged();
    const key = challenge && listener.keys().find((held) => secretsFor(held, identity, challenge));
    const secrets = key && secretsFor(key, identity, challenge);
    if (secrets) this.prove(secrets);
    else if (challenge) return listener.onLockedOut();
    else this.onOpen();
    if (this.identity !== null) return;
    this.identity = identity;
    listener.onIdentity(identity, key ?? null);
  }

  private prove(secrets: Secrets): void {
    this.listener.onSecrets(secrets);
    this.open({ verb: 'F', hex: secrets.proof }, () => {
      if (++this.failedProofs >= MOST_FAILED_PROOFS) this.listener.onLost();
    });
  }

  private open(command: Command, onRefusal: () => void): void {
    this.step = 'opening';
    this.send({
      command,
      onAnswer: (answer) => {
        this.step = 'idle';
        if (answer.kind === 'closed' && !answer.fresh) onRefusal();
        if (answer.kind === 'lost' || answer.kind === 'closed') return;
        this.failedProofs = 0;
        this.onOpen();
      },
    });
  }
}
