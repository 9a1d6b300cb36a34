import { useTranslation } from 'react-i18next';

import { AddExpenseButton } from '@/components/Expenses/AddExpenseButton';
import { BalanceCard } from '@/components/Expenses/BalanceCard';
import { DeletedExpensesLink } from '@/components/Expenses/DeletedExpensesLink';
import { ExpenseList } from '@/components/Expenses/ExpenseList';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Card, RowCard } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Stack } from '@/components/Shared/Stack';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import type { StackScreenProps } from '@/navigation/types';

import { TripHero } from './TripHero';
import { useTripDetailController } from './useTripDetailController';

function FirstExpenseCard({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Stack>
        <AppText color="secondary" align="center">
          {t('trips.detail.emptyHint')}
        </AppText>
        <Button icon="add" label={t('expenses.add.manual')} onPress={onAdd} />
      </Stack>
    </Card>
  );
}

export function TripDetailScreen({ route }: StackScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const { trip, list, isExporting, ...actions } = useTripDetailController(tripId);

  if (!trip) {
    return (
      <Screen header={<Header title={t('common.tabs.Trips')} />}>
        <ScrollBody>
          <EmptyState
            illustration="emptyTrips"
            title={t('trips.detail.deletedTitle')}
            hint={t('trips.detail.deletedHint')}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const hasExpenses = list.count > 0;
  const headerActions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('trips.form.editTitle')}
        onPress={actions.openTripForm}
      />
      <AddExpenseButton tripId={tripId} />
    </>
  );
  const listHeader = (
    <>
      <SyncBanner />
      <TripHero trip={trip} list={list} />
      <BalanceCard tripId={tripId} isHiddenWhenSettled={!hasExpenses && !list.query.isLoading} />
      <SectionHeader
        title={t('expenses.list.title')}
        detail={hasExpenses ? list.count : undefined}
      />
    </>
  );
  const listFooter = (
    <Stack>
      <RowCard>
        <MenuRow
          icon="cloud-upload-outline"
          title={t('splitwise.title')}
          onPress={actions.openImport}
        />
        {hasExpenses && (
          <MenuRow
            icon="download-outline"
            title={t('insights.export.title')}
            isBusy={isExporting}
            onPress={actions.exportExpenses}
          />
        )}
      </RowCard>
      <DeletedExpensesLink tripId={tripId} />
    </Stack>
  );

  return (
    <Screen header={<Header title={trip.name} actions={headerActions} />}>
      <ExpenseList
        list={list}
        header={listHeader}
        emptyState={<FirstExpenseCard onAdd={actions.openExpenseForm} />}
        footer={listFooter}
      />
    </Screen>
  );
}
