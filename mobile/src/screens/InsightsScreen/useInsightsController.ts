import { useState } from 'react';

import { type InsightsFilter, useInsightsQuery } from '@/api/insights';
import { usePeople } from '@/lib/hooks/usePeople';
import { useRefreshHousehold } from '@/sync/hooks';

export function useInsightsController(initialMonth: string) {
  const { people } = usePeople();
  const [scope, selectScope] = useState<InsightsFilter['scope']>('household');
  const [month, setMonth] = useState(initialMonth);
  // The graph keeps its six months while the selected month is one of them.
  const [lastTrendMonth, setLastTrendMonth] = useState(initialMonth);
  const query = useInsightsQuery({ month, scope });
  const trendQuery = useInsightsQuery({ month: lastTrendMonth, scope });
  const trend = trendQuery.data?.trend;

  function selectMonth(newMonth: string): void {
    setMonth(newMonth);
    if (!trend?.some((total) => total.month === newMonth)) {
      setLastTrendMonth(newMonth);
    }
  }

  return {
    month,
    selectMonth,
    scope,
    selectScope,
    canSelectScope: people.length > 1,
    query,
    trend,
    isUpdating: query.isPlaceholderData || trendQuery.isPlaceholderData,
    refreshHousehold: useRefreshHousehold(),
  };
}
