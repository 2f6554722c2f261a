import type { AppSettings, PinMemory, PinView, SavedBoard } from '../../model/types';

export type AllOffOutcome = 'done' | 'servoLeft' | 'remembered';

export interface Remembered {
  memory: PinMemory;
  /** Null if the board has not shown the pin's value on this link. */
  seenMsAgo: number | null;
}

export type LinkNews =
  | { type: 'views'; views: Record<string, PinView> }
  | { type: 'memories'; memories: Record<string, Remembered> }
  /** Every analog reading, changed or not. */
  | { type: 'sample'; pinKey: string; value: number }
  | { type: 'error'; text: string }
  | { type: 'allOff'; outcome: AllOffOutcome };

/** The store, as a link sees it. */
export interface LinkOwner {
  saved(): SavedBoard & { settings: AppSettings };
  dateOf(msAgo: number): string;
  tell(news: LinkNews): void;
}
