import Slider from '@react-native-community/slider';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Colors } from '../../constants/Colors';
import { TOUCH_SIZE } from '../../constants/Layout';
import { spokenNameOf } from '../../constants/Wording';
import { MAX_VALUE } from '../../model/pins';
import { useFinger } from '../Common/touch/useFinger';
import { Text } from '../Common/Text';
import { NO_VALUE, type ControlProps } from './controlProps';
import { StepButton } from './StepButton';

const THUMB_RADIUS = 10;
// A screen reader's swipe lands on the round values, and the two buttons reach the rest.
const SWIPE_STEPS = { PWM: 16, SERVO: 15 };
// Its double tap is taken and ignored, or the system would tap the middle of the track.
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

export function ValueSlider(props: ControlProps) {
  const { pin, value, isLive, isUnknown, isOverruled, onRequest } = props;
  const [width, setWidth] = useState(0);
  const isServo = pin.mode === 'SERVO';
  const max = MAX_VALUE[pin.mode];
  const name = spokenNameOf(pin);
  const position = value ?? (isServo ? max / 2 : 0);
  const text = isUnknown ? '?' : value === null ? NO_VALUE : `${value}${isServo ? '°' : ''}`;

  const request = (wanted: number) => isLive && onRequest(wanted);
  const follow = (x: number) => request(((x - THUMB_RADIUS) / (width - 2 * THUMB_RADIUS)) * max);
  const swipe = (isUp: boolean) => {
    const step = isServo ? SWIPE_STEPS.SERVO : SWIPE_STEPS.PWM;
    request(step * (isUp ? Math.floor(position / step) + 1 : Math.ceil(position / step) - 1));
  };

  // The slider only draws. On its own it takes any touch, also one that is scrolling the grid.
  const { finger, gesture } = useFinger(name, isLive ? { onTap: follow, onDrag: follow } : null);
  // A finger that stayed down through a trip is no new gesture.
  useEffect(() => {
    if (isOverruled) finger.cancel();
  }, [finger, isOverruled]);
  const isUnset = isUnknown || value === null;
  const color = isUnset ? Colors.rule : isLive ? Colors.control : Colors.inactive;
  return (
    <View>
      <View style={styles.steppers}>
        <StepButton {...props} from={position} by={-1} />
        {value === null && isLive && !isUnknown ? (
          <Text variant="note">Not set</Text>
        ) : (
          <Text variant="reading" style={{ color: isLive ? Colors.text : Colors.muted }}>
            {text}
          </Text>
        )}
        <StepButton {...props} from={position} by={1} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          // Not role="slider", which VoiceOver does not take for adjustable.
          accessibilityRole="adjustable"
          aria-label={name}
          aria-disabled={!isLive}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={position}
          aria-valuetext={isUnknown ? 'unknown' : value === null ? 'not set' : text}
          accessibilityActions={ACTIONS}
          onAccessibilityTap={() => {}}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName !== 'activate' && swipe(actionName === 'increment')
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View aria-hidden style={styles.picture}>
            <Slider
              value={position}
              maximumValue={max}
              minimumTrackTintColor={color}
              maximumTrackTintColor={Colors.rule}
              thumbTintColor={color}
              style={styles.slider}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -THUMB_RADIUS,
  },
  picture: { pointerEvents: 'none' },
  slider: { height: TOUCH_SIZE },
});
