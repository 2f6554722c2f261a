import { DiagnosticsPage } from '../components/Diagnostics';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';

export function DiagnosticsScreen({ route }: ScreenProps<'Diagnostics'>) {
  const board = useAppSelector((state) => state.boards[route.params.boardId]);
  return board ? <DiagnosticsPage board={board} /> : null;
}
