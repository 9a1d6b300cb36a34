import { type ReactNode, useState } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { AppText } from '@/components/Shared/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/Shared/AppTextInput';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useStyles } from './styles';

interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  leading?: ReactNode;
  /** A unit or a character count at the trailing edge. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  leading,
  suffix,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      {leading}
      <AppTextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.value}
        {...props}
      />
      {suffix ? (
        <AppText variant="detail" color="secondary">
          {suffix}
        </AppText>
      ) : null}
    </FieldFrame>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text when the field loses focus. */
  formatText?: (text: string) => string;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={(event) => {
            if (formatText) {
              field.onChange(formatText(field.value));
            }
            field.onBlur();
            onBlur?.(event);
          }}
          {...props}
        />
      )}
    />
  );
}
