import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountFields } from '@/components/ItemForm/AmountFields';
import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet, useSheetDiscardGuard } from '@/components/Shared/DiscardGuard';
import { FormMoneyField, FormTextField } from '@/components/Shared/Field';
import { Sheet } from '@/components/Shared/Sheet';
import { Inline, Stack } from '@/components/Shared/Stack';
import { MAX_BILL_LINE_NAME_LENGTH } from '@/lib/constants/limits';
import type { BillLine } from '@/lib/domain/billLines';
import { formatMoneyInput } from '@/lib/format/money';

import { useStyles } from '../styles';
import type { ReviewSectionProps } from '../useReviewBillController';
import { ProductField } from './ProductField';
import { SharersField } from './SharersField';
import { StockSwitches } from './StockSwitches';
import { useLineForm } from './useLineForm';

function PrintedLine({ name, pricePaise }: NonNullable<BillLine['printed']>) {
  const styles = useStyles();

  return (
    <Inline accessible gap="md" style={styles.printedLine}>
      <AppText variant="detail" style={[styles.printedText, styles.flexible]}>
        {name}
      </AppText>
      <AppText variant="detail" style={styles.printedText}>
        {formatMoneyInput(pricePaise)}
      </AppText>
    </Inline>
  );
}

/** Edits one row, or a new one. Nothing changes on the bill until Done. */
export function LineSheet({ line, controller }: ReviewSectionProps & { line: BillLine }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lineSheet, people, canStock, isMoneyShared } = controller;
  const { form, isNew, cartPurchase, target, selectProduct, submitLine } = useLineForm(
    line,
    controller,
  );
  const discardGuard = useSheetDiscardGuard(form.formState.isDirty, lineSheet.close);

  const footer = (
    <Inline gap="md">
      {!isNew && (
        <Button
          variant="destructive"
          label={t('review.line.remove')}
          onPress={() => controller.removeLine(line)}
        />
      )}
      <Button label={t('common.done')} onPress={submitLine} style={styles.flexible} />
    </Inline>
  );

  return (
    <Sheet
      isFullHeight
      title={isNew ? t('review.sections.addRow') : t('review.line.title')}
      isOpen={lineSheet.isOpen}
      onClose={discardGuard.requestClose}
      footer={footer}
    >
      <FormProvider {...form}>
        {line.printed && <PrintedLine {...line.printed} />}
        {line.errorMessage ? <Banner tone="danger" title={line.errorMessage} /> : null}
        {line.isLowConfidence && !line.isConfirmed && (
          <Banner tone="warning" title={t('review.line.lowConfidence')} />
        )}
        <Stack gap="xl">
          {canStock && <ProductField onSelect={selectProduct} />}
          <FormTextField
            control={form.control}
            name="name"
            label={t('items.fields.name')}
            placeholder={t('items.fields.namePlaceholder')}
            maxLength={MAX_BILL_LINE_NAME_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
          />
          <AmountFields target={target}>
            <FormMoneyField
              selectTextOnFocus
              control={form.control}
              name="pricePaise"
              label={t('review.line.price')}
            />
          </AmountFields>
          {people.length > 1 && !isMoneyShared && <SharersField people={people} />}
        </Stack>
        {canStock && <StockSwitches cartPurchase={cartPurchase} itemById={controller.itemById} />}
      </FormProvider>
      <DiscardSheet guard={discardGuard} />
    </Sheet>
  );
}
