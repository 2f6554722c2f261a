import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces, TILE_GAP, TILE_PADDING, TOUCH_SIZE } from '../../constants/Layout';
import { kindTitleOf, spokenNameOf } from '../../constants/Wording';
import { useAppDispatch } from '../../hooks/useStore';
import type { PinConfig } from '../../model/types';
import { visibilitySet } from '../../reducers/pins';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { useShielded } from '../Common/touch/TapShield';
import { Touchable } from '../Common/Touchable';
import type { Slots } from './slots';

const Heading = memo(function Heading({ facts, label }: { facts: string; label: string }) {
  return (
    <>
      <Text variant="caption" numberOfLines={1}>
        {facts}
      </Text>
      <Text variant="strong" numberOfLines={1}>
        {label}
      </Text>
    </>
  );
});

type EyeProps = Pick<PinConfig, 'boardId' | 'pinKey' | 'label' | 'visible'>;

const Eye = memo(function Eye({ boardId, pinKey, label, visible }: EyeProps) {
  const dispatch = useAppDispatch();
  const toggle = useShielded(() =>
    dispatch(visibilitySet({ boardId, pinKeys: [pinKey], visible: !visible })),
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={`Show ${spokenNameOf({ label, pinKey })}`}
      aria-checked={visible}
      onPress={toggle}
      style={styles.eye}
    >
      <Icon name={visible ? 'eye' : 'eye-off-outline'} color={visible ? Colors.control : Colors.muted} />
    </Touchable>
  );
});

export interface Face extends EyeProps {
  kind: string;
}

export function faceOf(pin: PinConfig): Face {
  const { boardId, pinKey, label, visible } = pin;
  return { boardId, pinKey, label, visible, kind: kindTitleOf(pin) };
}

/** Of a tile, which has half a gap all round. */
export const sizeOf = ({ cellWidth, cellHeight }: Slots) => ({
  width: cellWidth - TILE_GAP,
  height: cellHeight - TILE_GAP,
});

interface Props extends Face {
  style: StyleProp<ViewStyle>;
  /** Its handle. */
  children?: ReactNode;
}

export function LayoutTile({ boardId, pinKey, label, visible, kind, style, children }: Props) {
  return (
    <View style={[Surfaces.tile, styles.tile, !visible && styles.hidden, style]}>
      <Heading facts={label === pinKey ? kind : `${pinKey} · ${kind}`} label={label} />
      <Eye {...{ boardId, pinKey, label, visible }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_PADDING, paddingTop: Space.small },
  hidden: { backgroundColor: Colors.ground },
  eye: { position: 'absolute', left: 0, right: TOUCH_SIZE, bottom: 0, paddingLeft: TILE_PADDING },
});
