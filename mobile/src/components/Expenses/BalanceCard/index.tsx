import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBalancesQuery } from '@/api/balances';
import { describeOwnBalance } from '@/components/Balances/describeBalance';
import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { Card, Divider } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { Pulse, SkeletonBlock } from '@/components/Shared/Skeleton';
import { Inline } from '@/components/Shared/Stack';
import { selectQueuedExpenses } from '@/lib/domain/pendingExpenses';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';
import { RADIUS, SPACING } from '@/lib/theme';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useSyncState } from '@/sync/hooks';

import { OtherBalances } from './OtherBalances';

interface OwnBalanceProps {
  amountPaise: number;
  isLedgerSettled: boolean;
}

function OwnBalance({ amountPaise, isLedgerSettled }: OwnBalanceProps) {
  const { t } = useTranslation();

  if (amountPaise === 0) {
    return (
      <View accessible>
        <AppText color="secondary">{t('expenses.balances.yourBalance')}</AppText>
        <AppText variant="heading">
          {isLedgerSettled ? t('expenses.balances.allSettled') : describeOwnBalance(amountPaise)}
        </AppText>
      </View>
    );
  }
  return (
    <View accessible>
      <AppText color="secondary">{describeOwnBalance(amountPaise)}</AppText>
      <AppText variant="heading" color={amountPaise > 0 ? 'success' : 'danger'}>
        {formatMoney(Math.abs(amountPaise))}
      </AppText>
    </View>
  );
}

interface BalanceCardProps {
  tripId?: string;
  /** Shows the card only once somebody is known to owe something. */
  isHiddenWhenSettled?: boolean;
}

/** Who owes what in the trip `tripId`, or in the household, with the way to Settle Up. */
export function BalanceCard({ tripId, isHiddenWhenSettled = false }: BalanceCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { currentPerson } = usePeople();
  const { data, isLoading, isError, refetch } = useBalancesQuery(tripId);
  const hasPendingExpenses = useSyncState(
    ({ outbox }) => selectQueuedExpenses(outbox, { tripId }).length > 0,
  );
  const openBalances = data?.balances.filter((balance) => balance.amountPaise !== 0) ?? [];
  const isLedgerSettled = openBalances.length === 0;
  const [[ownBalance], otherBalances] = partition(openBalances, {
    participantId: currentPerson.id,
  });

  if (isHiddenWhenSettled && isLedgerSettled) {
    return null;
  }
  if (isLoading) {
    return (
      <Pulse>
        <SkeletonBlock height={140} borderRadius={RADIUS.card} />
      </Pulse>
    );
  }
  if (!data) {
    return isError ? (
      <Banner
        tone="danger"
        title={t('expenses.balances.loadFailed')}
        message={t('common.tapToRetry')}
        onPress={refetch}
      />
    ) : null;
  }
  return (
    <Card tone="accent" style={styles.card}>
      <Inline justify="space-between" style={styles.summary}>
        <OwnBalance amountPaise={ownBalance?.amountPaise ?? 0} isLedgerSettled={isLedgerSettled} />
        <Button
          size="pill"
          variant={isLedgerSettled ? 'neutral' : 'accent'}
          label={t('expenses.balances.settleUp')}
          onPress={() => navigation.navigate('SettleUp', { tripId })}
        />
      </Inline>
      {otherBalances.length > 0 && (
        <>
          <Divider />
          <OtherBalances balances={otherBalances} />
        </>
      )}
      {hasPendingExpenses && (
        <Footnote icon="time-outline" text={t('expenses.balances.excludesPending')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, summary: { flexWrap: 'wrap' } });
