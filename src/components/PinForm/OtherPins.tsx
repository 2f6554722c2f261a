import { memo, useState } from 'react';
import { Colors } from '../../constants/Colors';
import { kindTitleOf, spokenNameOf } from '../../constants/Wording';
import { useGrowing } from '../../hooks/useGrowing';
import { useAppSelector } from '../../hooks/useStore';
import { listOf, switchesOn } from '../../model/pins';
import type { PinConfig } from '../../model/types';
import { selectView } from '../../reducers/selectors';
import { ActionRow } from '../Common/ActionRow';
import { Badge } from '../Common/Badge';
import { Section } from '../Common/Section';
import { Text } from '../Common/Text';
import { Option, OptionGroup } from '../Form/Option';

const TITLE = 'Apply to other pins';
const PINS_AT_ONCE = 20;

interface Props {
  offered: PinConfig[];
  chosen: string[];
  onToggle(pinKey: string): void;
}

const isSetUp = (pin: PinConfig) =>
  pin.kind === 'DIGITAL' && (pin.mode !== 'INPUT' || switchesOn(pin).length > 0 || pin.label !== pin.pinKey);

type PinOptionProps = Pick<Props, 'onToggle'> & { pin: PinConfig; isChosen: boolean };

const PinOption = memo(function PinOption({ pin, isChosen, onToggle }: PinOptionProps) {
  return (
    <Option
      role="checkbox"
      title={spokenNameOf(pin)}
      tag={kindTitleOf(pin)}
      isChosen={isChosen}
      onPress={() => onToggle(pin.pinKey)}
    />
  );
});

export function OtherPins({ offered, chosen, onToggle }: Props) {
  const [isOpen, setOpen] = useState(false);
  const mounted = useGrowing(offered, PINS_AT_ONCE, isOpen ? PINS_AT_ONCE : 0);
  const replaced = useAppSelector((state) =>
    listOf(
      offered
        .filter((pin) => chosen.includes(pin.pinKey) && (isSetUp(pin) || selectView(state, pin).tally?.count))
        .map(({ label }) => label),
    ),
  );
  if (!isOpen) return <ActionRow icon="content-copy" label={TITLE} onPress={() => setOpen(true)} />;
  return (
    <Section title={TITLE}>
      <Text variant="note">
        Save gives them this mode and its options in place of their own. They keep their labels.
      </Text>
      <OptionGroup role="group" aria-label={TITLE}>
        {mounted.map((pin) => (
          <PinOption key={pin.pinKey} pin={pin} isChosen={chosen.includes(pin.pinKey)} onToggle={onToggle} />
        ))}
      </OptionGroup>
      {replaced !== '' && (
        <Badge
          icon="information-outline"
          color={Colors.warning}
          text={`Save replaces the set-up of ${replaced}.`}
        />
      )}
    </Section>
  );
}
