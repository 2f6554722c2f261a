import { secretsFor } from '../../src/services/protocol/lock';

export const KEY = '0F1E2D3C4B5A69788796';
export const ID = 'C0FFEE42';

/** Sends a command whose reply may be slow, as when it waits for the EEPROM. */
export async function askPatiently(board, line) {
  const replies = await board.ask(line);
  for (let wait = 0; wait < 50 && replies.length === 0; wait++)
    replies.push(...(await board.typeChecked('')));
  return replies[0]?.replace(/^[a-z]:/, '');
}

export async function challengeOf(board) {
  return (await askPatiently(board, 'I')).split(',')[2];
}

/** Answers a new challenge, and from then on uses that session's checks. */
export async function logIn(board, key = KEY) {
  board.secrets.current = secretsFor(key, ID, await challengeOf(board));
  return askPatiently(board, `F,${board.secrets.current.proof}`);
}

export async function lock(board) {
  await board.ask('V');
  await askPatiently(board, `I,${ID}`);
  return askPatiently(board, `L,${KEY}`);
}

export async function restart(board) {
  board.secrets.current = null;
  board.reset();
  await board.clock.run(30);
  await board.type('');
}
