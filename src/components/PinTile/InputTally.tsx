import dayjs from 'dayjs';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAge } from '../../hooks/useAge';
import { useAppSelector } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import type { PinConfig } from '../../model/types';
import { selectAbilities, selectView } from '../../reducers/selectors';
import { Text } from '../Common/Text';

/** Short enough for one line of the narrowest tile. */
function briefAgeOf(isoTime: string): string {
  for (const unit of ['d', 'h', 'm'] as const) {
    const count = dayjs().diff(isoTime, unit);
    if (count > 0) return `${count}${unit} ago`;
  }
  return 'just now';
}

/** Two lines whatever is known, so that the tiles below stay put as the board connects. */
export const InputTally = memo(function InputTally({ pin }: { pin: PinConfig }) {
  const tally = useAppSelector((state) => selectView(state, pin).tally, shallowEqual);
  const canCount = useAppSelector((state) => has(selectAbilities(state, pin.boardId), 'counts'));
  const age = useAge(tally?.changedAt);
  if (!canCount) return <Text variant="caption">{'Not counted\nby this sketch'}</Text>;
  const count = tally ? `Count ${tally.isLowerBound ? 'at least ' : ''}${tally.count}` : 'No count yet';
  const change = tally?.changedAt ? `Changed ${briefAgeOf(tally.changedAt)}` : 'No change seen';
  return (
    <View accessible role="img" aria-label={`${count}. ${age ? `Changed ${age}` : change}`}>
      <Text variant="caption">{count}</Text>
      <Text variant="caption">{change}</Text>
    </View>
  );
});
