import { useState } from 'react';

import { useIsMoneyShared } from '@/components/Expenses/ledgerHooks';
import { useExpenseList } from '@/components/Expenses/useExpenseList';
import { formatIsoMonth } from '@/lib/format/date';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function useBillsController() {
  const navigation = useStackNavigation();
  const isMoneyShared = useIsMoneyShared();
  const currentMonth = formatIsoMonth(useToday());
  const [selectedMonth, selectMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;
  const list = useExpenseList({ month });

  return {
    month,
    selectMonth,
    list,
    isMoneyShared,
    openSearch: () => navigation.navigate('ExpenseSearch'),
    openInsights: () => navigation.navigate('Insights', { month }),
  };
}
