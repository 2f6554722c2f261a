import { Option, OptionGroup } from './Option';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  titleOf(option: Value): string;
  /** A line under each title, which makes the choice a list. */
  noteOf?(option: Value): string;
  isDisabled?(option: Value): boolean;
  value: Value | null;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: Props<Value>) {
  const { label, options, titleOf, noteOf, isDisabled, value, onChange } = props;
  return (
    <OptionGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Option
          key={option}
          role="radio"
          title={titleOf(option)}
          note={noteOf?.(option)}
          isChosen={option === value}
          disabled={isDisabled?.(option)}
          onPress={() => option !== value && onChange(option)}
        />
      ))}
    </OptionGroup>
  );
}
