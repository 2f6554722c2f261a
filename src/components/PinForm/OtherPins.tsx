import { memo, useState } from 'react';
import { spokenNameOf } from '../../constants/Wording';
import { useGrowing } from '../../hooks/useGrowing';
import type { PinConfig } from '../../model/types';
import { ActionRow } from '../Common/ActionRow';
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

type PinOptionProps = Pick<Props, 'onToggle'> & { pin: PinConfig; isChosen: boolean };

const PinOption = memo(function PinOption({ pin, isChosen, onToggle }: PinOptionProps) {
  return (
    <Option
      role="checkbox"
      title={spokenNameOf(pin)}
      isChosen={isChosen}
      onPress={() => onToggle(pin.pinKey)}
    />
  );
});

export function OtherPins({ offered, chosen, onToggle }: Props) {
  const [isOpen, setOpen] = useState(false);
  const mounted = useGrowing(offered, PINS_AT_ONCE, isOpen ? PINS_AT_ONCE : 0);
  if (!isOpen) return <ActionRow icon="content-copy" label={TITLE} onPress={() => setOpen(true)} />;
  return (
    <Section title={TITLE}>
      <Text variant="note">Save gives them this mode and its options. They keep their labels.</Text>
      <OptionGroup role="group" aria-label={TITLE}>
        {mounted.map((pin) => (
          <PinOption key={pin.pinKey} pin={pin} isChosen={chosen.includes(pin.pinKey)} onToggle={onToggle} />
        ))}
      </OptionGroup>
    </Section>
  );
}
