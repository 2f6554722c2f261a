import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces, TOUCH_SIZE } from '../../constants/Layout';
import { inputWordOf, spokenNameOf } from '../../constants/Wording';
import { isOn } from '../../model/pins';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { NO_VALUE, type ControlProps } from './controlProps';
import { fittedSize } from './fittedSize';
import { InputTally } from './InputTally';

const LAMP_SIZE = 32;
const WORD_SIZE = 20;
// Kept free, so that no tile moves under a finger when the first count comes.
const COUNT_HEIGHT = 32;

export function InputLamp({ pin, value, isLive, room }: ControlProps) {
  const { fontScale } = useWindowDimensions();
  const isLit = value !== null && isOn(pin, value);
  const word = value === null ? null : inputWordOf(pin, isLit);
  const meaning = word ? `${word}, bulb ${isLit ? 'on' : 'off'}` : 'no value';
  // By both words, so that the size stays as the pin changes.
  const fontSize = fittedSize(`${pin.activeWord} ${pin.idleWord}`, room - LAMP_SIZE - Space.small, WORD_SIZE);
  return (
    <View style={[styles.box, { minHeight: TOUCH_SIZE + COUNT_HEIGHT * fontScale }]}>
      <View
        accessible
        role="img"
        aria-label={`${spokenNameOf(pin)}: ${meaning}`}
        style={[Surfaces.row, styles.row]}
      >
        <Text variant="state" style={{ fontSize, color: isLive ? Colors.text : Colors.muted }}>
          {word ?? NO_VALUE}
        </Text>
        <Icon
          name={isLit ? 'lightbulb-on' : 'lightbulb-outline'}
          size={LAMP_SIZE}
          color={isLit && isLive ? Colors.lamp : Colors.inactive}
        />
      </View>
      <InputTally pin={pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  row: { minHeight: TOUCH_SIZE, justifyContent: 'space-between' },
});
