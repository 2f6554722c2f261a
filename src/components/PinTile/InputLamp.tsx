import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Surfaces, TOUCH_SIZE } from '../../constants/Layout';
import { inputWordOf, spokenNameOf } from '../../constants/Wording';
import { isOn } from '../../model/pins';
import { Words } from '../Common/Words';
import { NO_VALUE, type ControlProps } from './controlProps';
import { InputTally } from './InputTally';

const SHORT_WORD = 6;

export function InputLamp({ pin, value, isLive }: ControlProps) {
  const isLit = value !== null && isOn(pin, value);
  const word = value === null ? null : inputWordOf(pin, isLit);
  const meaning = word ? `${word}, lamp ${isLit ? 'on' : 'off'}` : 'no value';
  // By the longer word, so that the size stays as the pin changes.
  const isLong = Math.max(pin.activeWord.length, pin.idleWord.length) > SHORT_WORD;
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`${spokenNameOf(pin)}: ${meaning}`}
        style={[Surfaces.row, styles.row]}
      >
        <Words kind="state" style={isLong && styles.longWord} color={isLive ? Colors.text : Colors.muted}>
          {word ?? NO_VALUE}
        </Words>
        <View style={[styles.lamp, isLit && (isLive ? styles.lit : styles.litOffline)]} />
      </View>
      <InputTally pin={pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, justifyContent: 'space-between' },
  longWord: { fontSize: 14 },
  lamp: { width: 30, height: 30, borderRadius: 15, borderWidth: 2, borderColor: Colors.inactive },
  lit: { backgroundColor: Colors.on, borderColor: Colors.onText, boxShadow: `0 0 8px ${Colors.on}` },
  litOffline: { backgroundColor: Colors.inactive },
});
