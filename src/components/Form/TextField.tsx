import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type InputModeOptions } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { Badge } from '../Common/Badge';
import { Words } from '../Common/Words';

interface Props<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
  hint: string;
  inputMode?: InputModeOptions;
  /** Typed in capitals, and mended in place: a tap must not select it all. */
  isCode?: boolean;
}

export function TextField<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  inputMode,
  isCode,
}: Props<Typed, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Words>{label}</Words>
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        inputMode={inputMode}
        autoCorrect={false}
        autoCapitalize={isCode ? 'characters' : undefined}
        autoComplete={isCode ? 'off' : undefined}
        selectTextOnFocus={!isCode}
        style={styles.input}
      />
      {error ? (
        <View role="alert">
          <Badge icon="alert-circle" color={Colors.error} text={error.message ?? ''} />
        </View>
      ) : (
        <Words kind="note">{hint}</Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Space.tiny },
  input: { backgroundColor: Colors.surface },
});
