import type { Heard } from '../connection/machine';

export const STRAY_BYTES_KEPT = 200;

// A module's own notices are left out: they do not come from the board.
const MODULE_NOTICES = /OK\+[A-Z]{4}(:\w+)?|\+?(DIS)?CONNECTED\S*|ERROR/g;

/** At a wrong baud rate a good part of the bytes is not text at all. */
export function judgeStrayBytes(bytes: string): Heard {
  const own = bytes.replace(MODULE_NOTICES, '').replace(/[ \t\r\n]/g, '');
  if (own === '') return 'nothing';
  return own.replace(/[!-~]/g, '').length > own.length / 5 ? 'garbage' : 'text';
}
