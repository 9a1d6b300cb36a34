import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { FormAmountInput } from '@/components/Expenses/AmountInput';
import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { DiscardSheet, useSheetDiscardGuard } from '@/components/Shared/DiscardGuard';
import { FormErrorBanner } from '@/components/Shared/Field';
import { Sheet } from '@/components/Shared/Sheet';
import type { ResolvedPayment } from '@/lib/domain/payments';
import type { Person } from '@/lib/domain/people';
import { formatMoney } from '@/lib/format/money';
import { describePayment } from '@/lib/format/payments';
import { useIsOnline } from '@/lib/hooks/useDeviceState';

import { PartyFields } from './PartyFields';
import { type SettlementDraft, useSettlementForm } from './useSettlementForm';

function describeRemainder(remainingPaise: number, t: TFunction): string {
  if (remainingPaise === 0) {
    return t('settle.record.partialHint');
  }
  const amount = formatMoney(Math.abs(remainingPaise));
  return t(remainingPaise > 0 ? 'settle.record.remaining' : 'settle.record.excess', { amount });
}

function getTitle({ origin, payment }: SettlementDraft, t: TFunction): string {
  switch (origin) {
    case 'plan':
      return describePayment(payment, 'paid');
    case 'paymentApp':
      return t('settle.record.question', { name: payment.payee.shortName });
    case 'unplanned':
      return t('settle.unplanned.title');
  }
}

interface RecordPaymentSheetProps {
  draft: SettlementDraft;
  people: Person[];
  isOpen: boolean;
  onClose: () => void;
  onNotPaid: (payment: ResolvedPayment) => void;
  onRecorded: (settlementId: string) => void;
}

export function RecordPaymentSheet({
  draft,
  people,
  isOpen,
  onClose,
  onNotPaid,
  onRecorded,
}: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const isAfterPaymentApp = draft.origin === 'paymentApp';
  const isOnline = useIsOnline();
  const form = useSettlementForm(draft, () => {
    onClose();
    onRecorded(draft.id);
  });

  const discardGuard = useSheetDiscardGuard(form.isEdited, onClose);

  function requestClose(): void {
    // The sheet stays open while saving, since a failure is shown in it.
    if (!form.isSaving) {
      discardGuard.requestClose();
    }
  }

  const footer = (
    <>
      {isOnline ? (
        <FormErrorBanner control={form.control} />
      ) : (
        <Banner tone="warning" icon="cloud-offline-outline" title={t('settle.record.offline')} />
      )}
      <Button
        icon="checkmark"
        label={t(isAfterPaymentApp ? 'settle.record.yes' : 'settle.record.confirm')}
        isDisabled={!isOnline}
        isBusy={form.isSaving}
        onPress={form.recordPayment}
      />
      {isAfterPaymentApp && (
        <Button
          variant="neutral"
          label={t('settle.record.notYet')}
          isDisabled={form.isSaving}
          onPress={() => onNotPaid(draft.payment)}
        />
      )}
    </>
  );

  return (
    <Sheet title={getTitle(draft, t)} isOpen={isOpen} onClose={requestClose} footer={footer}>
      <FormAmountInput
        control={form.control}
        name="amountPaise"
        label={t('settle.record.amount')}
        autoFocus={draft.origin === 'unplanned'}
      />
      {draft.origin === 'unplanned' ? (
        <PartyFields form={form} people={people} />
      ) : (
        <AppText
          aria-live="polite"
          color={form.remainingPaise < 0 ? 'warning' : 'secondary'}
          align="center"
        >
          {describeRemainder(form.remainingPaise, t)}
        </AppText>
      )}
      <ConfirmSheet
        tone="warning"
        icon="copy-outline"
        title={t('settle.duplicate.title')}
        message={t('settle.duplicate.message')}
        confirmLabel={t('settle.duplicate.confirm')}
        isOpen={form.duplicateSheet.isOpen}
        onConfirm={form.recordDuplicate}
        onClose={form.duplicateSheet.close}
      />
      <DiscardSheet guard={discardGuard} />
    </Sheet>
  );
}
