import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useReducer } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { takerOf } from '../../model/abilities';
import { pinForm, type PinEdits, type TypedPin } from '../../model/fields';
import { editsFor, typedPinOf, withoutHidden } from '../../model/pinEdits';
import { allowedModes } from '../../model/pins';
import type { PinConfig } from '../../model/types';
import { selectAbilities, selectPins } from '../../reducers/selectors';
import { editPins } from '../../store/boardActions';
import { Identity } from '../Common/Identity';
import { FormPage, type Commit } from '../Form/FormPage';
import { PinFields } from './PinFields';
import { saveWarning } from './saveWarning';

const validate = zodResolver(pinForm);

const capabilitiesOf = ({ kind, pwmCapable }: PinConfig) =>
  kind === 'ANALOG' ? 'Analog input' : pwmCapable ? 'Digital, with PWM' : 'Digital';

const toggled = (chosen: string[], pinKey: string) =>
  chosen.includes(pinKey) ? chosen.filter((key) => key !== pinKey) : [...chosen, pinKey];

export function PinForm({ pin }: { pin: PinConfig }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saved = typedPinOf(pin);
  // A change of mode touches no option here: the save drops those that the new mode lacks.
  const { control, handleSubmit, formState } = useForm<TypedPin, unknown, PinEdits>({
    resolver: (typed, ...rest) => validate(withoutHidden(typed, saved), ...rest),
    defaultValues: saved,
  });
  const mode = useWatch({ control, name: 'mode' });
  const pins = useAppSelector((state) => selectPins(state, pin.boardId));
  const abilities = useAppSelector((state) => selectAbilities(state, pin.boardId));
  const offered = useMemo(
    () =>
      pins.filter(
        (other) =>
          other.pinKey !== pin.pinKey &&
          allowedModes(other).includes(mode) &&
          !takerOf(abilities, other.pinKey),
      ),
    [pins, pin.pinKey, mode, abilities],
  );
  const [chosen, toggle] = useReducer(toggled, []);
  const others = offered.filter(({ pinKey }) => chosen.includes(pinKey));

  const save = (commit: Commit) => (edits: PinEdits) =>
    commit(
      () => {
        dispatch(
          editPins([
            { pin, edits },
            ...others.map((other) => ({ pin: other, edits: editsFor(other, edits) })),
          ]),
        );
        navigation.goBack();
      },
      saveWarning([pin, ...others], edits),
    );

  return (
    <FormPage
      top={<Identity icon="electric-switch" title={`Pin ${pin.pinKey}`} detail={capabilitiesOf(pin)} />}
      isDirty={formState.isDirty || others.length > 0}
      onSubmit={(commit) => void handleSubmit(save(commit))()}
    >
      <PinFields control={control} pin={pin} offered={offered} chosen={chosen} onToggle={toggle} />
    </FormPage>
  );
}
