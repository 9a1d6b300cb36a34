import { useTranslation } from 'react-i18next';

import { useRecurringExpensesQuery } from '@/api/recurringExpenses';
import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import type { StackScreenProps } from '@/navigation/types';
import { useRefreshHousehold } from '@/sync/hooks';

import { RecurringSections } from './RecurringSections';

export function RecurringExpensesScreen({ navigation }: StackScreenProps<'RecurringExpenses'>) {
  const { t } = useTranslation();
  const query = useRecurringExpensesQuery();
  const refreshHousehold = useRefreshHousehold();

  const openForm = () => navigation.navigate('RecurringExpenseForm');

  const addButton = (
    <IconButton variant="accent" icon="add" label={t('recurring.newTitle')} onPress={openForm} />
  );
  const emptyState = (
    <EmptyState
      illustration="emptyBills"
      title={t('recurring.emptyTitle')}
      hint={t('recurring.emptyHint')}
    >
      <Button icon="add" label={t('recurring.add')} onPress={openForm} />
    </EmptyState>
  );

  return (
    <Screen header={<Header title={t('recurring.title')} actions={addButton} />}>
      <ScrollBody onRefresh={refreshHousehold}>
        {query.data && <SyncBanner />}
        <QueryBoundary query={query}>
          {(overview) =>
            overview.results.length === 0 ? emptyState : <RecurringSections overview={overview} />
          }
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
