import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { ListBody, Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { useRefreshHousehold } from '@/sync/hooks';

import { AddMenu } from './AddMenu';
import { EmptyPantry } from './EmptyPantry';
import { ItemRow } from './ItemRow';
import { PantryOverview } from './PantryOverview';
import { type PantryEntry, usePantryController } from './usePantryController';

export function PantryScreen() {
  const { t } = useTranslation();
  const controller = usePantryController();
  const refreshHousehold = useRefreshHousehold();
  const { householdName, searchQuery, today } = controller;

  function renderEntry({ item: entry }: { item: PantryEntry }) {
    return entry.type === 'header' ? (
      <SectionHeader title={t(`common.categories.${entry.category}`)} detail={entry.itemCount} />
    ) : (
      <ItemRow item={entry.item} today={today} isFirst={entry.isFirst} isLast={entry.isLast} />
    );
  }

  const noResults = (
    <EmptyState
      illustration="noResults"
      title={t('pantry.search.emptyTitle', { name: searchQuery })}
      hint={t('pantry.search.emptyHint')}
    >
      <Button icon="cart-outline" label={t('cart.add')} onPress={controller.addSearchToCart} />
      <Button
        variant="text"
        label={t('pantry.add.title')}
        accessibilityLabel={t('pantry.add.named', { name: searchQuery })}
        onPress={controller.addSearchToPantry}
      />
    </EmptyState>
  );

  return (
    <Screen
      header={<Header title={householdName} leading={<ProfileButton />} actions={<AddMenu />} />}
    >
      {controller.isEmpty ? (
        <ScrollBody onRefresh={refreshHousehold}>
          <SyncBanner />
          <EmptyPantry />
        </ScrollBody>
      ) : (
        <ListBody
          data={controller.entries}
          keyExtractor={(entry) => entry.key}
          getItemType={(entry) => entry.type}
          renderItem={renderEntry}
          ListHeaderComponent={<PantryOverview controller={controller} />}
          ListEmptyComponent={noResults}
          onRefresh={refreshHousehold}
        />
      )}
    </Screen>
  );
}
