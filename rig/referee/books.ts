// What the referee knows. It comes from the pins, the wire, the gestures and the screen, and none from the app's memory.
import type { PinSetup } from '../../src/model/types';
import type { HeadlessApp } from '../headlessApp';
import type { LinkWatch } from './linkWatch';
import type { PinHistory, ValueHistory } from './pinHistory';
import type { RequestBook } from './requestBook';
import type { SetupBook } from './setupBook';

export interface BoardBooks {
  link: LinkWatch;
  isBasic: boolean;
  /** When the sketch has started. */
  starts: number[];
}

export interface PinBooks {
  board: BoardBooks;
  driven: PinHistory;
  applied: ValueHistory;
  setups: SetupBook;
  /** The last moment at which a phone had a right to keep it on, were it a Hold or a fail-safe pin. */
  attendedAt: number;
  /** When each phone has last sent an off. After a restart that moves no pin, but replaces its last value. */
  offsSentAt: Map<PhoneBooks, number>;
  /** The sketch's own code is about to write it. */
  ownValue?: number;
}

export interface PhoneBooks {
  app: HeadlessApp;
  /** When its latest session began to open. */
  openedAt: number;
  /** The last moment at which it was in the background or frozen. */
  pausedAt: number;
}

/** One pin on one phone. */
export interface TileBooks {
  phone: PhoneBooks;
  setup: PinSetup;
  setupOnConnecting: PinSetup;
  requests: RequestBook;
  /** Its user has changed what the pin's values mean, and the tile has not settled since. */
  isRedefining: boolean;
  /** The `openedAt` of the last session in which it has settled. */
  settledIn: number;
  /** What a halt has kept from being restored, and what of it the user has since asked for. */
  heldBack: (number | null)[];
  resumed: (number | null)[];
}
