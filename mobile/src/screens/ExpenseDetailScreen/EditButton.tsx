import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function EditButton({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Button
      variant="neutral"
      icon="create-outline"
      label={t('expenses.form.editTitle')}
      onPress={() => navigation.push('ExpenseForm', { expenseId })}
    />
  );
}
