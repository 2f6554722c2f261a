import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { familyTitleOf } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { BOARDS } from '../../model/boards';
import type { BoardProfile } from '../../model/types';
import { selectPins } from '../../reducers/selectors';
import { IconAction } from '../Common/Actions';
import { Identity } from '../Common/Identity';
import { ConnectionAdvice } from './ConnectionAdvice';
import { LayoutEditor } from './LayoutEditor';
import { PinGrid } from './PinGrid';
import { StateStrip } from './StateStrip';

const NARROWEST_TILE = 155;
const ROOMY_TILE = 190;

function columnsIn(width: number): number {
  return width < 2 * NARROWEST_TILE ? 1 : Math.max(2, Math.floor(width / ROOMY_TILE));
}

export function Dashboard({ board, isEditing }: { board: BoardProfile; isEditing: boolean }) {
  const navigation = useNavigation();
  const pins = useAppSelector((state) => selectPins(state, board.id));
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const columns = columnsIn(width / Math.max(1, fontScale));
  return (
    // A screen that another one covers may report no width.
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Identity
        icon="chip"
        title={board.name}
        detail={`${BOARDS[board.boardType].title} · ${familyTitleOf(board.moduleFamily)}`}
        action={
          <IconAction
            icon="console"
            label="Diagnostics"
            onPress={() => navigation.navigate('Diagnostics', { boardId: board.id })}
          />
        }
      />
      <StateStrip boardId={board.id} />
      {isEditing ? (
        <LayoutEditor boardId={board.id} pins={pins} columns={columns} />
      ) : (
        <PinGrid pins={pins} columns={columns} />
      )}
      {/* Below the grid: above it, its going would move the switches just as they come alive. */}
      <ConnectionAdvice board={board} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.ground },
});
