import Denque from 'denque';
import { LIMITS } from '../model/fields';
import type { AnalogSample } from '../model/types';
import { Listeners } from './listeners';

/** The latest readings of one analog pin. */
export class SampleTrack {
  private readonly ring = new Denque<AnalogSample>([], { capacity: LIMITS.windowSize.max });
  private readonly listeners = new Listeners<void>();

  readonly subscribe = this.listeners.add;
  readonly newest = () => this.ring.peekBack();

  add(sample: AnalogSample): void {
    this.ring.push(sample);
    this.listeners.emit();
  }

  /** Oldest first. */
  lastValues(count: number): number[] {
    return this.ring
      .toArray()
      .slice(-count)
      .map(({ value }) => value);
  }
}

/** Analog history, in memory only, and outside the store so that a reading touches one chart. */
export class Samples {
  private readonly tracks = new Map<string, SampleTrack>();

  of(pinId: string): SampleTrack {
    const track = this.tracks.get(pinId) ?? new SampleTrack();
    this.tracks.set(pinId, track);
    return track;
  }

  keepOnly(isWanted: (pinId: string) => boolean): void {
    for (const pinId of this.tracks.keys()) if (!isWanted(pinId)) this.tracks.delete(pinId);
  }
}
