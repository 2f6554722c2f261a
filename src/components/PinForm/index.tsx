import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { MODE_TITLES } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { LIMITS, pinForm, type PinEdits } from '../../model/fields';
import { allowedModes, SWITCHES_OFF, type PinSwitch } from '../../model/pins';
import type { PinConfig, PinMode } from '../../model/types';
import { selectIsRadioPin } from '../../reducers/selectors';
import { editPin } from '../../store/boardActions';
import { Identity } from '../Common/Identity';
import { Section } from '../Common/Section';
import { Words } from '../Common/Words';
import { Choice } from '../Form/Choice';
import { FormPage, type Commit } from '../Form/FormPage';
import { TextField } from '../Form/TextField';
import { AnalogFields } from './AnalogFields';
import { PinSwitches } from './PinSwitches';

const LEAVING_ACTIVE_LOW = {
  title: 'Leave active-low Output?',
  text: 'This pin is held high to keep its load off. In another mode it may go low, which switches the load on. Disconnect the load first.',
  verb: 'Change mode',
};

const capabilitiesOf = ({ kind, pwmCapable }: PinConfig) =>
  kind === 'ANALOG' ? 'Analog input' : pwmCapable ? 'Digital, with PWM' : 'Digital';

export function PinForm({ pin }: { pin: PinConfig }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isTaken = useAppSelector((state) => selectIsRadioPin(state, pin.boardId, pin.pinKey));
  const { label, mode: savedMode, pullUp, activeLow, failSafe, displayType } = pin;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(pinForm),
    defaultValues: {
      label,
      mode: savedMode,
      pullUp,
      activeLow,
      failSafe,
      displayType,
      vRef: String(pin.vRef),
      windowSize: String(pin.windowSize),
    },
  });
  const mode = useWatch({ control, name: 'mode' });

  const chooseMode = (chosen: PinMode) => {
    setValue('mode', chosen, { shouldDirty: true });
    // Coming back to the saved mode is no change of mode, and must not drop Active low.
    const switches = chosen === savedMode ? pin : SWITCHES_OFF;
    for (const name of Object.keys(SWITCHES_OFF) as PinSwitch[])
      setValue(name, switches[name], { shouldDirty: true });
  };

  const save = (commit: Commit) => (edits: PinEdits) =>
    commit(
      () => {
        dispatch(editPin(pin, edits));
        navigation.goBack();
      },
      savedMode === 'OUTPUT' && activeLow && edits.mode !== 'OUTPUT' ? LEAVING_ACTIVE_LOW : null,
    );

  return (
    <FormPage
      top={<Identity icon="electric-switch" title={`Pin ${pin.pinKey}`} detail={capabilitiesOf(pin)} />}
      isDirty={formState.isDirty}
      onSubmit={(commit) => void handleSubmit(save(commit))()}
    >
      <TextField control={control} name="label" label="Label" hint={`1 to ${LIMITS.label} characters.`} />
      <Section title="Mode">
        {isTaken ? (
          <Words>The board’s radio uses this pin, so it cannot be controlled.</Words>
        ) : (
          <Choice
            label="Mode"
            options={allowedModes(pin)}
            titleOf={(option) => MODE_TITLES[option]}
            value={mode}
            onChange={chooseMode}
          />
        )}
      </Section>
      {!isTaken && <PinSwitches control={control} pin={pin} mode={mode} />}
      {mode === 'ANALOG' && <AnalogFields control={control} />}
    </FormPage>
  );
}
