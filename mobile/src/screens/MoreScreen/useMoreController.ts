import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useExportExpenses } from '@/lib/hooks/useExportExpenses';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useRefreshHousehold, useReplica } from '@/sync/hooks';

const MAX_LISTED_NAMES = 4;

function describeMembers(names: string[], t: TFunction): string {
  if (names.length > MAX_LISTED_NAMES) {
    return t('more.memberCount', { memberCount: names.length });
  }
  const firstNames = names.slice(0, -1).join(', ');
  const lastName = names.at(-1) ?? '';
  return firstNames ? t('more.nameList', { firstNames, lastName }) : lastName;
}

export function useMoreController() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const exportMutation = useExportExpenses();
  const names = usePeople().members.map((member) => member.shortName);

  return {
    householdName: useReplica((replica) => replica.household.name),
    memberNames: describeMembers(names, t),
    navigate,
    exportExpenses: () => exportMutation.mutate({}),
    isExporting: exportMutation.isPending,
    refreshHousehold: useRefreshHousehold(),
  };
}
