import { useContext, useEffect, useRef, useState, type RefCallback } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type InputModeOptions } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Badge } from '../Common/Badge';
import { KeepInView } from '../Common/Page';
import { Text } from '../Common/Text';

interface Look {
  label: string;
  hint: string;
  inputMode?: InputModeOptions;
  /** Typed in capitals, and mended in place: a tap must not select it all. */
  isCode?: boolean;
}

interface InputProps extends Look {
  ref?: RefCallback<unknown>;
  value: string;
  error?: string;
  onChange(text: string): void;
  onBlur(): void;
}

export function LabelledInput({ label, hint, isCode, error, onChange, onBlur, ...input }: InputProps) {
  const field = useRef<View>(null);
  const [isFocused, setFocused] = useState(false);
  const keepInView = useContext(KeepInView);
  useAnnouncement(error);
  // A form that is refused puts the focus on its first wrong field.
  useEffect(() => {
    if (!error || !isFocused) return;
    keepInView(field.current);
    return () => keepInView(null);
  }, [error, isFocused, keepInView]);
  return (
    <View ref={field} style={styles.field}>
      <Text>{label}</Text>
      <TextInput
        {...input}
        mode="outlined"
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        error={Boolean(error)}
        autoCorrect={false}
        autoCapitalize={isCode ? 'characters' : undefined}
        autoComplete={isCode ? 'off' : undefined}
        selectTextOnFocus={!isCode}
        // On a phone's side, Android's keyboard would take the whole screen.
        disableFullscreenUI
        style={styles.input}
      />
      {error ? (
        <View role="alert" aria-live="polite">
          <Badge icon="alert-circle" color={Colors.error} text={error} />
        </View>
      ) : (
        <Text variant="note">{hint}</Text>
      )}
    </View>
  );
}

interface FieldProps<Typed extends FieldValues, Parsed> extends Look {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

/** The same as a field of a form. */
export function TextField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...look
}: FieldProps<Typed, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <LabelledInput
      {...look}
      ref={ref}
      value={value}
      error={error?.message}
      onChange={onChange}
      onBlur={onBlur}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: Space.tiny },
  input: { backgroundColor: Colors.surface },
});
