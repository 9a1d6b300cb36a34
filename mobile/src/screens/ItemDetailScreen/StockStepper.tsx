import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PantryItem } from '@/api/generated';
import { useChangeStock } from '@/components/Pantry/useChangeStock';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Icon } from '@/components/Shared/Icon';
import { TextSheet } from '@/components/Shared/TextSheet';
import { Touchable } from '@/components/Shared/Touchable';
import { MAX_QUANTITY } from '@/lib/constants/limits';
import { getUseStep, getUsualPurchaseQuantity } from '@/lib/domain/stockAmounts';
import { formatQuantity } from '@/lib/format/quantity';
import { createQuantitySchema } from '@/lib/forms/schemas';
import { useSheet } from '@/lib/hooks/useSheet';

import { useStyles } from './styles';

const amountSchema = createQuantitySchema().transform(String);

function listPresetQuantities(item: PantryItem): number[] {
  const step = getUseStep(item);
  const quantities = uniq([step, 2 * step, item.quantity, getUsualPurchaseQuantity(item)]);
  return sortBy(quantities.filter((quantity) => quantity > 0 && quantity <= MAX_QUANTITY));
}

/** Use and Add, with the amount that both apply between them. */
export function StockStepper({ item }: { item: PantryItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeStock = useChangeStock();
  const sheet = useSheet();
  const [step, setStep] = useState(() => getUseStep(item));
  const stepText = formatQuantity(step, item.unit);

  function renderPreset(quantity: number) {
    const amount = formatQuantity(quantity, item.unit);
    return (
      <Chip
        key={quantity}
        label={quantity === item.quantity ? t('itemDetail.amount.all', { amount }) : amount}
        isSelected={quantity === step}
        onPress={() => {
          setStep(quantity);
          sheet.close();
        }}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      <Button
        variant="neutral"
        icon="remove"
        label={t('itemDetail.stepper.use')}
        isDisabled={item.quantity === 0}
        onPress={() => changeStock(item, -step)}
        style={styles.stepperButton}
      />
      <Touchable
        aria-label={t('itemDetail.amount.change', { amount: stepText })}
        onPress={sheet.open}
        style={styles.stepperAmount}
      >
        <AppText variant="section">{stepText}</AppText>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      <Button
        variant="neutral"
        icon="add"
        label={t('itemDetail.stepper.add')}
        onPress={() => changeStock(item, step)}
        style={styles.stepperButton}
      />
      <TextSheet
        sheet={sheet}
        title={t('itemDetail.amount.title')}
        label={t('itemDetail.amount.label', { unit: t(`common.units.${item.unit}`) })}
        inputMode="decimal"
        savedText={String(step)}
        schema={amountSchema}
        onSave={async (text) => setStep(Number(text))}
      >
        <ChipRow>{listPresetQuantities(item).map(renderPreset)}</ChipRow>
      </TextSheet>
    </View>
  );
}
