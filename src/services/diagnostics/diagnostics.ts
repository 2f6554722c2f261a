import Denque from 'denque';
import type { Abilities } from '../../model/types';
import type { LinkStats } from '../link/session/channel';
import type { Secrets } from '../protocol/lock';
import { TrafficLog } from './trafficLog';

const ROUND_TRIPS_KEPT = 21;

/** What has happened on one board's link. Outside the store, so that nothing renders for it while unseen. */
export class Diagnostics implements LinkStats {
  readonly log = new TrafficLog();
  /** From the last greeting, also of a board that could not be used. */
  abilities: Abilities | null = null;
  /** Attempts to connect again after a failure or a drop. */
  retries = 0;
  lostCommands = 0;
  resets = 0;
  private readonly roundTrips = new Denque<number>([], { capacity: ROUND_TRIPS_KEPT });

  constructor(readonly boardId: string) {}

  /** The median of the latest few. */
  get roundTripMs(): number | undefined {
    return this.roundTrips.toArray().sort((a, b) => a - b)[this.roundTrips.length >> 1];
  }

  noteGreeting(abilities: Abilities): void {
    this.abilities = abilities;
  }

  noteRoundTrip(ms: number): void {
    this.roundTrips.push(ms);
  }

  noteLoss(): void {
    this.lostCommands++;
  }

  noteSecrets({ fromBoard }: Secrets): void {
    this.log.secret = fromBoard;
  }
}
