import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Colors } from '../../constants/Colors';
import { Surfaces, TILE_GAP, TILE_PADDING, TOUCH_SIZE } from '../../constants/Layout';
import { kindTitleOf, spokenNameOf } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { PinConfig } from '../../model/types';
import { visibilitySet } from '../../reducers/pins';
import { Badge, type BadgeProps } from '../Common/Badge';
import { useShielded } from '../Common/touch/TapShield';
import { Touchable } from '../Common/Touchable';
import { PinHeading } from '../PinTile/PinHeading';

const SHOWN: BadgeProps = { icon: 'eye', text: 'Shown', color: Colors.control };
const HIDDEN: BadgeProps = { icon: 'eye-off-outline', text: 'Hidden' };

interface Props {
  pin: PinConfig;
  room: number;
}

// A pin's order changes whenever another one passes it, and is not shown.
const looksSame = (one: Props, other: Props) =>
  one.room === other.room && shallowEqual({ ...one.pin, order: 0 }, { ...other.pin, order: 0 });

export const LayoutTile = memo(function LayoutTile({ pin, room }: Props) {
  const dispatch = useAppDispatch();
  const { boardId, pinKey, label, visible } = pin;
  const toggle = useShielded(() =>
    dispatch(visibilitySet({ boardId, pinKeys: [pinKey], visible: !visible })),
  );
  return (
    <View style={[Surfaces.tile, styles.tile, !visible && styles.hidden]}>
      <PinHeading pinKey={pinKey} label={label} kind={kindTitleOf(pin)} room={room} numberOfLines={1} />
      <Touchable
        role="checkbox"
        aria-label={`Show ${spokenNameOf(pin)}`}
        aria-checked={visible}
        onPress={toggle}
        style={styles.eye}
      >
        <Badge {...(visible ? SHOWN : HIDDEN)} />
      </Touchable>
    </View>
  );
}, looksSame);

const styles = StyleSheet.create({
  tile: { flex: 1, margin: TILE_GAP / 2, paddingHorizontal: TILE_PADDING, paddingTop: 6 },
  hidden: { backgroundColor: Colors.ground },
  eye: { flexGrow: 1, marginRight: TOUCH_SIZE },
});
