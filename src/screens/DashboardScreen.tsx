import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { OpenDiagnostics, OpenLayout } from '../components/Common/HeaderActions';
import { ScrollArea } from '../components/Common/touch/scrollArea';
import { BoardBar } from '../components/Dashboard/BoardBar';
import { ConnectionAdvice } from '../components/Dashboard/ConnectionAdvice';
import { GridFrame } from '../components/Dashboard/GridFrame';
import { PinGrid } from '../components/Dashboard/PinGrid';
import { Colors } from '../constants/Colors';
import { Surfaces } from '../constants/Layout';
import { useAppSelector } from '../hooks/useStore';
import { useTileGrid } from '../hooks/useTileGrid';
import type { ScreenProps } from '../navigation/routes';

export function DashboardScreen({ navigation, route }: ScreenProps<'Dashboard'>) {
  const board = useAppSelector((state) => state.boards[route.params.boardId]);
  const { grid, across, onLayout } = useTileGrid();
  const [area] = useState(() => new ScrollArea());
  useEffect(() => navigation.addListener('blur', area.cancelTouches), [navigation, area]);
  useEffect(() => {
    const presence = AppState.addEventListener('change', area.cancelTouches);
    return () => presence.remove();
  }, [area]);
  // Turning the phone moves every control from under its finger.
  useEffect(() => area.cancelTouches(), [area, across]);
  if (!board) return null;
  return (
    <View style={Surfaces.fill} onLayout={onLayout}>
      {/* A finger still on a slider would turn its pin on again. */}
      <BoardBar
        boardId={board.id}
        across={across}
        onAllOff={area.cancelTouches}
        title={board.name}
        actions={
          <>
            <OpenDiagnostics boardId={board.id} color={Colors.onHeader} />
            <OpenLayout boardId={board.id} />
          </>
        }
      />
      <GridFrame>
        <PinGrid boardId={board.id} area={area} columns={grid.columns} room={grid.room} />
      </GridFrame>
      {/* Below the grid: above it, its going would move the switches just as they come alive. */}
      <ConnectionAdvice board={board} />
    </View>
  );
}
