import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Shared/Badge';
import { Row } from '@/components/Shared/Row';
import { describeTrip } from '@/components/Trips/describeTrip';
import { TripCoverImage } from '@/components/Trips/TripCoverImage';
import type { ListedTrip } from '@/lib/domain/trips';

import { useStyles } from './styles';

interface ClosedTripRowProps {
  trip: ListedTrip;
  onOpen: (tripId: string) => void;
}

export function ClosedTripRow({ trip, onOpen }: ClosedTripRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasExpenses = Boolean(trip.summary?.expenseCount);

  return (
    <Row
      title={trip.name}
      subtitle={describeTrip(trip)}
      leading={
        <View style={styles.coverTile}>
          <TripCoverImage cover={trip.cover} size={44} />
        </View>
      }
      trailing={hasExpenses && <Badge icon="checkmark" label={t('trips.status.settled')} />}
      hasChevron={!hasExpenses}
      onPress={() => onOpen(trip.id)}
    />
  );
}
