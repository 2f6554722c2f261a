import { Controller, useWatch } from 'react-hook-form';
import { DISPLAY_TITLES } from '../../constants/Wording';
import { LIMITS } from '../../model/fields';
import { DISPLAY_TYPES, type DisplayType } from '../../model/types';
import { Section } from '../Common/Section';
import { Choice } from '../Form/Choice';
import { TextField } from '../Form/TextField';
import type { PinFormControl } from './formControl';

export function AnalogFields({ control }: { control: PinFormControl }) {
  const { min, max } = LIMITS.windowSize;
  const isChart = useWatch({ control, name: 'displayType' }) === 'CHART';
  return (
    <Section title="Display">
      <Controller
        control={control}
        name="displayType"
        render={({ field }) => (
          <Choice
            label="Display"
            options={DISPLAY_TYPES}
            titleOf={(type: DisplayType) => DISPLAY_TITLES[type]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={control}
        name="vRef"
        label="Reference voltage"
        hint="The volts that read as 1023: the board’s own supply. Leave AREF unwired, since a source on it can damage the chip."
        inputMode="decimal"
      />
      {isChart && (
        <TextField
          control={control}
          name="windowSize"
          label="Chart window"
          hint={`${min} to ${max} samples.`}
          inputMode="numeric"
        />
      )}
    </Section>
  );
}
