import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { MODE_TITLES, TAKERS } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { LIMITS } from '../../model/fields';
import { allowedModes } from '../../model/pins';
import type { PinConfig, PinMode } from '../../model/types';
import { selectTaker } from '../../reducers/selectors';
import { NextTask } from '../Common/NextTask';
import { Section } from '../Common/Section';
import { Text } from '../Common/Text';
import { Choice } from '../Form/Choice';
import { TextField } from '../Form/TextField';
import { AnalogFields } from './AnalogFields';
import { BehaviourFields } from './BehaviourFields';
import { CountReset } from './CountReset';
import type { PinFormControl } from './formControl';
import { OtherPins } from './OtherPins';
import { PinSwitches } from './PinSwitches';
import { CountLoss, OffLevel } from './SaveEffects';
import { StartUpFields } from './StartUpFields';
import { WordFields } from './WordFields';

interface Props {
  control: PinFormControl;
  pin: PinConfig;
  offered: PinConfig[];
  chosen: string[];
  onToggle(pinKey: string): void;
}

/** Apart from the form, which renders again with each change of its own state. */
export const PinFields = memo(function PinFields({ control, pin, offered, chosen, onToggle }: Props) {
  const taker = useAppSelector((state) => selectTaker(state, pin));
  const { value: mode, onChange } = useController({ control, name: 'mode' }).field;
  const behaviour = useWatch({ control, name: 'behaviour' });
  return (
    <>
      <TextField control={control} name="label" label="Label" hint={`1 to ${LIMITS.label} characters.`} />
      <Section title="Mode">
        {taker ? (
          <Text>{`This pin is taken by ${TAKERS[taker].name}, so it cannot be controlled.`}</Text>
        ) : (
          <Choice
            label="Mode"
            options={allowedModes(pin)}
            titleOf={(option: PinMode) => MODE_TITLES[option]}
            value={mode}
            onChange={onChange}
          />
        )}
        {!taker && <OffLevel control={control} pin={pin} />}
      </Section>
      {!taker && (
        <NextTask>
          {mode === 'OUTPUT' && <BehaviourFields control={control} pin={pin} />}
          <PinSwitches control={control} pin={pin} mode={mode} behaviour={behaviour} />
          <CountLoss control={control} pin={pin} />
          <NextTask>
            {(mode === 'OUTPUT' || mode === 'PWM') && <StartUpFields control={control} pin={pin} />}
            {mode === 'INPUT' && <WordFields control={control} />}
            {mode === 'INPUT' && pin.mode === 'INPUT' && <CountReset pin={pin} />}
            {mode === 'ANALOG' && <AnalogFields control={control} />}
            <OtherPins offered={offered} chosen={chosen} onToggle={onToggle} />
          </NextTask>
        </NextTask>
      )}
    </>
  );
});
