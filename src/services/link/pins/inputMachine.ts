import type { PinView, Tally } from '../../../model/types';

const HOLD_MS = 200;

export type InputState =
  /** The value, if any, is from before the app may have missed a change. */
  | { name: 'unread'; value: number | null }
  | { name: 'live'; value: number }
  /** A new level stays long enough to be seen. `hasLeft` notes that the pin has been at the other one meanwhile. */
  | { name: 'holding'; value: number; until: number; latest: number; hasLeft: boolean; staleAt: number };

export type InputEvent =
  /** A level is never held past `staleAt`, when its reading is too old to be called live. */
  | { type: 'level' | 'measured'; value: number; now: number; staleAt: number }
  | { type: 'time'; now: number }
  | { type: 'missed' };

const hold = (value: number, latest: number, now: number, staleAt: number): InputState => ({
  name: 'holding',
  value,
  until: Math.min(now + HOLD_MS, staleAt),
  latest,
  hasLeft: latest !== value,
  staleAt,
});

export const latestOf = (state: InputState) => (state.name === 'holding' ? state.latest : state.value);

/** Returns the same object for an event that changes nothing. */
export function nextInput(state: InputState, event: InputEvent): InputState {
  switch (event.type) {
    case 'missed':
      return state.name === 'unread' ? state : { name: 'unread', value: latestOf(state) };
    case 'measured':
      return { name: 'live', value: event.value };
    case 'level': {
      const { value, now, staleAt } = event;
      if (state.name === 'holding')
        return { ...state, latest: value, hasLeft: state.hasLeft || value !== state.value, staleAt };
      return state.value === null || state.value === value
        ? { name: 'live', value }
        : hold(value, value, now, staleAt);
    }
    case 'time':
      if (state.name !== 'holding' || event.now < state.until) return state;
      // The level changed during the hold, so the new one is held in turn.
      if (state.hasLeft) return hold(1 - state.value, state.latest, event.now, state.staleAt);
      return { name: 'live', value: state.latest };
  }
}

export const inputViewOf = ({ name, value }: InputState, tally?: Tally): PinView => ({
  value,
  status: name === 'unread' ? 'waiting' : 'confirmed',
  reason: null,
  tally,
});
