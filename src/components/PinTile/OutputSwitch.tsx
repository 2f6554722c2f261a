import { Colors } from '../../constants/Colors';
import { spokenNameOf } from '../../constants/Wording';
import { isOn, levelFor } from '../../model/pins';
import { Toggle } from '../Common/Toggle';
import { Text } from '../Common/Text';
import { NO_VALUE, type ControlProps } from './controlProps';

export function OutputSwitch({ pin, value, isLive, isUnknown, onRequest }: ControlProps) {
  const on = value !== null && isOn(pin, value);
  return (
    <Toggle
      label={spokenNameOf(pin) + (isUnknown ? ', unknown' : '')}
      isOn={on}
      isUnknown={isUnknown}
      disabled={!isLive}
      // When nobody knows whether a motor is running, a tap asks for off.
      onPress={() => onRequest(levelFor(pin, !on && !isUnknown))}
    >
      <Text variant="state" style={{ color: isLive ? Colors.text : Colors.muted }}>
        {isUnknown ? '?' : value === null ? NO_VALUE : on ? 'On' : 'Off'}
      </Text>
    </Toggle>
  );
}
