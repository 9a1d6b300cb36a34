import { useTranslation } from 'react-i18next';

import { describeOwnBalance } from '@/components/Balances/describeBalance';
import { useFinalStatement } from '@/components/Household/useFinalStatement';
import { RowCard } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/IconTile';
import { Row } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** The user's balances at home and on trips. `onNavigate` runs before Settle Up opens. */
export function OpenBalances({ onNavigate }: { onNavigate: () => void }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { query, statement, shareStatement } = useFinalStatement(usePeople().currentPerson);

  function openSettleUp(tripId: string | undefined): void {
    onNavigate();
    navigation.navigate('SettleUp', { tripId });
  }

  if (!statement) {
    return (
      <RowCard>
        <Row
          title={t(query.isFetching ? 'common.loading' : 'expenses.balances.loadFailed')}
          leading={<IconTile icon="wallet-outline" />}
        />
      </RowCard>
    );
  }
  if (statement.sections.length === 0) {
    return (
      <RowCard>
        <Row
          title={t('expenses.balances.allSettled')}
          subtitle={t('household.statement.settled')}
          leading={<IconTile icon="checkmark" tone="success" />}
        />
      </RowCard>
    );
  }

  return (
    <RowCard>
      {statement.sections.map(({ tripId, ledgerName, balancePaise }) => (
        <Row
          key={tripId ?? 'household'}
          title={ledgerName}
          subtitle={`${describeOwnBalance(balancePaise)} ${formatMoney(Math.abs(balancePaise))}`}
          leading={
            <IconTile icon={tripId ? 'airplane-outline' : 'wallet-outline'} tone="warning" />
          }
          trailingControl={
            <TextLink
              label={t('expenses.balances.settleUp')}
              accessibilityLabel={`${t('expenses.balances.settleUp')}: ${ledgerName}`}
              onPress={() => openSettleUp(tripId)}
            />
          }
        />
      ))}
      <TextLink
        icon="share-social-outline"
        label={t('settle.shareStatement')}
        onPress={shareStatement}
      />
    </RowCard>
  );
}
