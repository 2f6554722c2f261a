import Denque from 'denque';
import { TrafficLog } from './trafficLog';

const ROUND_TRIPS_KEPT = 21;

/** What has happened on one board's link. Outside the store, so that nothing renders for it while unseen. */
export class Diagnostics {
  readonly log = new TrafficLog();
  retries = 0;
  resets = 0;
  private readonly roundTrips = new Denque<number>([], { capacity: ROUND_TRIPS_KEPT });

  constructor(readonly boardId: string) {}

  /** The median of the latest few. */
  get roundTripMs(): number | undefined {
    return this.roundTrips.toArray().sort((a, b) => a - b)[this.roundTrips.length >> 1];
  }

  addRoundTrip(ms: number): void {
    this.roundTrips.push(ms);
  }
}
