import Denque from 'denque';
import { LIMITS } from '../model/fields';
import type { TracePoint } from '../model/trace';
import type { AnalogSample } from '../model/types';
import { Listeners } from './listeners';

/** The latest readings of one analog pin. */
class SampleTrack {
  private readonly ring = new Denque<TracePoint>([], { capacity: LIMITS.windowSize.max });
  private readonly listeners = new Listeners<void>();
  private isInterrupted = true;

  readonly subscribe = this.listeners.add;
  readonly newest = () => this.ring.peekBack();

  add(sample: AnalogSample): void {
    this.ring.push({ ...sample, followsGap: this.isInterrupted });
    this.isInterrupted = false;
    this.listeners.emit();
  }

  /** Leaves a gap in the chart before the next reading. */
  interrupt(): void {
    this.isInterrupted = true;
  }

  /** Oldest first. */
  last(count: number): TracePoint[] {
    return this.ring.toArray().slice(-count);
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

  interrupt(pinId: string): void {
    this.tracks.get(pinId)?.interrupt();
  }

  interruptAll(): void {
    for (const track of this.tracks.values()) track.interrupt();
  }

  keepOnly(isWanted: (pinId: string) => boolean): void {
    for (const pinId of this.tracks.keys()) if (!isWanted(pinId)) this.tracks.delete(pinId);
  }
}
