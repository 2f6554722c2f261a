import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spokenNameOf } from '../../constants/Wording';
import { isOn, levelFor } from '../../model/pins';
import type { ControlProps } from './controlProps';
import { PushButton } from './PushButton';

// A screen reader can press but not hold.
const TIMED_HOLD_MS = 1000;

export function HoldButton({ pin, value, isLive, isUnknown, onRequest }: ControlProps) {
  const endTimedHold = useRef<(() => void) | null>(null);
  useEffect(() => () => endTimedHold.current?.(), []);

  const name = spokenNameOf(pin);
  const hold = (isHeld: boolean) => {
    endTimedHold.current?.();
    onRequest(levelFor(pin, isHeld));
  };
  const holdBriefly = () => {
    if (endTimedHold.current) return;
    hold(true);
    const timer = setTimeout(() => endTimedHold.current?.(), TIMED_HOLD_MS);
    endTimedHold.current = () => {
      clearTimeout(timer);
      endTimedHold.current = null;
      hold(false);
    };
    AccessibilityInfo.announceForAccessibility(`Holding ${name} for one second`);
  };

  const on = !isUnknown && value !== null && isOn(pin, value);
  return (
    <PushButton
      aria-label={`Hold ${name}`}
      accessibilityHint="Turns it on for one second"
      icon="gesture-tap-hold"
      text={isUnknown ? '?' : on ? 'On' : 'Hold'}
      isOn={on}
      disabled={!isLive}
      onHold={hold}
      onPress={holdBriefly}
    />
  );
}
