import { useTranslation } from 'react-i18next';

import { useRecurringExpensesQuery } from '@/api/recurringExpenses';
import { Banner } from '@/components/Shared/Banner';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** Reports recurring bills that a departure has paused, which would otherwise stop unnoticed. */
export function PausedBillsBanner() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const recurringExpenses = useRecurringExpensesQuery().data?.results ?? [];
  const pausedBills = recurringExpenses.filter((bill) => bill.formerParticipantIds.length > 0);
  const [recurring] = pausedBills;
  const count = pausedBills.length;
  if (!recurring) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      title={t('recurring.pausedBanner.title', { count, title: recurring.title })}
      message={t('recurring.pausedBanner.message')}
      onPress={() =>
        count === 1
          ? navigate('RecurringExpenseForm', { recurring })
          : navigate('RecurringExpenses')
      }
    />
  );
}
