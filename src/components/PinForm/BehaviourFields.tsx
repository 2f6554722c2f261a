import { useController } from 'react-hook-form';
import { BEHAVIOUR_TITLES, unavailableOn } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { canBehave, canTime } from '../../model/abilities';
import { PULSE_MS } from '../../model/pins';
import { BEHAVIOURS, type Behaviour, type PinConfig } from '../../model/types';
import { selectAbilities } from '../../reducers/selectors';
import { Section } from '../Common/Section';
import { Choice } from '../Form/Choice';
import { TextField } from '../Form/TextField';
import type { PinFormControl } from './formControl';

const NOTES: Record<Behaviour, string> = {
  SWITCH: 'Stays on or off until tapped again.',
  HOLD: 'On only while a finger is on it.',
  PULSE: 'A tap turns it on for a set time.',
};

export function BehaviourFields({ control, pin }: { control: PinFormControl; pin: PinConfig }) {
  const abilities = useAppSelector((state) => selectAbilities(state, pin.boardId));
  const { field } = useController({ control, name: 'behaviour' });
  return (
    <Section title="Behaviour">
      <Choice<Behaviour>
        label="Behaviour"
        options={BEHAVIOURS}
        titleOf={(option) => BEHAVIOUR_TITLES[option]}
        noteOf={(option) => (canBehave(abilities, option) ? NOTES[option] : unavailableOn(abilities))}
        isDisabled={(option) => !canBehave(abilities, option) && option !== pin.behaviour}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'PULSE' && (
        <TextField
          control={control}
          name="pulseMs"
          label="Pulse length"
          hint={
            canTime(abilities, PULSE_MS.max)
              ? 'Such as 0.5 s, 10 min or 1.5 h. Up to 24 h.'
              : 'Such as 0.5 s. Over 60 s needs a newer sketch.'
          }
        />
      )}
    </Section>
  );
}
