import { useEffect } from 'react';
import { AppState } from 'react-native';
import { enterBackground, enterForeground } from '../store/controlActions';
import { useAppDispatch } from './useStore';

export function useLifeCycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // 'inactive' is a passing state on iOS, such as under the control centre, and the app still runs.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch(enterBackground());
      if (state === 'active') dispatch(enterForeground());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
