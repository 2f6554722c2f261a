import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/Layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { offValueOf } from '../../model/pins';
import type { PinConfig, PinMode } from '../../model/types';
import { selectView } from '../../reducers/selectors';
import { requestValue } from '../../store/controlActions';
import { AnalogDisplay } from './AnalogDisplay';
import type { ControlProps } from './controlProps';
import { InputLamp } from './InputLamp';
import { OutputSwitch } from './OutputSwitch';
import { LiveStatus, OfflineStatus } from './Status';
import { ValueSlider } from './ValueSlider';

const CONTROLS: Record<PinMode, ComponentType<ControlProps>> = {
  OUTPUT: OutputSwitch,
  PWM: ValueSlider,
  SERVO: ValueSlider,
  INPUT: InputLamp,
  ANALOG: AnalogDisplay,
};

/** The part of a tile that follows the board: a reading renders this and nothing around it. */
export function PinControl({ pin }: { pin: PinConfig }) {
  const dispatch = useAppDispatch();
  const { boardId, pinKey } = pin;
  const view = useAppSelector((state) => selectView(state, boardId, pinKey));
  const last = useAppSelector((state) =>
    selectView(state, boardId, pinKey) ? undefined : state.pinStates[boardId]?.[pinKey],
  );
  const Control = CONTROLS[pin.mode];
  return (
    <View style={styles.control}>
      <Control
        pin={pin}
        value={view ? view.value : (last?.value ?? offValueOf(pin))}
        isLive={view !== undefined && view.status !== 'refused'}
        isUnknown={view?.status === 'unknown'}
        onRequest={(value) => dispatch(requestValue(pin, value))}
      />
      {view ? <LiveStatus mode={pin.mode} status={view.status} /> : <OfflineStatus last={last} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: Space.tiny },
});
