import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Shared/IconButton';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** The header's "+", which adds an expense to the trip `tripId` or to the household. */
export function AddExpenseButton({ tripId }: { tripId?: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <IconButton
      variant="accent"
      icon="add"
      label={t('expenses.add.title')}
      onPress={() => navigation.navigate('ExpenseForm', { tripId })}
    />
  );
}
