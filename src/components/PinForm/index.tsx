import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { MODE_TITLES } from '../../constants/Wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { pinForm, type PinEdits, type TypedPin } from '../../model/fields';
import { LIMITS } from '../../model/limits';
import { editsFor, typedPinOf, withoutHidden } from '../../model/pinEdits';
import { allowedModes } from '../../model/pins';
import type { PinConfig, PinMode } from '../../model/types';
import type { RootState } from '../../reducers';
import { selectIsRadioPin, selectPins } from '../../reducers/selectors';
import { editPin } from '../../store/boardActions';
import { Identity } from '../Common/Identity';
import { Section } from '../Common/Section';
import { Text } from '../Common/Text';
import { Choice } from '../Form/Choice';
import { FormPage, type Commit } from '../Form/FormPage';
import { TextField } from '../Form/TextField';
import { AnalogFields } from './AnalogFields';
import { BehaviourFields } from './BehaviourFields';
import { CountReset } from './CountReset';
import { OtherPins } from './OtherPins';
import { PinSwitches } from './PinSwitches';
import { saveWarning } from './saveWarning';
import { StartUpFields } from './StartUpFields';
import { WordFields } from './WordFields';

const validate = zodResolver(pinForm);

const capabilitiesOf = ({ kind, pwmCapable }: PinConfig) =>
  kind === 'ANALOG' ? 'Analog input' : pwmCapable ? 'Digital, with PWM' : 'Digital';

const selectOthersFor = (state: RootState, { boardId, pinKey }: PinConfig, mode: PinMode) =>
  selectPins(state, boardId).filter(
    (other) =>
      other.pinKey !== pinKey &&
      allowedModes(other).includes(mode) &&
      !selectIsRadioPin(state, boardId, other.pinKey),
  );

export function PinForm({ pin }: { pin: PinConfig }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isTaken = useAppSelector((state) => selectIsRadioPin(state, pin.boardId, pin.pinKey));
  const saved = typedPinOf(pin);
  // A change of mode touches no option here: the save drops those that the new mode lacks.
  const { control, handleSubmit, setValue, formState } = useForm<TypedPin, unknown, PinEdits>({
    resolver: (typed, ...rest) => validate(withoutHidden(typed, saved), ...rest),
    defaultValues: saved,
  });
  const [mode, behaviour] = useWatch({ control, name: ['mode', 'behaviour'] });
  const offered = useAppSelector((state) => selectOthersFor(state, pin, mode), shallowEqual);
  const [chosen, setChosen] = useState<string[]>([]);
  const others = offered.filter(({ pinKey }) => chosen.includes(pinKey));

  const save = (commit: Commit) => (edits: PinEdits) =>
    commit(
      () => {
        dispatch(editPin(pin, edits));
        for (const other of others) dispatch(editPin(other, editsFor(other, edits)));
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
      <TextField control={control} name="label" label="Label" hint={`1 to ${LIMITS.label} characters.`} />
      <Section title="Mode">
        {isTaken ? (
          <Text>The board’s radio uses this pin, so it cannot be controlled.</Text>
        ) : (
          <Choice
            label="Mode"
            options={allowedModes(pin)}
            titleOf={(option) => MODE_TITLES[option]}
            value={mode}
            onChange={(option) => setValue('mode', option, { shouldDirty: true })}
          />
        )}
      </Section>
      {!isTaken && (
        <>
          {mode === 'OUTPUT' && <BehaviourFields control={control} pin={pin} />}
          <PinSwitches control={control} pin={pin} mode={mode} behaviour={behaviour} />
          {(mode === 'OUTPUT' || mode === 'PWM') && <StartUpFields control={control} pin={pin} />}
          {mode === 'INPUT' && <WordFields control={control} />}
          {mode === 'INPUT' && pin.mode === 'INPUT' && <CountReset pin={pin} />}
          {mode === 'ANALOG' && <AnalogFields control={control} />}
          <OtherPins offered={offered} chosen={chosen} onChange={setChosen} />
        </>
      )}
    </FormPage>
  );
}
