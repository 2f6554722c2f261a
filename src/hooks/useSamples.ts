import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useReducer } from 'react';
import type { TracePoint } from '../model/trace';
import { Samples } from '../services/samples';

export const SamplesContext = createContext(new Samples());

// A chart is not much wider than this, so a long window takes several readings to move by a point.
const CHART_POINTS = 100;

/** The pin's latest readings, oldest first. Renders again as they move its chart, unless another screen is on top. */
export function useSamples(pinId: string, count: number): TracePoint[] {
  const navigation = useNavigation();
  const track = useContext(SamplesContext).of(pinId);
  const [, refresh] = useReducer((renders: number) => renders + 1, 0);
  useEffect(() => {
    let undrawn = 0;
    return track.subscribe(() => {
      if (++undrawn < count / CHART_POINTS || !navigation.isFocused()) return;
      undrawn = 0;
      refresh();
    });
  }, [track, navigation, count]);
  return track.last(count);
}
