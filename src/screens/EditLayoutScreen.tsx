import { StyleSheet, View } from 'react-native';
import { TextAction } from '../components/Common/Actions';
import { Band } from '../components/Common/Band';
import { Done } from '../components/Common/HeaderActions';
import { Text } from '../components/Common/Text';
import { BoardBar } from '../components/Dashboard/BoardBar';
import { LayoutEditor } from '../components/LayoutEditor';
import { Space, Surfaces } from '../constants/Layout';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTileGrid } from '../hooks/useTileGrid';
import type { ScreenProps } from '../navigation/routes';
import { allShown } from '../reducers/pins';
import { selectPins } from '../reducers/selectors';
import { hideUnusedPins } from '../store/layoutActions';

export function EditLayoutScreen({ route }: ScreenProps<'EditLayout'>) {
  const { boardId } = route.params;
  const dispatch = useAppDispatch();
  const pins = useAppSelector((state) => selectPins(state, boardId));
  const { grid, across, textScale, onLayout } = useTileGrid();
  const actions = (
    <>
      <TextAction label="Hide unused" onPress={() => dispatch(hideUnusedPins(boardId))} />
      <TextAction label="Show all" onPress={() => dispatch(allShown(boardId))} />
    </>
  );
  const top = (
    <>
      <Band action={actions}>{`Shown: ${pins.filter(({ visible }) => visible).length}`}</Band>
      <Text variant="note" style={styles.note}>
        Drag a pin by its handle, or tap its eye. Unused pins are those that you have not set up. A hidden pin
        is not read, but keeps its mode and value.
      </Text>
    </>
  );
  return (
    <View style={Surfaces.fill} onLayout={onLayout}>
      <BoardBar boardId={boardId} across={across} title="Edit layout" actions={<Done />} />
      <LayoutEditor
        pins={pins}
        columns={grid.columns}
        cellWidth={grid.cellWidth}
        textScale={textScale}
        top={top}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: Space.large, paddingBottom: Space.small },
});
