import { useState } from 'react';
import { spokenNameOf } from '../../constants/Wording';
import type { PinConfig } from '../../model/types';
import { ActionRow } from '../Common/ActionRow';
import { Section } from '../Common/Section';
import { Text } from '../Common/Text';
import { Option, OptionGroup } from '../Form/Option';

const TITLE = 'Apply to other pins';

interface Props {
  offered: PinConfig[];
  chosen: string[];
  onChange(chosen: string[]): void;
}

export function OtherPins({ offered, chosen, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) return <ActionRow icon="content-copy" label={TITLE} onPress={() => setOpen(true)} />;
  const toggle = (pinKey: string) =>
    onChange(chosen.includes(pinKey) ? chosen.filter((key) => key !== pinKey) : [...chosen, pinKey]);
  return (
    <Section title={TITLE}>
      <Text variant="note">Save gives them this mode and its options. They keep their labels.</Text>
      <OptionGroup role="group" aria-label={TITLE}>
        {offered.map((pin) => (
          <Option
            key={pin.pinKey}
            role="checkbox"
            title={spokenNameOf(pin)}
            isChosen={chosen.includes(pin.pinKey)}
            onPress={() => toggle(pin.pinKey)}
          />
        ))}
      </OptionGroup>
    </Section>
  );
}
