import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spokenNameOf } from '../../constants/Wording';
import { isOn, levelFor } from '../../model/pins';
import type { ControlProps } from './controlProps';
import { PushButton } from './PushButton';

// A screen reader can press but not hold.
const TIMED_HOLD_MS = 1000;

export function HoldButton({ pin, value, isLive, isUnknown, onRequest }: ControlProps) {
  const timed = useRef<{ timer: ReturnType<typeof setTimeout>; end(): void }>(null);
  useEffect(() => () => timed.current?.end(), []);

  const name = spokenNameOf(pin);
  const on = !isUnknown && value !== null && isOn(pin, value);
  const hold = (isHeld: boolean) => {
    clearTimeout(timed.current?.timer);
    timed.current = null;
    onRequest(levelFor(pin, isHeld));
  };
  const holdBriefly = () => {
    if (on) return;
    hold(true);
    const end = () => hold(false);
    timed.current = { timer: setTimeout(end, TIMED_HOLD_MS), end };
    AccessibilityInfo.announceForAccessibility(`Holding ${name} for one second`);
  };

  return (
    <PushButton
      aria-label={`Hold ${name}`}
      accessibilityHint="Turns it on for one second"
      icon="gesture-tap-hold"
      text={isUnknown ? '?' : on ? 'On' : 'Hold'}
      isOn={isLive && on}
      disabled={!isLive}
      onHold={hold}
      onPress={holdBriefly}
    />
  );
}
