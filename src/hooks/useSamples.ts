import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useReducer } from 'react';
import type { TracePoint } from '../model/trace';
import { Samples } from '../services/samples';

export const SamplesContext = createContext(new Samples());

/** The pin's latest readings, oldest first. Renders again with each new one, unless another screen is on top. */
export function useSamples(pinId: string, count: number): TracePoint[] {
  const navigation = useNavigation();
  const track = useContext(SamplesContext).of(pinId);
  const [, refresh] = useReducer((renders: number) => renders + 1, 0);
  useEffect(() => track.subscribe(() => navigation.isFocused() && refresh()), [track, navigation]);
  return track.last(count);
}
