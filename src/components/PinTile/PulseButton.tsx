import { StyleSheet } from 'react-native';
import { spokenNameOf } from '../../constants/Wording';
import { durationOf } from '../../model/duration';
import { isOn, levelFor } from '../../model/pins';
import type { ControlProps } from './controlProps';
import { PushButton } from './PushButton';

export function PulseButton({ pin, value, isLive, isUnknown, isBusy, onRequest }: ControlProps) {
  return (
    <PushButton
      aria-label={`Pulse ${spokenNameOf(pin)} for ${durationOf(pin.pulseMs)}`}
      icon="square-wave"
      text="Pulse"
      isOn={isLive && !isUnknown && value !== null && isOn(pin, value)}
      disabled={!isLive || isBusy}
      onPress={() => onRequest(levelFor(pin, true))}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 36 },
});
