import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces, TOUCH_SIZE } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { pinMoved, pinVisibilityToggled } from '../../reducers/pins';
import { Badge, type BadgeProps } from '../Common/Badge';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { Words } from '../Common/Words';

const SHOWN: BadgeProps = { icon: 'eye', text: 'Shown', color: Colors.control };
const HIDDEN: BadgeProps = { icon: 'eye-off-outline', text: 'Hidden' };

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
      {/* Not a switch, which would sit just where an output's switch is a moment later. */}
      <Touchable
        role="checkbox"
        aria-label={`Show ${name}`}
        aria-checked={visible}
        onPress={() => dispatch(pinVisibilityToggled({ boardId, pinKey }))}
      >
        <Badge {...(visible ? SHOWN : HIDDEN)} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { paddingLeft: Space.medium },
  top: { flexDirection: 'row' },
  names: { flex: 1, paddingTop: Space.medium },
  handle: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
