// Opening a session takes several exchanges in a row, each of which may be lost.
import type { Command } from '../../protocol/commands';
import { secretsFor, type Secrets } from '../../protocol/lock';
import { HEARTBEAT } from './channel';
import type { Answer } from './dialect';

/** Yields commands that go out together, and is resumed with their answers. The session bounds its time. */
export type Dialogue<Result> = Generator<Command[], Result, Answer[]>;

export function* untilAnswered(command: Command): Dialogue<Answer> {
  for (;;) {
    const [answer] = yield [command];
    if (answer && answer.kind !== 'lost') return answer;
  }
}

/** The command that answers a board's challenge, if one of the keys is the board's. Trying them sends nothing. */
export function proofFor(reply: Answer, keys: string[]): { verb: 'F'; key: string; secrets: Secrets } | null {
  if (reply.kind !== 'identity' || reply.challenge === null) return null;
  for (const key of keys) {
    const secrets = secretsFor(key, reply.identity, reply.challenge);
    if (secrets) return { verb: 'F', key, secrets };
  }
  return null;
}

/** Opens a closed session again. `key` is null if unlocked. False if the board has restarted or its lock has changed. */
export function* reopening(key: string | null): Dialogue<boolean> {
  if (key === null) return (yield* untilAnswered({ verb: 'C' })).kind !== 'closed';
  for (;;) {
    // Read the restart flag first, with a heartbeat: the proof clears it. If that is lost, a later reply has it too.
    const [reply] = yield [{ verb: 'I' }, HEARTBEAT];
    if (!reply || reply.kind === 'lost') continue;
    const proof = proofFor(reply, [key]);
    if (!proof) return false;
    const [answer] = yield [proof];
    if (answer?.kind === 'done') return true;
  }
}
