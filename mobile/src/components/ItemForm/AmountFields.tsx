import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, FormTextField, SelectField } from '@/components/Shared/Field';
import { Columns, Stack } from '@/components/Shared/Stack';
import { getPackUnit, type StockTarget } from '@/lib/domain/packSize';
import { UNITS } from '@/lib/domain/quantity';
import { describeUnitMismatch, type UnitValues } from '@/lib/forms/packSize';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

interface AmountFieldsProps {
  /** The existing item whose unit the amount must convert to. */
  target: StockTarget | undefined;
  onQuantityFocus?: () => void;
  /** A third column. */
  children?: ReactNode;
}

/** The surrounding form's quantity and unit, and its pack size when a conversion needs one. */
export function AmountFields({ target, onQuantityFocus, children }: AmountFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<UnitValues & { quantity: string }>();
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const packUnit = target && getPackUnit(unit, target.unit);
  const isHorizontal = !useIsLargeText();

  return (
    <>
      <View>
        <Stack gap="xl" style={isHorizontal && styles.row}>
          <Columns gap="xl" style={isHorizontal && styles.amount}>
            <FormTextField
              control={control}
              name="quantity"
              label={t('items.fields.quantity')}
              inputMode="decimal"
              selectTextOnFocus
              onFocus={onQuantityFocus}
            />
            <SelectField
              label={t('items.fields.unit')}
              options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
              value={unit}
              onChange={setUnit}
            />
          </Columns>
          {children ? <View style={isHorizontal && styles.extraColumn}>{children}</View> : null}
        </Stack>
        <FieldError message={target && describeUnitMismatch(unit, target)} />
      </View>
      {packUnit && (
        <FormTextField
          control={control}
          name="packQuantity"
          label={t('items.packSize.label')}
          hint={t('items.packSize.hint', {
            name: target.name,
            unit: t(`common.units.${target.unit}`),
          })}
          suffix={t(`common.units.${packUnit}`)}
          inputMode="decimal"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  amount: { flex: 3 },
  extraColumn: { flex: 2 },
});
