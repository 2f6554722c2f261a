import type { PinTakenOver } from '../../model/takeOver';
import type { BoardProfile, Findings, ModuleFamily } from '../../model/types';
import type { LinkNews, LinkOwner } from '../link/news';
import type { Phase } from './machine';

export interface TakeOver {
  findings: Findings;
  pins: PinTakenOver[];
  areOutputsHalted: boolean;
  /** Whether the board has restarted since this phone last looked, and whether that was while connected. */
  restart: 'inUse' | 'unseen' | null;
}

export type BoardNews =
  | LinkNews
  | { type: 'phase'; phase: Phase }
  | { type: 'module'; moduleFamily: ModuleFamily }
  | ({ type: 'takenOver' } & TakeOver)
  | { type: 'lockChanging' }
  | { type: 'lockRefused'; text: string };

/** The store, as one board's connection sees it. */
export interface BoardOwner extends LinkOwner {
  /** Every saved board, this one included. */
  profiles(): BoardProfile[];
  tell(news: BoardNews): void;
}
