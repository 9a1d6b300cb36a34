import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { Header } from '@/components/Shared/Header';
import { ProfileButton } from '@/components/Shared/Header/ProfileButton';
import { Figure, Hero } from '@/components/Shared/Hero';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Columns, Stack } from '@/components/Shared/Stack';
import { SyncBanner } from '@/components/Sync/SyncBanner';

import { DestinationCard } from './DestinationCard';
import { useMoreController } from './useMoreController';

export function MoreScreen() {
  const { t } = useTranslation();
  const { householdName, memberNames, navigate, exportExpenses, isExporting, refreshHousehold } =
    useMoreController();

  return (
    <Screen header={<Header title={t('common.tabs.More')} leading={<ProfileButton />} />}>
      <ScrollBody onRefresh={refreshHousehold}>
        <SyncBanner />
        <Hero caption={memberNames}>
          <Figure value={householdName} />
        </Hero>
        <Stack>
          <Columns>
            <DestinationCard
              illustration="nutritionGoal"
              title={t('more.nutrition')}
              subtitle={t('more.nutritionHint')}
              onPress={() => navigate('Nutrition')}
            />
            <DestinationCard
              illustration="household"
              title={t('household.title')}
              subtitle={t('more.householdHint')}
              onPress={() => navigate('Household')}
            />
          </Columns>
          <RowCard>
            <MenuRow
              icon="clipboard-outline"
              title={t('more.stockCheck')}
              subtitle={t('more.stockCheckHint')}
              onPress={() => navigate('StockCheck')}
            />
            <MenuRow
              icon="repeat-outline"
              title={t('recurring.title')}
              subtitle={t('more.recurringHint')}
              onPress={() => navigate('RecurringExpenses')}
            />
            <MenuRow
              icon="download-outline"
              title={t('splitwise.title')}
              subtitle={t('more.importHint')}
              onPress={() => navigate('SplitwiseImport')}
            />
            <MenuRow
              icon="document-text-outline"
              title={t('more.export')}
              subtitle={t('more.exportHint')}
              isBusy={isExporting}
              onPress={exportExpenses}
            />
            <MenuRow
              icon="settings-outline"
              title={t('settings.title')}
              subtitle={t('more.settingsHint')}
              onPress={() => navigate('Settings')}
            />
          </RowCard>
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
