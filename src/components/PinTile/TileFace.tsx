import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Surfaces, TILE_GAP, TILE_PADDING } from '../../constants/Layout';
import { useAppSelector } from '../../hooks/useStore';
import { offValueOf } from '../../model/pins';
import type { PinConfig, PinStatus } from '../../model/types';
import type { RootState } from '../../reducers';
import { selectView } from '../../reducers/selectors';

const CURRENT: PinStatus[] = ['confirmed', 'sent', 'pending', 'running'];

function selectIsOn(state: RootState, pin: PinConfig): boolean {
  const off = offValueOf(pin);
  if (off === null) return false;
  const { value, status } = selectView(state, pin);
  return value !== null && value !== off && CURRENT.includes(status);
}

/** Green while the pin's output is on. */
export function TileFace({ pin, children }: { pin: PinConfig; children: ReactNode }) {
  const isOn = useAppSelector((state) => selectIsOn(state, pin));
  return (
    <View testID={`tile-${pin.pinKey}`} style={[Surfaces.tile, styles.face, isOn && styles.on]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, margin: TILE_GAP / 2, paddingHorizontal: TILE_PADDING, paddingVertical: 6 },
  on: { backgroundColor: Colors.onTint, boxShadow: `0 0 0 2px ${Colors.lamp}` },
});
