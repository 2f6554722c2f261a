import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { canWork } from '../../model/abilities';
import { BRIEF_PULSE_MS } from '../../model/pins';
import type { Behaviour, PinConfig, PinMode, PinStatus } from '../../model/types';
import { selectAbilities, selectView } from '../../reducers/selectors';
import { requestValue } from '../../store/controlActions';
import { AnalogDisplay } from './AnalogDisplay';
import type { ControlProps } from './controlProps';
import { HoldButton } from './HoldButton';
import { InputLamp } from './InputLamp';
import { OutputSwitch } from './OutputSwitch';
import { PulseButton } from './PulseButton';
import { Status } from './Status';
import { StopButton } from './StopButton';
import { ValueSlider } from './ValueSlider';

const CONTROLS: Record<Exclude<PinMode, 'OUTPUT'> | Behaviour, ComponentType<ControlProps>> = {
  SWITCH: OutputSwitch,
  HOLD: HoldButton,
  PULSE: PulseButton,
  PWM: ValueSlider,
  SERVO: ValueSlider,
  INPUT: InputLamp,
  ANALOG: AnalogDisplay,
};

const GREYED: PinStatus[] = ['offline', 'unconfirmed', 'refused'];

/** The part of a tile that follows the board: a reading renders this and nothing around it. */
export function PinControl({ pin, room }: { pin: PinConfig; room: number }) {
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) => selectView(state, pin), shallowEqual);
  const isAble = useAppSelector((state) => canWork(selectAbilities(state, pin.boardId), pin));
  const Control = CONTROLS[pin.mode === 'OUTPUT' ? pin.behaviour : pin.mode];
  const isLive = isAble && !GREYED.includes(view.status);
  const hasStop =
    pin.behaviour === 'PULSE' && (pin.pulseMs > BRIEF_PULSE_MS || view.secondsLeft !== undefined);
  const request = (value: number) => dispatch(requestValue(pin, value));
  return (
    <View style={styles.control}>
      <Control
        pin={pin}
        value={view.value}
        isLive={isLive}
        isUnknown={view.status === 'unknown'}
        isSettled={view.status === 'confirmed' || view.status === 'sent'}
        isBusy={view.status === 'pending' || view.status === 'running'}
        isOverruled={view.reason !== null || (pin.failSafe && ['silent', 'unknown'].includes(view.status))}
        room={room}
        onRequest={request}
      />
      <Status pin={pin} status={view.status} reason={view.reason} secondsLeft={view.secondsLeft} />
      {hasStop && <StopButton pin={pin} view={view} isLive={isLive} onRequest={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: 2 },
});
