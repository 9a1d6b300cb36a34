import { useTranslation } from 'react-i18next';

import { useExpensesQuery } from '@/api/expenses';
import { useIsMoneyShared } from '@/components/Expenses/ledgerHooks';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { MenuRow } from '@/components/Shared/MenuRow';
import { TextLink } from '@/components/Shared/TextLink';
import { formatIsoMonth, formatMonth, formatMonthName } from '@/lib/format/date';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';

function FirstSteps() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const { members } = usePeople();

  return (
    <RowCard>
      {members.length === 1 && (
        <MenuRow
          icon="person-add-outline"
          title={t('household.invite.prompt')}
          subtitle={t('household.invite.promptHint')}
          onPress={() => navigate('Household')}
        />
      )}
      <MenuRow
        icon="download-outline"
        title={t('splitwise.title')}
        subtitle={t('more.importHint')}
        onPress={() => navigate('SplitwiseImport')}
      />
      <MenuRow
        icon="repeat-outline"
        title={t('recurring.title')}
        subtitle={t('more.recurringHint')}
        onPress={() => navigate('RecurringExpenses')}
      />
    </RowCard>
  );
}

interface EmptyMonthProps {
  month: string;
  onSelectMonth: (month: string) => void;
}

/** Leads to the month of the latest bill, or to the first steps of a household without any. */
export function EmptyMonth({ month, onSelectMonth }: EmptyMonthProps) {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const isMoneyShared = useIsMoneyShared();
  const allExpenses = useExpensesQuery({ q: '' }).data?.pages[0];
  const latestDate = allExpenses?.results[0]?.date;

  return (
    <>
      {latestDate ? (
        <TextLink
          icon="calendar-clear-outline"
          label={t('expenses.month.latest', { month: formatMonth(latestDate) })}
          onPress={() => onSelectMonth(formatIsoMonth(latestDate))}
        />
      ) : null}
      <EmptyState
        illustration="emptyBills"
        title={t('expenses.month.emptyTitle', { month: formatMonthName(month) })}
        hint={t(isMoneyShared ? 'expenses.sharedMoney.emptyHint' : 'expenses.month.emptyHint')}
      >
        <Button
          icon="camera-outline"
          label={t('expenses.add.scan')}
          onPress={() => navigate('ScanBill')}
        />
        <Button
          variant="text"
          label={t('expenses.add.manual')}
          onPress={() => navigate('ExpenseForm')}
        />
      </EmptyState>
      {allExpenses?.count === 0 && <FirstSteps />}
    </>
  );
}
