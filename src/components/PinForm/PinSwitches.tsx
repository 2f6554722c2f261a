import { Controller } from 'react-hook-form';
import { useAppSelector } from '../../hooks/useStore';
import { SWITCHES_IN_MODE, type PinSwitch } from '../../model/pins';
import type { PinConfig, PinMode } from '../../model/types';
import { selectHonoursOptions } from '../../reducers/selectors';
import { Section } from '../Common/Section';
import { SettingSwitch } from '../Common/SettingSwitch';
import type { PinFormControl } from './formControl';

const WORDING: Record<PinSwitch, { label: string; hint: string }> = {
  pullUp: {
    label: 'Pull-up',
    hint: 'For a button or switch wired to ground. Without it an open pin reads at random.',
  },
  activeLow: {
    label: 'Active low',
    hint: 'For parts that are on when the pin is low: most relay boards, and buttons with a pull-up.',
  },
  failSafe: {
    label: 'Turn off if the link is lost',
    hint: 'For motors and heaters. The board turns it off within a second, also when you leave the app.',
  },
};

const UNSUPPORTED =
  'Not available: this board’s sketch knows only the basic commands. Upload the app’s own sketch.';

interface Props {
  control: PinFormControl;
  pin: PinConfig;
  mode: PinMode;
}

export function PinSwitches({ control, pin, mode }: Props) {
  const honoursOptions = useAppSelector((state) => selectHonoursOptions(state, pin.boardId));
  if (SWITCHES_IN_MODE[mode].length === 0) return null;
  return (
    <Section title="Options">
      {SWITCHES_IN_MODE[mode].map((name) => {
        // Active low needs nothing from the board.
        const isAvailable = honoursOptions || name === 'activeLow';
        return (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SettingSwitch
                label={WORDING[name].label}
                hint={isAvailable ? WORDING[name].hint : UNSUPPORTED}
                value={field.value}
                disabled={!isAvailable && !pin[name]}
                onChange={field.onChange}
              />
            )}
          />
        );
      })}
    </Section>
  );
}
