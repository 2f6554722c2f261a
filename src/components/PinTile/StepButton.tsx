import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/Colors';
import { spokenNameOf } from '../../constants/Wording';
import { clampValue } from '../../model/pins';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import type { ControlProps } from './controlProps';

const FIRST_REPEAT_MS = 400;
const REPEAT_MS = 30;

interface Props extends ControlProps {
  from: number;
  by: 1 | -1;
}

/**
 * A slider's − or +. Held, it takes each step once the board has taken the last, so it cannot run
 * ahead of a slow link, and it gives up if anything else, such as the fail-safe, changes the value.
 */
export function StepButton({ pin, value, from, by, isLive, isSettled, onRequest }: Props) {
  const [isHeld, setHeld] = useState(false);
  const asked = useRef<number>(null);
  const step = () => {
    asked.current = clampValue(pin.mode, from + by);
    onRequest(asked.current);
  };
  const repeat = useEffectEvent(() => clampValue(pin.mode, from + by) !== value && step());
  useEffect(() => {
    if (!isHeld || !isSettled || value !== asked.current) return;
    const timer = setTimeout(repeat, REPEAT_MS);
    return () => clearTimeout(timer);
  }, [isHeld, isSettled, value]);

  const hold = (isDown: boolean) => {
    setHeld(isDown);
    if (isDown) step();
  };
  return (
    <Touchable
      aria-label={`${by > 0 ? 'Increase' : 'Decrease'} ${spokenNameOf(pin)}`}
      disabled={!isLive}
      onPress={step}
      onHold={hold}
      holdDelayMs={FIRST_REPEAT_MS}
      endsOutside
      style={styles.button}
    >
      <Icon name={by > 0 ? 'plus' : 'minus'} color={isLive ? Colors.control : Colors.inactive} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
