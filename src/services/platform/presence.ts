import { AppState, type AppStateStatus } from 'react-native';
import type { Presence } from '../connection/machine';

const PRESENCES: Partial<Record<AppStateStatus, Presence>> = {
  background: 'background',
  inactive: 'covered',
};

/** Not a hook: Android remounts the screens when the text size changes, and they would miss the app's return. */
export function watchPresence(listener: (presence: Presence) => void): void {
  const tell = (state: AppStateStatus) => listener(PRESENCES[state] ?? 'active');
  AppState.addEventListener('change', tell);
  tell(AppState.currentState);
}
