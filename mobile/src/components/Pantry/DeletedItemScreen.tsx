import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';

/** Replaces a screen whose item was deleted while it was open. */
export function DeletedItemScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('common.tabs.Pantry')} />}>
      <ScrollBody>
        <EmptyState illustration="noResults" title={t('items.edit.deleted')} />
      </ScrollBody>
    </Screen>
  );
}
