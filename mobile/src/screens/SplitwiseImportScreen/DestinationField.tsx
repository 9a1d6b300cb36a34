import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { RowCard } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/IconTile';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import { Row } from '@/components/Shared/Row';
import { describeTrip } from '@/components/Trips/describeTrip';
import { TripCoverImage } from '@/components/Trips/TripCoverImage';
import { useSheet } from '@/lib/hooks/useSheet';
import { useReplica } from '@/sync/hooks';

interface DestinationFieldProps {
  /** Undefined for the household. */
  tripId: string | undefined;
  onChange: (tripId: string | undefined) => void;
}

export function DestinationField({ tripId, onChange }: DestinationFieldProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const household = useReplica((replica) => replica.household);
  const trips = Object.values(useReplica((replica) => replica.trips));

  const options = [
    {
      value: household.id,
      label: household.name,
      description: t('splitwise.destination.household'),
      leading: <IconTile icon="home-outline" />,
    },
    ...orderBy(trips, 'startDate', 'desc').map((trip) => ({
      value: trip.id,
      label: trip.name,
      description: describeTrip(trip),
      leading: <TripCoverImage cover={trip.cover} size={40} />,
    })),
  ];
  const value = tripId ?? household.id;
  const selectedOption = options.find((option) => option.value === value);
  const canChange = options.some((option) => option.value !== value);

  return (
    <>
      <RowCard>
        <Row
          title={
            selectedOption
              ? t('splitwise.destination.selected', { name: selectedOption.label })
              : t('trips.detail.deletedTitle')
          }
          subtitle={selectedOption?.description}
          leading={selectedOption?.leading}
          trailing={
            canChange && (
              <AppText variant="control" color="accentText">
                {t('splitwise.destination.change')}
              </AppText>
            )
          }
          onPress={canChange ? sheet.open : undefined}
        />
      </RowCard>
      <OptionSheet
        title={t('splitwise.destination.title')}
        options={options}
        value={value}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onChange={(newValue) => onChange(newValue === household.id ? undefined : newValue)}
      />
    </>
  );
}
