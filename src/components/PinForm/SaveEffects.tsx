// What Save will do that the fields alone do not show.
import { useWatch } from 'react-hook-form';
import { Colors } from '../../constants/Colors';
import { useAppSelector } from '../../hooks/useStore';
import { tallyAfterEdit } from '../../model/tally';
import type { PinConfig } from '../../model/types';
import { selectView } from '../../reducers/selectors';
import { Badge } from '../Common/Badge';
import type { PinFormControl } from './formControl';

interface Props {
  control: PinFormControl;
  pin: PinConfig;
}

export function OffLevel({ control, pin }: Props) {
  const [mode, activeLow] = useWatch({ control, name: ['mode', 'activeLow'] });
  const isNewMode = mode !== pin.mode;
  if (mode !== 'OUTPUT' && !(mode === 'PWM' && isNewMode)) return null;
  const isHigh = mode === 'OUTPUT' && activeLow;
  const text = `While off, ${pin.pinKey} is driven ${isHigh ? 'high' : 'low'}. Most relay boards switch on at low, and so need an Output with Active low.`;
  return (
    <Badge
      icon="information-outline"
      color={isNewMode && !isHigh ? Colors.warning : Colors.muted}
      text={text}
    />
  );
}

export function CountLoss({ control, pin }: Props) {
  const [mode, activeLow, pullUp] = useWatch({ control, name: ['mode', 'activeLow', 'pullUp'] });
  const tally = useAppSelector((state) => selectView(state, pin).tally);
  if (!tally?.count || tallyAfterEdit(pin, { mode, activeLow, pullUp }, tally)?.count) return null;
  return (
    <Badge
      icon="information-outline"
      color={Colors.warning}
      text={`Save erases the count of ${tally.count}.`}
    />
  );
}
