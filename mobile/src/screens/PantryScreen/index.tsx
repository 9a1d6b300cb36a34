import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { Figure, Hero } from '@/components/Shared/Hero';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { formatQuantity } from '@/lib/format/quantity';
import { useRefreshHousehold, useReplica } from '@/sync/hooks';

export function PantryScreen() {
  const { t } = useTranslation();
  const householdName = useReplica((replica) => replica.household.name);
  const items = Object.values(useReplica((replica) => replica.pantryItems));

  return (
    <Screen header={<Header title={householdName} leading={<ProfileButton />} />}>
      <ScrollBody onRefresh={useRefreshHousehold()}>
        <SyncBanner />
        {items.length === 0 ? (
          <EmptyState illustration="emptyPantry" title={t('pantry.emptyTitle')} />
        ) : (
          <>
            <Hero>
              <Figure value={String(items.length)} suffix={` ${t('pantry.itemsAtHome')}`} />
            </Hero>
            <RowCard>
              {items.map((item) => (
                <Row
                  key={item.id}
                  title={item.name}
                  subtitle={formatQuantity(item.quantity, item.unit)}
                  leading={<ProductImage imageUrl={item.imageUrl} category={item.category} />}
                />
              ))}
            </RowCard>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
