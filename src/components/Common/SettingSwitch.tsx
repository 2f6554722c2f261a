import { StyleSheet } from 'react-native';
import { Space } from '../../constants/Layout';
import { Toggle } from './Toggle';
import { Text } from './Text';

interface Props {
  label: string;
  hint: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SettingSwitch({ label, hint, value, disabled, onChange }: Props) {
  return (
    <Toggle
      label={label}
      isOn={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text>{label}</Text>
      <Text variant="note">{hint}</Text>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  row: { gap: Space.large },
});
