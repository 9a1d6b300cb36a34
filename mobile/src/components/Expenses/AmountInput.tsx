import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/Shared/AppTextInput';
import { FieldError } from '@/components/Shared/Field';
import { useFigureStyles } from '@/components/Shared/Hero';
import { normalizeMoneyInput, removeStaleGrouping } from '@/lib/format/money';
import { createStyles, SPACING } from '@/lib/theme';

const MAX_TEXT_LENGTH = 20;
const ZERO_PAISE = '.00';

interface AmountInputProps extends Pick<
  AppTextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'ref' | 'returnKeyType' | 'submitBehavior'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

/** A screen's large figure as a field for a rupee amount. */
function AmountInput({ label, value, onChangeText, error, ...inputProps }: AmountInputProps) {
  const styles = useStyles();
  const [status, setStatus] = useState<'blurred' | 'focused' | 'edited'>('blurred');
  const text = status === 'edited' ? value : value.replace(/\.00$/, '');
  const suffix = text.includes('.') ? '' : ZERO_PAISE;
  const { valueStyle, suffixStyle } = useFigureStyles(`₹${text}`, suffix, 2 * SPACING.xxxl);

  function handleChangeText(newText: string): void {
    setStatus('edited');
    onChangeText(removeStaleGrouping(text, newText));
  }

  function handleBlur(): void {
    setStatus('blurred');
    onChangeText(normalizeMoneyInput(value));
  }

  return (
    <View style={styles.container}>
      <AppText aria-hidden color={status === 'blurred' ? 'secondary' : 'accentText'}>
        {label}
      </AppText>
      <View
        style={[
          styles.figure,
          status !== 'blurred' && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <AppText aria-hidden variant="figure" allowFontScaling={false} style={valueStyle}>
          ₹
        </AppText>
        <View style={styles.digits}>
          {/* An input does not fit its width to its text, so this invisible copy sets the width. */}
          <AppText
            aria-hidden
            variant="figure"
            allowFontScaling={false}
            style={[valueStyle, styles.invisible]}
          >
            {text || '0'}
          </AppText>
          <AppText aria-hidden variant="display" allowFontScaling={false} style={suffixStyle}>
            {suffix}
          </AppText>
          <AppTextInput
            aria-label={label}
            variant="figure"
            inputMode="decimal"
            placeholder="0"
            allowFontScaling={false}
            maxLength={MAX_TEXT_LENGTH}
            value={text}
            onChangeText={handleChangeText}
            onFocus={() => setStatus('focused')}
            onBlur={handleBlur}
            style={[
              styles.input,
              { fontSize: valueStyle.fontSize, letterSpacing: valueStyle.letterSpacing },
            ]}
            {...inputProps}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface FormAmountInputProps<Values extends FieldValues, Output> extends Omit<
  AmountInputProps,
  'error' | 'onChangeText' | 'ref' | 'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An AmountInput bound to a form's text field, which `createMoneySchema` converts to paise. */
export function FormAmountInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormAmountInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <AmountInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', paddingTop: SPACING.sm },
  figure: {
    flexDirection: 'row',
    justifyContent: 'center',
    minWidth: 220,
    paddingLeft: SPACING.lg,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: colors.controlBorder,
  },
  focused: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.accent },
  invalid: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.danger },
  digits: { flexDirection: 'row', alignItems: 'baseline', paddingRight: SPACING.lg },
  invisible: { opacity: 0 },
  // The extra width holds a new digit until the copy has grown, so the text never scrolls.
  input: { position: 'absolute', top: 0, left: 0, width: '115%', height: '100%' },
}));
