import type { FieldValues } from 'react-hook-form';

import { AppText } from '@/components/Shared/AppText';
import { normalizeMoneyInput } from '@/lib/format/money';

import { useStyles } from './styles';
import { FormTextField, type FormTextFieldProps } from './TextField';

/** A rupee amount. The form holds its text, and `createMoneySchema` converts that to paise. */
export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const styles = useStyles();
  const currencySign = (
    <AppText aria-hidden variant="input" style={styles.currencySign}>
      ₹
    </AppText>
  );

  return (
    <FormTextField
      inputMode="decimal"
      placeholder="0.00"
      leading={currencySign}
      formatText={normalizeMoneyInput}
      {...props}
    />
  );
}
