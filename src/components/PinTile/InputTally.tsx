import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAge } from '../../hooks/useAge';
import { useAppSelector } from '../../hooks/useStore';
import type { PinConfig } from '../../model/types';
import { selectView } from '../../reducers/selectors';
import { Text } from '../Common/Text';

/** Short enough for one line of the narrowest tile. */
function briefAgeOf(isoTime: string): string {
  for (const unit of ['d', 'h', 'm'] as const) {
    const count = dayjs().diff(isoTime, unit);
    if (count > 0) return `${count}${unit} ago`;
  }
  return 'just now';
}

export const InputTally = memo(function InputTally({ pin }: { pin: PinConfig }) {
  const tally = useAppSelector((state) => selectView(state, pin).tally, shallowEqual);
  const age = useAge(tally?.changedAt);
  if (!tally?.changedAt) return null;
  const count = tally.count > 0 ? `Count ${tally.isLowerBound ? 'at least ' : ''}${tally.count}` : null;
  return (
    <View accessible role="img" aria-label={`${count ? `${count}. ` : ''}Changed ${age}`}>
      {count && <Text variant="caption">{count}</Text>}
      <Text variant="caption">{`Changed ${briefAgeOf(tally.changedAt)}`}</Text>
    </View>
  );
});
