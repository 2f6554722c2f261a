import { Controller } from 'react-hook-form';
import { SWITCH_TITLES, unavailableOn } from '../../constants/Wording';
import { useAppSelector } from '../../hooks/useStore';
import { honours } from '../../model/abilities';
import { LED_PIN, SWITCHES_IN_MODE, type PinSwitch } from '../../model/pins';
import type { Behaviour, PinConfig, PinMode } from '../../model/types';
import { selectAbilities } from '../../reducers/selectors';
import { Section } from '../Common/Section';
import { SettingSwitch } from '../Common/SettingSwitch';
import type { PinFormControl } from './formControl';

const HINTS: Record<PinSwitch, string> = {
  pullUp: 'For a button or switch wired to ground. Without it an open pin reads at random.',
  activeLow: 'For parts that are on when the pin is low: most relay boards, and buttons with a pull-up.',
  failSafe:
    'Turn off if the link is lost. For motors and heaters: the board stops it within a second, also when you leave the app.',
};

const LED_HINT = 'On many boards the LED holds D13 low even with it, so wire a button to another pin.';

const hintFor = (name: PinSwitch, { pinKey }: PinConfig) =>
  name === 'pullUp' && pinKey === LED_PIN ? `${HINTS.pullUp} ${LED_HINT}` : HINTS[name];

const FIXED_FAIL_SAFE: Partial<Record<Behaviour, { value: boolean; hint: string }>> = {
  HOLD: { value: true, hint: 'Always on for a Hold.' },
  PULSE: { value: false, hint: 'Not for a Pulse, which the board ends on time even with no link.' },
};

interface Props {
  control: PinFormControl;
  pin: PinConfig;
  mode: PinMode;
  behaviour: Behaviour;
}

export function PinSwitches({ control, pin, mode, behaviour }: Props) {
  const abilities = useAppSelector((state) => selectAbilities(state, pin.boardId));
  if (SWITCHES_IN_MODE[mode].length === 0) return null;
  return (
    <Section title="Options">
      {SWITCHES_IN_MODE[mode].map((name) => {
        const fixed = name === 'failSafe' && mode === 'OUTPUT' && FIXED_FAIL_SAFE[behaviour];
        if (fixed)
          return (
            <SettingSwitch key={name} label={SWITCH_TITLES[name]} {...fixed} disabled onChange={() => {}} />
          );
        const isAvailable = honours(abilities, name, mode);
        return (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SettingSwitch
                label={SWITCH_TITLES[name]}
                hint={isAvailable ? hintFor(name, pin) : unavailableOn(abilities)}
                value={field.value}
                disabled={!isAvailable && !pin[name] && !field.value}
                onChange={field.onChange}
              />
            )}
          />
        );
      })}
    </Section>
  );
}
