import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { TripSummary } from '@/api/generated';
import { describeOwnBalance } from '@/components/Balances/describeBalance';
import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { Badge } from '@/components/Shared/Badge';
import { Card } from '@/components/Shared/Card';
import { Inline, Stack } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { TripCoverImage } from '@/components/Trips/TripCoverImage';
import type { ListedTrip } from '@/lib/domain/trips';
import { formatDateRange } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';

import { useStyles } from './styles';

const MAX_AVATAR_COUNT = 5;
/** A longer name would not fit beside the cover at the size of a heading. */
const MAX_HEADING_LENGTH = 14;
const MAX_COVER_SIZE = 140;
const COVER_WIDTH_FRACTION = 0.35;

function StatusBadge({ trip, today }: { trip: ListedTrip; today: string }) {
  const { t } = useTranslation();
  const daysUntilStart = dayjs(trip.startDate).diff(today, 'day');

  if (daysUntilStart > 0) {
    return <Badge tone="accent" label={t('trips.status.upcoming', { count: daysUntilStart })} />;
  }
  if (today <= trip.endDate) {
    return <Badge tone="success" label={t('trips.status.ongoing')} />;
  }
  return trip.summary ? <Badge tone="warning" label={t('trips.status.unsettled')} /> : null;
}

function AvatarStack({ participantIds }: { participantIds: string[] }) {
  const styles = useStyles();
  const { getPerson } = usePeople();
  const hiddenCount = participantIds.length - MAX_AVATAR_COUNT;

  return (
    <View aria-hidden style={styles.avatars}>
      {participantIds.slice(0, MAX_AVATAR_COUNT).map((participantId) => (
        <View key={participantId} style={styles.avatar}>
          <PersonAvatar person={getPerson(participantId)} size={28} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="badge" color="secondary" style={styles.hiddenCount}>
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}

/** The user's balance on the trip, or its total when that balance is zero. */
function TripAmount({ summary: { myBalancePaise, totalPaise } }: { summary: TripSummary }) {
  const { t } = useTranslation();
  const hasBalance = myBalancePaise !== 0;
  const balanceColor = myBalancePaise > 0 ? 'success' : 'danger';

  return (
    <View>
      <AppText variant="caption" color="secondary">
        {hasBalance ? describeOwnBalance(myBalancePaise) : t('trips.totalSpent')}
      </AppText>
      <AppText
        variant="amount"
        color={hasBalance ? balanceColor : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(hasBalance ? Math.abs(myBalancePaise) : totalPaise)}
      </AppText>
    </View>
  );
}

interface TripCardProps {
  trip: ListedTrip;
  today: string;
  isFirst: boolean;
  onOpen: (tripId: string) => void;
}

export function TripCard({ trip, today, isFirst, onOpen }: TripCardProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const coverSize = Math.min(MAX_COVER_SIZE, (width * COVER_WIDTH_FRACTION) / fontScale);

  return (
    <Touchable onPress={() => onOpen(trip.id)} style={!isFirst && styles.cardSpacing}>
      <Card style={styles.card}>
        <Stack gap="sm" style={styles.details}>
          <View>
            <Inline style={styles.title}>
              <AppText
                variant={trip.name.length > MAX_HEADING_LENGTH ? 'section' : 'heading'}
                style={styles.name}
              >
                {trip.name}
              </AppText>
              <StatusBadge trip={trip} today={today} />
            </Inline>
            <AppText variant="detail" color="secondary">
              {formatDateRange(trip.startDate, trip.endDate)}
            </AppText>
          </View>
          <AvatarStack participantIds={trip.participantIds} />
          {trip.summary && <TripAmount summary={trip.summary} />}
        </Stack>
        <TripCoverImage cover={trip.cover} size={coverSize} />
      </Card>
    </Touchable>
  );
}
