import { AppState, type AppStateStatus } from 'react-native';
import type { Presence } from '../connection/machine';

const PRESENCES: Partial<Record<AppStateStatus, Presence>> = {
  background: 'background',
  inactive: 'covered',
};

/** Not in a component: Android mounts the screens anew at a change of text size, and they would miss the return. */
export function watchPresence(listener: (presence: Presence) => void): void {
  const tell = (state: AppStateStatus) => listener(PRESENCES[state] ?? 'active');
  AppState.addEventListener('change', tell);
  tell(AppState.currentState);
}
