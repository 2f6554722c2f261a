import { useController, useWatch } from 'react-hook-form';
import { unavailableOn } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { has } from '../../model/abilities';
import { START_UPS, type PinConfig, type StartUp } from '../../model/types';
import { selectAbilities } from '../../reducers/selectors';
import { Section } from '../Common/Section';
import { Text } from '../Common/Text';
import { Choice } from '../Form/Choice';
import type { PinFormControl } from './formControl';

const TITLE = 'When the board starts';

const WORDING: Record<StartUp, { title: string; note: string }> = {
  OFF: { title: 'Off until the app connects', note: 'Then the app restores its last value.' },
  STAY_OFF: { title: 'Stay off', note: 'Off until you turn it on again.' },
  LAST: { title: 'Last value', note: 'The board restores it, with no phone.' },
};

export function StartUpFields({ control, pin }: { control: PinFormControl; pin: PinConfig }) {
  const abilities = useAppSelector((state) => selectAbilities(state, pin.boardId));
  const { field } = useController({ control, name: 'startUp' });
  const [mode, behaviour, failSafe] = useWatch({ control, name: ['mode', 'behaviour', 'failSafe'] });
  const isMomentary = mode === 'OUTPUT' && behaviour !== 'SWITCH';
  const isLacking = (option: StartUp) => option === 'LAST' && !has(abilities, 'identity');
  return (
    <Section title={TITLE}>
      {isMomentary || failSafe ? (
        <Text variant="note">
          {isMomentary ? 'A Hold or a Pulse' : 'A pin with a fail-safe'} never starts on.
        </Text>
      ) : (
        <Choice<StartUp>
          label={TITLE}
          options={START_UPS}
          titleOf={(option) => WORDING[option].title}
          noteOf={(option) => (isLacking(option) ? unavailableOn(abilities) : WORDING[option].note)}
          isDisabled={(option) => isLacking(option) && option !== pin.startUp}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Section>
  );
}
