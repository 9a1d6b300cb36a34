import { View } from 'react-native';

import { OptionPicker, type OptionPickerProps } from '@/components/Shared/OptionPicker';

import { FieldNotes, FieldValue, type FieldValueProps } from './FieldFrame';

type SelectFieldProps<Value extends string> = Omit<FieldValueProps, 'valueText'> &
  Omit<OptionPickerProps<Value>, 'children'>;

/** A field that opens the platform's picker, for units, categories and types. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  error,
  hint,
  ...props
}: SelectFieldProps<Value>) {
  const valueText = options.find((option) => option.value === value)?.label ?? '';

  return (
    <View>
      <OptionPicker label={props.label} options={options} value={value} onChange={onChange}>
        <FieldValue valueText={valueText} {...props} />
      </OptionPicker>
      <FieldNotes error={error} hint={hint} />
    </View>
  );
}
