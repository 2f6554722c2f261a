import { createContext, useContext, useSyncExternalStore } from 'react';
import type { TracePoint } from '../model/trace';
import { Samples } from '../services/samples';

export const SamplesContext = createContext(new Samples());

/** The pin's latest readings, oldest first. Renders again with each new one. */
export function useSamples(pinId: string, count: number): TracePoint[] {
  const track = useContext(SamplesContext).of(pinId);
  useSyncExternalStore(track.subscribe, track.newest);
  return track.last(count);
}
