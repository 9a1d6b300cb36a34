import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** Replaces a screen whose item was deleted while it was open. */
export function DeletedItemScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Screen header={<Header title={t('common.tabs.Pantry')} />}>
      <ScrollBody>
        <EmptyState illustration="noResults" title={t('items.edit.deleted')}>
          <Button label={t('stockCheck.backToPantry')} onPress={() => navigation.popToTop()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
