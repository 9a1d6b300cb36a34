import { useTranslation } from 'react-i18next';

import { AddExpenseButton } from '@/components/Expenses/AddExpenseButton';
import { BalanceCard } from '@/components/Expenses/BalanceCard';
import { DeletedExpensesLink } from '@/components/Expenses/DeletedExpensesLink';
import { ExpenseList } from '@/components/Expenses/ExpenseList';
import { MonthSwitcher } from '@/components/Expenses/MonthSwitcher';
import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { formatMonthName } from '@/lib/format/date';

import { MonthTotal } from './MonthTotal';
import { useBillsController } from './useBillsController';

export function BillsScreen() {
  const { t } = useTranslation();
  const { month, selectMonth, list, isMoneyShared, ...actions } = useBillsController();
  const isListVisible = list.count > 0 || list.query.isLoading;

  const headerActions = (
    <>
      <IconButton
        icon="search-outline"
        label={t('expenses.search.title')}
        onPress={actions.openSearch}
      />
      <AddExpenseButton />
    </>
  );
  const listHeader = (
    <>
      <SyncBanner />
      <MonthSwitcher month={month} onChange={selectMonth} />
      <MonthTotal list={list} />
      <BalanceCard isHiddenWhenSettled={isMoneyShared || !isListVisible} />
      {isListVisible && (
        <SectionHeader
          title={t('expenses.list.title')}
          link={{
            icon: 'stats-chart',
            label: t('expenses.list.insights'),
            onPress: actions.openInsights,
          }}
        />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="emptyBills"
      title={t('expenses.month.emptyTitle', { month: formatMonthName(month) })}
      hint={t(isMoneyShared ? 'expenses.sharedMoney.emptyHint' : 'expenses.month.emptyHint')}
    >
      <Button icon="camera-outline" label={t('expenses.add.scan')} onPress={actions.openScanBill} />
      <Button variant="text" label={t('expenses.add.manual')} onPress={actions.openExpenseForm} />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <Header
          title={t('common.tabs.Bills')}
          leading={<ProfileButton />}
          actions={headerActions}
        />
      }
    >
      <ExpenseList
        list={list}
        header={listHeader}
        emptyState={emptyState}
        footer={<DeletedExpensesLink />}
      />
    </Screen>
  );
}
