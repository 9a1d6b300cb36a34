import { useTranslation } from 'react-i18next';

import { AddExpenseButton } from '@/components/Expenses/AddExpenseButton';
import { BalanceCard } from '@/components/Expenses/BalanceCard';
import { DeletedExpensesLink } from '@/components/Expenses/DeletedExpensesLink';
import { ExpenseList } from '@/components/Expenses/ExpenseList';
import { MonthSwitcher } from '@/components/Expenses/MonthSwitcher';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { SyncBanner } from '@/components/Sync/SyncBanner';

import { EmptyMonth } from './EmptyMonth';
import { MonthTotal } from './MonthTotal';
import { PausedBillsBanner } from './PausedBillsBanner';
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
      <PausedBillsBanner />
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
        emptyState={<EmptyMonth month={month} onSelectMonth={selectMonth} />}
        footer={<DeletedExpensesLink />}
      />
    </Screen>
  );
}
