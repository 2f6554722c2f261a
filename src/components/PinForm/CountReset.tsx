import { unavailableOn } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import type { PinConfig } from '../../model/types';
import { selectAbilities, selectPhase } from '../../reducers/selectors';
import { resetCount } from '../../store/controlActions';
import { ActionRow } from '../Common/ActionRow';
import { Section } from '../Common/Section';
import { Text } from '../Common/Text';
import { InputTally } from '../PinTile/InputTally';

export function CountReset({ pin }: { pin: PinConfig }) {
  const dispatch = useAppDispatch();
  const abilities = useAppSelector((state) => selectAbilities(state, pin.boardId));
  const isConnected = useAppSelector((state) => selectPhase(state, pin.boardId).name === 'connected');
  if (!has(abilities, 'counts'))
    return (
      <Section title="Activity">
        <Text variant="note">{unavailableOn(abilities)}</Text>
      </Section>
    );
  return (
    <Section title="Activity">
      <InputTally pin={pin} />
      {isConnected ? (
        <ActionRow icon="restart" label="Reset count" onPress={() => dispatch(resetCount(pin))} />
      ) : (
        <Text variant="note">The board keeps the count. Connect to reset it.</Text>
      )}
    </Section>
  );
}
