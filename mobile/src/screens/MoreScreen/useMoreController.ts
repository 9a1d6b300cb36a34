import { useTranslation } from 'react-i18next';

import { useExportExpenses } from '@/lib/hooks/useExportExpenses';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useRefreshHousehold, useReplica } from '@/sync/hooks';

export function useMoreController() {
  const { t } = useTranslation();
  const { navigate } = useStackNavigation();
  const exportMutation = useExportExpenses();
  const names = usePeople().members.map((member) => member.shortName);

  return {
    householdName: useReplica((replica) => replica.household.name),
    memberNames:
      names.length > 1
        ? t('more.nameList', { firstNames: names.slice(0, -1).join(', '), lastName: names.at(-1) })
        : names[0],
    navigate,
    exportExpenses: () => exportMutation.mutate({}),
    isExporting: exportMutation.isPending,
    refreshHousehold: useRefreshHousehold(),
  };
}
