import { memo } from 'react';
import { Colors } from '../../constants/Colors';
import { useAge } from '../../hooks/useAge';
import { isWritable } from '../../model/pins';
import type { PinMode, PinState, PinStatus } from '../../model/types';
import { Badge, type BadgeProps } from '../Common/Badge';

const BADGES: Record<PinStatus, BadgeProps> = {
  waiting: { icon: 'dots-horizontal', text: 'Reading' },
  pending: { icon: 'progress-clock', text: 'Pending', color: Colors.warning },
  confirmed: { icon: 'check', text: 'Confirmed', color: Colors.onText },
  sent: { icon: 'arrow-right', text: 'Sent' },
  unknown: { icon: 'help-circle', text: 'Unknown', color: Colors.warning },
  undriven: { icon: 'minus-circle-outline', text: 'Not driven' },
  refused: { icon: 'alert-circle', text: 'Refused', color: Colors.error },
};

const LIVE: BadgeProps = { icon: 'access-point', text: 'Live' };

export const LiveStatus = memo(function LiveStatus({ mode, status }: { mode: PinMode; status: PinStatus }) {
  return <Badge {...(status === 'confirmed' && !isWritable(mode) ? LIVE : BADGES[status])} />;
});

export function OfflineStatus({ last }: { last: PinState | undefined }) {
  const age = useAge(last?.updatedAt);
  if (!last) return <Badge icon="link-off" text="No value yet" />;
  return <Badge icon="history" text={last.confirmed ? `${age}` : `Not confirmed, ${age}`} />;
}
