import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/Shared/Banner/OfflineBanner';
import { Button } from '@/components/Shared/Button';
import { Figure, Hero } from '@/components/Shared/Hero';
import { Columns } from '@/components/Shared/Stack';
import { formatShortDate } from '@/lib/format/date';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { SPACING } from '@/lib/theme';

import type { HouseholdController } from './useHouseholdController';

export function InviteSection({ controller }: { controller: HouseholdController }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { household, isOwner, shareInvite, regenerateInviteCode, isRegenerating } = controller;
  const { inviteCode, inviteExpiresAt } = household;
  const isExpired = dayjs().isAfter(inviteExpiresAt);
  const daysLeft = Math.max(1, Math.round(dayjs(inviteExpiresAt).diff(dayjs(), 'day', true)));
  const expiredCaption = t(
    isOwner ? 'household.invite.expired' : 'household.invite.expiredAskOwner',
  );
  const validCaption = t('household.invite.expiresIn', {
    count: daysLeft,
    date: formatShortDate(inviteExpiresAt),
  });

  return (
    <>
      <Hero label={t('household.invite.code')} caption={isExpired ? expiredCaption : validCaption}>
        <Figure
          value={`${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`}
          color={isExpired ? 'muted' : 'text'}
        />
      </Hero>
      {isOnline ? (
        <Columns style={styles.actions}>
          {!isExpired && (
            <Button
              size="pill"
              icon="share-social-outline"
              label={t('household.invite.share')}
              onPress={shareInvite}
            />
          )}
          {isOwner && (
            <Button
              size="pill"
              variant={isExpired ? 'accent' : 'neutral'}
              icon="refresh"
              label={t('household.invite.regenerate')}
              isBusy={isRegenerating}
              onPress={regenerateInviteCode}
            />
          )}
        </Columns>
      ) : (
        <OfflineBanner message={t('household.invite.offline')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: SPACING.lg } });
