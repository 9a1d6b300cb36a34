import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/generated';
import { useLedgerName } from '@/components/Balances/useLedgerName';
import { BalanceCard } from '@/components/Expenses/BalanceCard';
import { Fact, FactCard } from '@/components/Expenses/FactCard';
import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Stack } from '@/components/Shared/Stack';
import { groupDigits } from '@/lib/format/decimal';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ImportLayout } from './ImportLayout';

const COUNT_KEYS = ['expenseCount', 'settlementCount', 'alreadyImportedCount'] as const;

export function ResultStep({
  result,
  tripId,
}: {
  result: ImportResult;
  tripId: string | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const ledgerName = useLedgerName(tripId);
  const outcome = result.expenseCount + result.settlementCount > 0 ? 'added' : 'unchanged';

  function openLedger(): void {
    if (tripId) {
      navigation.popTo('TripDetail', { tripId });
    } else {
      navigation.popTo('Tabs', { screen: 'Bills' });
    }
  }

  return (
    <ImportLayout footer={<Button label={t('common.done')} onPress={openLedger} />}>
      <EmptyState
        illustration="allSettled"
        title={t(`splitwise.result.${outcome}.title`)}
        hint={t(`splitwise.result.${outcome}.hint`, { ledgerName })}
      />
      <Stack>
        <FactCard>
          {COUNT_KEYS.filter((key) => key !== 'alreadyImportedCount' || result[key] > 0).map(
            (key) => (
              <Fact
                key={key}
                label={t(`splitwise.result.${key}`)}
                value={groupDigits(String(result[key]))}
              />
            ),
          )}
        </FactCard>
        <BalanceCard tripId={tripId} isHiddenWhenSettled />
      </Stack>
    </ImportLayout>
  );
}
