import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Space } from '../../constants/Layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PinConfig, PinMode, PinStatus } from '../../model/types';
import { selectView } from '../../reducers/selectors';
import { requestValue } from '../../store/controlActions';
import { AnalogDisplay } from './AnalogDisplay';
import type { ControlProps } from './controlProps';
import { InputLamp } from './InputLamp';
import { OutputSwitch } from './OutputSwitch';
import { Status } from './Status';
import { ValueSlider } from './ValueSlider';

const CONTROLS: Record<PinMode, ComponentType<ControlProps>> = {
  OUTPUT: OutputSwitch,
  PWM: ValueSlider,
  SERVO: ValueSlider,
  INPUT: InputLamp,
  ANALOG: AnalogDisplay,
};

const GREYED: PinStatus[] = ['offline', 'unconfirmed', 'refused'];

/** The part of a tile that follows the board: a reading renders this and nothing around it. */
export function PinControl({ pin }: { pin: PinConfig }) {
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) => selectView(state, pin), shallowEqual);
  const Control = CONTROLS[pin.mode];
  return (
    <View style={styles.control}>
      <Control
        pin={pin}
        value={view.value}
        isLive={!GREYED.includes(view.status)}
        isUnknown={view.status === 'unknown'}
        onRequest={(value) => dispatch(requestValue(pin, value))}
      />
      <Status pin={pin} status={view.status} reason={view.reason} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: Space.tiny },
});
