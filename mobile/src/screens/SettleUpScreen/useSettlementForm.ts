import { zodResolver } from '@hookform/resolvers/zod';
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

const settlementSchema = z.object({ amountPaise: createMoneySchema(MIN_SETTLEMENT_PAISE) });

export interface SettlementDraft {
  id: string;
  tripId: string | undefined;
  payment: ResolvedPayment;
  /** The user has been to a payment app, which does not report whether they paid. */
  isAfterUpi: boolean;
}

export function useSettlementForm(
  { id, tripId, payment }: SettlementDraft,
  onRecorded: () => void,
) {
  const initialPaise = Math.min(payment.amountPaise, MAX_AMOUNT_PAISE);
  const form = useForm({
    resolver: zodResolver(settlementSchema),
    defaultValues: { amountPaise: formatMoneyInput(initialPaise) },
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
    void form.handleSubmit(({ amountPaise }) =>
      mutation.mutate(
        {
          id,
          tripId,
          fromId: payment.payer.id,
          toId: payment.payee.id,
          amountPaise,
          allowDuplicate,
        },
        { onSuccess: handleSuccess, onError: handleError },
      ),
    )();
  }

  return {
    control: form.control,
    isEdited: typedPaise !== initialPaise,
    /** Negative when more than the planned amount is typed. */
    remainingPaise: typedPaise === null ? 0 : payment.amountPaise - typedPaise,
    isSaving: mutation.isPending,
    duplicateSheet,
    recordPayment: () => submitForm({ allowDuplicate: false }),
    recordDuplicate: () => submitForm({ allowDuplicate: true }),
  };
}
