import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Surfaces, TOUCH_SIZE } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import { isOn } from '../../model/pins';
import { Words } from '../Common/Words';
import { NO_VALUE, type ControlProps } from './controlProps';

export function InputLamp({ pin, value, isLive }: ControlProps) {
  const isLit = value !== null && isOn(pin, value);
  const level = value === null ? null : value ? 'High' : 'Low';
  const meaning = level ? `${level}, lamp ${isLit ? 'on' : 'off'}` : 'no value';
  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenNameOf(pin)}: ${meaning}`}
      style={[Surfaces.row, styles.row]}
    >
      <Words kind="state" color={isLive ? Colors.text : Colors.muted}>
        {level ?? NO_VALUE}
      </Words>
      <View style={[styles.lamp, isLit && (isLive ? styles.lit : styles.litOffline)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, justifyContent: 'space-between' },
  lamp: { width: 30, height: 30, borderRadius: 15, borderWidth: 2, borderColor: Colors.inactive },
  lit: { backgroundColor: Colors.on, borderColor: Colors.onText, boxShadow: `0 0 8px ${Colors.on}` },
  litOffline: { backgroundColor: Colors.inactive },
});
