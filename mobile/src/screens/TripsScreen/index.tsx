import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SyncBanner } from '@/components/Sync/SyncBanner';

import { TripList } from './TripList';
import { useTripsController } from './useTripsController';

export function TripsScreen() {
  const { t } = useTranslation();
  const controller = useTripsController();
  const addButton = (
    <IconButton
      variant="accent"
      icon="add"
      label={t('trips.add')}
      onPress={controller.openTripForm}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('common.tabs.Trips')} leading={<ProfileButton />} actions={addButton} />
      }
    >
      {controller.hasTrips ? (
        <TripList controller={controller} />
      ) : (
        <ScrollBody onRefresh={controller.refreshHousehold}>
          <SyncBanner />
          <EmptyState
            illustration="emptyTrips"
            title={t('trips.emptyTitle')}
            hint={t('trips.emptyHint')}
          >
            <Button icon="add" label={t('trips.form.newTitle')} onPress={controller.openTripForm} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
