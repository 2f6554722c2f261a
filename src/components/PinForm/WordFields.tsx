import { useWatch } from 'react-hook-form';
import { LIMITS } from '../../model/fields';
import { Section } from '../Common/Section';
import { TextField } from '../Form/TextField';
import type { PinFormControl } from './formControl';

export function WordFields({ control }: { control: PinFormControl }) {
  const activeLow = useWatch({ control, name: 'activeLow' });
  const hintFor = (bulb: string, isHigh: boolean) =>
    `The bulb is ${bulb} and the pin is ${isHigh ? 'high' : 'low'}. Optional, up to ${LIMITS.word} characters.`;
  return (
    <Section title="Words on the tile">
      <TextField control={control} name="activeWord" label="When active" hint={hintFor('lit', !activeLow)} />
      <TextField control={control} name="idleWord" label="When idle" hint={hintFor('dark', activeLow)} />
    </Section>
  );
}
