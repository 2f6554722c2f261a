import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Surfaces } from '../../constants/Layout';
import { familyTitleOf } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { BOARDS } from '../../model/boards';
import type { BoardProfile } from '../../model/types';
import { selectPins } from '../../reducers/selectors';
import { allOff } from '../../store/controlActions';
import { IconAction } from '../Common/Actions';
import { Identity } from '../Common/Identity';
import { ScrollArea } from '../Common/touch/scrollArea';
import { AllOffButton } from './AllOffButton';
import { ConnectionAdvice } from './ConnectionAdvice';
import { LayoutEditor } from './LayoutEditor';
import { PinGrid } from './PinGrid';
import { StateStrip } from './StateStrip';

const NARROWEST_TILE = 155;
const ROOMY_TILE = 190;
// Below this the board's name needs the icon's room.
const ROOM_FOR_ICON = 380;

function columnsIn(width: number): number {
  return width < 2 * NARROWEST_TILE ? 1 : Math.max(2, Math.floor(width / ROOMY_TILE));
}

export function Dashboard({ board, isEditing }: { board: BoardProfile; isEditing: boolean }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pins = useAppSelector((state) => selectPins(state, board.id));
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const room = width / Math.max(1, fontScale);
  const columns = columnsIn(room);
  const [area] = useState(() => new ScrollArea());
  useEffect(() => navigation.addListener('blur', area.cancelTouches), [navigation, area]);
  const turnAllOff = () => {
    dispatch(allOff(board.id));
    // A finger still on a slider would turn its pin on again.
    area.cancelTouches();
  };
  return (
    // A screen that another one covers may report no width.
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Identity
        icon={room < ROOM_FOR_ICON ? undefined : 'chip'}
        title={board.name}
        detail={`${BOARDS[board.boardType].title} · ${familyTitleOf(board.moduleFamily)}`}
        action={
          <View style={Surfaces.row}>
            <IconAction
              icon="console"
              label="Diagnostics"
              onPress={() => navigation.navigate('Diagnostics', { boardId: board.id })}
            />
            {/* At the top, where neither advice nor a snackbar can cover it. */}
            <AllOffButton onPress={turnAllOff} />
          </View>
        }
      />
      <StateStrip boardId={board.id} />
      {isEditing ? (
        <LayoutEditor boardId={board.id} pins={pins} columns={columns} />
      ) : (
        <PinGrid area={area} pins={pins} columns={columns} />
      )}
      {/* Below the grid: above it, its going would move the switches just as they come alive. */}
      <ConnectionAdvice board={board} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.ground },
});
