import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces, TOUCH_SIZE } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { pinMoved, pinVisibilityToggled } from '../../reducers/pins';
import { Icon } from '../Common/Icon';
import { Toggle } from '../Common/Toggle';
import { Words } from '../Common/Words';

const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

export const LayoutTile = memo(function LayoutTile({ boardId, pinKey }: { boardId: string; pinKey: string }) {
  const dispatch = useAppDispatch();
  // Not the whole pin, whose order changes whenever another one passes it.
  const { label = pinKey, visible = true } = useAppSelector((state) => {
    const pin = state.pins[boardId]?.[pinKey];
    return { label: pin?.label, visible: pin?.visible };
  }, shallowEqual);
  const name = spokenNameOf({ label, pinKey });
  return (
    <View style={[Surfaces.tile, styles.tile]}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Words kind="strong">{label}</Words>
          <Words kind="code">{pinKey}</Words>
        </View>
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={`Move ${name}`}
            accessibilityActions={MOVES}
            onAccessibilityAction={({ nativeEvent }) =>
              dispatch(pinMoved({ boardId, pinKey, by: nativeEvent.actionName === 'earlier' ? -1 : 1 }))
            }
            style={styles.handle}
          >
            <Icon name="drag" color={Colors.muted} />
          </View>
        </Sortable.Handle>
      </View>
      <Toggle
        label={`Show ${name}`}
        isOn={visible}
        onPress={() => dispatch(pinVisibilityToggled({ boardId, pinKey }))}
        style={styles.toggle}
      >
        <Words kind="note">{visible ? 'Shown' : 'Hidden'}</Words>
      </Toggle>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { paddingLeft: Space.medium, paddingBottom: Space.tiny },
  top: { flexDirection: 'row' },
  names: { flex: 1, paddingTop: Space.medium },
  handle: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  toggle: { paddingRight: Space.medium },
});
