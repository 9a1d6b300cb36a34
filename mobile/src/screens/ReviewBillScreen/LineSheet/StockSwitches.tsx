import { type FieldPathByValue, useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CartPurchase, PantryItem } from '@/api/generated';
import { SwitchRow } from '@/components/Pantry/SwitchRow';
import { Divider } from '@/components/Shared/Card';
import { findOldStock } from '@/lib/domain/billLines';
import { formatShortDate } from '@/lib/format/date';
import { formatQuantity, parseQuantity } from '@/lib/format/quantity';

import type { LineFormValues } from './useLineForm';

interface FormSwitchRowProps {
  name: FieldPathByValue<LineFormValues, boolean>;
  title: string;
  subtitle: string;
}

function FormSwitchRow({ name, ...rowProps }: FormSwitchRowProps) {
  const { control } = useFormContext<LineFormValues>();
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow isChecked={value} onChange={onChange} {...rowProps} />;
}

interface StockSwitchesProps {
  cartPurchase: CartPurchase | null;
  itemById: Record<string, PantryItem>;
}

export function StockSwitches({ cartPurchase, itemById }: StockSwitchesProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<LineFormValues>();
  const [quantityText, unit, product, addToPantry, isAlreadyAdded] = useWatch({
    control,
    name: ['quantity', 'unit', 'product', 'addToPantry', 'isAlreadyAdded'],
  });
  const quantity = formatQuantity(parseQuantity(quantityText) ?? 0, unit);
  const effect = t(isAlreadyAdded ? 'review.line.willBeUpdated' : 'review.line.willBeAdded', {
    quantity,
  });
  const oldStock = findOldStock({ product, addToPantry, isAlreadyAdded, cartPurchase }, itemById);

  return (
    <View>
      <FormSwitchRow
        name="addToPantry"
        title={t('items.add.submit')}
        subtitle={addToPantry ? effect : t('review.line.notAdded')}
      />
      {addToPantry && cartPurchase && (
        <>
          <Divider />
          <FormSwitchRow
            name="isAlreadyAdded"
            title={t('review.line.alreadyAdded')}
            subtitle={t('review.line.cartPurchase', {
              quantity: formatQuantity(cartPurchase.quantity, cartPurchase.unit),
              date: formatShortDate(cartPurchase.date),
            })}
          />
        </>
      )}
      {oldStock && (
        <>
          <Divider />
          <FormSwitchRow
            name="isOldStockFinished"
            title={t('pantry.oldStock.title')}
            subtitle={t('pantry.oldStock.onRecord', {
              quantity: formatQuantity(oldStock.quantity, oldStock.item.unit),
            })}
          />
        </>
      )}
    </View>
  );
}
