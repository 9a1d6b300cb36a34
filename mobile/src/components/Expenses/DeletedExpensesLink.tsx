import { useTranslation } from 'react-i18next';

import { useDeletedExpensesQuery } from '@/api/expenses';
import { TextLink } from '@/components/Shared/TextLink';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** Opens the deleted expenses of the trip `tripId`, or of the household, when there are any. */
export function DeletedExpensesLink({ tripId }: { tripId?: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data } = useDeletedExpensesQuery(tripId);

  if (!data?.pages[0]?.count) {
    return null;
  }
  return (
    <TextLink
      icon="trash-outline"
      label={t('expenses.deleted.title')}
      onPress={() => navigation.navigate('DeletedExpenses', { tripId })}
    />
  );
}
