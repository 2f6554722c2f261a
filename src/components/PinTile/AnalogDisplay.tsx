import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { DISPLAY_TITLES, spokenNameOf } from '../../constants/Wording';
import { ANALOG_MAX, voltsOf } from '../../model/pins';
import { Text } from '../Common/Text';
import { Chart, Gauge, Meter } from './AnalogDrawings';
import { NO_VALUE, type ControlProps } from './controlProps';

export function AnalogDisplay({ pin, value, isLive, isSettled }: ControlProps) {
  const type = pin.displayType ?? 'CHART';
  const Dial = type === 'GAUGE' ? Gauge : Meter;
  const color = isLive ? Colors.control : Colors.inactive;
  const volts = value === null ? null : `${voltsOf(value, pin.vRef)} V`;
  const reading = volts ? `${value}, ${volts}` : 'no value';
  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenNameOf(pin)} ${DISPLAY_TITLES[type].toLowerCase()}: ${reading}`}
    >
      {type === 'CHART' ? (
        <Chart pin={pin} color={color} isCurrent={isSettled} />
      ) : (
        <Dial share={(value ?? 0) / ANALOG_MAX} color={color} />
      )}
      <View style={styles.figures}>
        <Text variant="reading" style={{ color: isLive ? Colors.text : Colors.muted }}>
          {value ?? NO_VALUE}
        </Text>
        <Text variant="code">{volts}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
