import { useTranslation } from 'react-i18next';

import type { RecurringExpense } from '@/api/generated';
import { useRecurringExpensesQuery } from '@/api/recurringExpenses';
import { RecurringCard } from '@/components/Expenses/RecurringCard';
import { SectionHeader } from '@/components/Shared/SectionHeader';

function listNamedIds({ payerId, shares }: RecurringExpense): string[] {
  return [payerId, ...shares.map((share) => share.participantId)];
}

/** The active recurring bills that pause when `participantId` leaves. */
export function RecurringSection({ participantId }: { participantId: string }) {
  const { t } = useTranslation();
  const recurringExpenses = (useRecurringExpensesQuery().data?.results ?? []).filter(
    (recurring) => !recurring.isPaused && listNamedIds(recurring).includes(participantId),
  );
  if (recurringExpenses.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('recurring.title')} hint={t('household.statement.recurringHint')} />
      <RecurringCard recurringExpenses={recurringExpenses} />
    </>
  );
}
