import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceHero } from '@/components/Balances/BalanceHero';
import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { OfflineBanner } from '@/components/Shared/Banner/OfflineBanner';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Stack } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { isDeletedAccount, type Person } from '@/lib/domain/people';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { SPACING } from '@/lib/theme';

import { CompactPaymentCard, PaymentCard } from './PaymentCard';
import type { SettleUpController } from './useSettleUpController';

/** Warns that the plan on screen comes from the cache. */
function StalePlanBanner({ query }: { query: SettleUpController['balancesQuery'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner message={t('settle.offline')} />;
  }
  return query.isError ? (
    <Banner
      tone="warning"
      title={t('settle.refreshFailed')}
      message={t('common.tapToRetry')}
      onPress={query.refetch}
    />
  ) : null;
}

function GuestNote({ guests }: { guests: Person[] }) {
  const { t } = useTranslation();
  const names = guests.map((guest) => guest.shortName);

  return (
    <AppText variant="detail" color="secondary" align="center" style={styles.guestNote}>
      {t('settle.guestNote', {
        count: names.length,
        otherNames: names.slice(0, -1).join(', '),
        name: names.at(-1),
      })}
    </AppText>
  );
}

interface PlanSectionProps {
  controller: SettleUpController;
  isTrip: boolean;
}

export function PlanSection({ controller, isTrip }: PlanSectionProps) {
  const { t } = useTranslation();
  const { plan, guests, ledgerName } = controller;
  const location = isTrip ? t('settle.onTrip') : t('settle.inHousehold', { name: ledgerName });

  return (
    <>
      <StalePlanBanner query={controller.balancesQuery} />
      {plan.length === 0 ? (
        <EmptyState
          illustration="allSettled"
          title={t('expenses.balances.allSettled')}
          hint={t('settle.nobodyOwes', { location })}
        />
      ) : (
        <BalanceHero
          amountPaise={controller.ownBalancePaise}
          caption={t('settle.paymentCount', { count: plan.length, location })}
        />
      )}
      <Stack role="list">
        {plan.map((payment) => {
          // A deleted account can be neither reminded nor paid by UPI.
          const isCompact =
            (isTrip && payment.role === 'observer') ||
            [payment.payer, payment.payee].some(isDeletedAccount);
          const CardComponent = isCompact ? CompactPaymentCard : PaymentCard;
          return (
            <CardComponent
              key={`${payment.payer.id}/${payment.payee.id}`}
              payment={payment}
              controller={controller}
            />
          );
        })}
      </Stack>
      {controller.people.length > 1 && (
        <View style={styles.unplannedLink}>
          <TextLink
            icon="add"
            label={t(plan.length > 0 ? 'settle.unplanned.link' : 'settle.unplanned.title')}
            onPress={controller.openUnplannedPayment}
          />
        </View>
      )}
      {guests.length > 0 && <GuestNote guests={guests} />}
    </>
  );
}

const styles = StyleSheet.create({
  unplannedLink: { marginTop: SPACING.sm },
  guestNote: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xxxl },
});
