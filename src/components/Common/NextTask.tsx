import type { ReactNode } from 'react';
import { useGrowing } from '../../hooks/useGrowing';

/** Mounts its children a task later than itself, so that the link gets a turn in between. */
export function NextTask({ children }: { children: ReactNode }): ReactNode {
  return useGrowing([children], 0, 1)[0];
}
