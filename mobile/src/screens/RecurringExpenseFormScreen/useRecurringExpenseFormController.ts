import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createRecurringExpense,
  deleteRecurringExpense,
  Frequency,
  type RecurringExpense,
  updateRecurringExpense,
  type UpdateRecurringExpenseRequest,
} from '@/api/generated';
import { useCanDelete } from '@/components/Expenses/ledgerHooks';
import {
  buildRequestFields,
  buildTermsValues,
  termsSchema,
} from '@/components/Expenses/TermsForm/terms';
import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { showServerError } from '@/lib/forms/serverErrors';
import { playHaptic } from '@/lib/haptics';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { usePeople } from '@/lib/hooks/usePeople';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useHouseholdMutation } from '@/sync/hooks';

const recurringSchema = termsSchema.extend({
  startDate: z.string(),
  frequency: z.enum(Frequency),
  isPaused: z.boolean(),
});

export type RecurringValues = z.input<typeof recurringSchema>;

/** A bill that a departure paused opens unpaused, so that removing the former member resumes it. */
function isPausedByChoice({ isPaused, formerParticipantIds }: RecurringExpense): boolean {
  return isPaused && formerParticipantIds.length === 0;
}

export function useRecurringExpenseFormController(recurring: RecurringExpense | undefined) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const canDelete = useCanDelete();
  const { members } = usePeople();
  const [id] = useState(() => recurring?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(recurringSchema),
    defaultValues: {
      ...buildTermsValues(members, recurring),
      startDate: recurring?.startDate ?? today,
      frequency: recurring?.frequency ?? 'monthly',
      isPaused: recurring !== undefined && isPausedByChoice(recurring),
    },
  });
  const isPaused = useWatch({ control: form.control, name: 'isPaused' });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useHouseholdMutation((body: UpdateRecurringExpenseRequest) =>
    recurring
      ? updateRecurringExpense({ path: { id }, body })
      : createRecurringExpense({ body: { ...body, id } }),
  );

  function closeForm(message: string): void {
    playHaptic('success');
    showSnackbar({ message });
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    saveMutation.mutate(buildRequestFields(values), {
      onSuccess: () => closeForm(t('recurring.saved')),
      onError: (error) => showServerError(form, error),
    }),
  );
  const deletion = useConfirmation({
    sendRequest: () => deleteRecurringExpense({ path: { id } }),
    onSuccess: () => closeForm(t('recurring.deleted')),
  });

  return {
    form,
    discardGuard,
    today,
    members,
    allowedPeople: isPaused ? undefined : members,
    submitForm,
    isSaving: saveMutation.isPending,
    isDeletable: recurring !== undefined && canDelete(recurring),
    deletion,
  };
}
