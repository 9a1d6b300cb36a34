import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/errors';
import { createSettlement, type CreateSettlementRequest } from '@/api/generated';
import { MAX_AMOUNT_PAISE, MIN_SETTLEMENT_PAISE } from '@/lib/constants/limits';
import type { ResolvedPayment } from '@/lib/domain/payments';
import { formatMoneyInput, parseMoney } from '@/lib/format/money';
import { createMoneySchema } from '@/lib/forms/schemas';
import { showServerError } from '@/lib/forms/serverErrors';
import { playHaptic } from '@/lib/haptics';
import { useSheet } from '@/lib/hooks/useSheet';
import { useHouseholdMutation } from '@/sync/hooks';

const settlementSchema = z
  .object({
    amountPaise: createMoneySchema(MIN_SETTLEMENT_PAISE),
    fromId: z.string(),
    toId: z.string(),
  })
  .refine(({ fromId, toId }) => fromId !== toId, {
    path: ['toId'],
    error: () => t('settle.unplanned.samePerson'),
  });

export interface SettlementDraft {
  id: string;
  tripId: string | undefined;
  payment: ResolvedPayment;
  /** A payment app does not report whether the user paid. An unplanned payment has no amount yet. */
  origin: 'plan' | 'paymentApp' | 'unplanned';
}

export function useSettlementForm(
  { id, tripId, payment, origin }: SettlementDraft,
  onRecorded: () => void,
) {
  const initialPaise = Math.min(payment.amountPaise, MAX_AMOUNT_PAISE);
  const form = useForm({
    resolver: zodResolver(settlementSchema),
    defaultValues: {
      amountPaise: origin === 'unplanned' ? '' : formatMoneyInput(initialPaise),
      fromId: payment.payer.id,
      toId: payment.payee.id,
    },
  });
  const typedPaise = parseMoney(useWatch({ control: form.control, name: 'amountPaise' }));
  const duplicateSheet = useSheet();
  const mutation = useHouseholdMutation((body: CreateSettlementRequest) =>
    createSettlement({ body }),
  );

  function handleSuccess(): void {
    playHaptic('success');
    onRecorded();
  }

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'duplicate_settlement')) {
      duplicateSheet.open();
    } else {
      showServerError(form, error);
    }
  }

  function submitForm({ allowDuplicate }: { allowDuplicate: boolean }): void {
    duplicateSheet.close();
    void form.handleSubmit((values) =>
      mutation.mutate(
        { ...values, id, tripId, allowDuplicate },
        { onSuccess: handleSuccess, onError: handleError },
      ),
    )();
  }

  return {
    control: form.control,
    isEdited: (typedPaise ?? 0) !== initialPaise,
    /** Negative when more than the planned amount is typed. */
    remainingPaise: typedPaise === null ? 0 : payment.amountPaise - typedPaise,
    isSaving: mutation.isPending,
    duplicateSheet,
    recordPayment: () => submitForm({ allowDuplicate: false }),
    recordDuplicate: () => submitForm({ allowDuplicate: true }),
  };
}

export type SettlementForm = ReturnType<typeof useSettlementForm>;
