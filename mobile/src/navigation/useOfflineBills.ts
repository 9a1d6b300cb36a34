import { useBalancesQuery } from '@/api/balances';
import { useExpensesQuery } from '@/api/expenses';
import { formatIsoMonth } from '@/lib/format/date';
import { useToday } from '@/lib/hooks/useToday';

/** Keeps this month's bills and the balances cached, although Bills mounts only once it is opened. */
export function useOfflineBills(): void {
  useExpensesQuery({ month: formatIsoMonth(useToday()) });
  useBalancesQuery();
}
