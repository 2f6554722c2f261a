import { memo } from 'react';
import { Colors } from '../../constants/Colors';
import { useAge } from '../../hooks/useAge';
import { useAppSelector } from '../../hooks/useStore';
import { countdownOf } from '../../model/duration';
import { isWritable, levelFor } from '../../model/pins';
import type { PinConfig, PinStatus, PinView, Reason } from '../../model/types';
import { selectPinState } from '../../reducers/selectors';
import { Badge, type BadgeProps } from '../Common/Badge';

const BADGES: Record<Exclude<PinStatus, 'offline' | 'unconfirmed'>, BadgeProps> = {
  waiting: { icon: 'dots-horizontal', text: 'Reading' },
  restoring: { icon: 'dots-horizontal', text: 'Restoring' },
  silent: { icon: 'access-point-off', text: 'No answer', color: Colors.warning },
  running: { icon: 'timer-sand', text: 'Running', color: Colors.onText },
  pending: { icon: 'progress-clock', text: 'Pending', color: Colors.warning },
  confirmed: { icon: 'check', text: 'Confirmed', color: Colors.onText },
  sent: { icon: 'arrow-right', text: 'Sent' },
  unknown: { icon: 'help-circle', text: 'Unknown', color: Colors.warning },
  undriven: { icon: 'minus-circle-outline', text: 'Not driven' },
  refused: { icon: 'alert-circle', text: 'Refused', color: Colors.error },
};

const LIVE: BadgeProps = { icon: 'access-point', text: 'Live' };

const REASONS: Record<Reason, BadgeProps> = {
  failSafe: { icon: 'shield-check', text: 'Off by fail-safe', color: Colors.warning },
  stoppedLate: { icon: 'alert-circle', text: 'Ran until now', color: Colors.warning },
  restarted: { icon: 'restart', text: 'Off after restart', color: Colors.warning },
  unconfirmed: { icon: 'help-circle', text: 'Tap not confirmed', color: Colors.warning },
  pulsed: { icon: 'check', text: 'Pulsed', color: Colors.onText },
  pulseUnknown: { icon: 'help-circle', text: 'Pulse unknown', color: Colors.warning },
  notCarriedOut: { icon: 'alert-circle', text: 'Not carried out', color: Colors.warning },
  changedOnBoard: { icon: 'alert-circle', text: 'Changed elsewhere', color: Colors.warning },
};

interface Props extends Omit<PinView, 'value'> {
  pin: PinConfig;
}

function OfflineStatus({ pin, status, reason }: Props) {
  const saved = useAppSelector((state) => selectPinState(state, pin));
  const age = useAge(saved?.updatedAt);
  if (reason === 'pulseUnknown') return <Badge {...REASONS.pulseUnknown} />;
  if (status === 'unconfirmed')
    return <Badge icon="history" text={age ? `Not confirmed, ${age}` : 'Not confirmed'} />;
  if (reason === 'failSafe') return <Badge {...REASONS.failSafe} text={`${REASONS.failSafe.text}, ${age}`} />;
  if (age && pin.behaviour === 'PULSE' && saved?.seen.value === levelFor(pin, true))
    return <Badge icon="history" text={`Was running ${age}`} />;
  return age ? <Badge icon="history" text={age} /> : <Badge icon="link-off" text="No value yet" />;
}

export const Status = memo(function Status(props: Props) {
  const { pin, status, reason, secondsLeft } = props;
  if (status === 'running' && secondsLeft)
    return <Badge {...BADGES.running} text={`${countdownOf(secondsLeft)} left`} />;
  if (status === 'offline' || status === 'unconfirmed') return <OfflineStatus {...props} />;
  if (reason && (status === 'confirmed' || status === 'undriven')) return <Badge {...REASONS[reason]} />;
  return <Badge {...(status === 'confirmed' && !isWritable(pin.mode) ? LIVE : BADGES[status])} />;
});
