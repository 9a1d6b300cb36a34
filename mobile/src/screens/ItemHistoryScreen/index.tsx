import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { useStockEventsQuery } from '@/api/pantry';
import { DeletedItemScreen } from '@/components/Pantry/DeletedItemScreen';
import { StockEventRow } from '@/components/Pantry/StockEventRow';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { PagedList } from '@/components/Shared/PagedList';
import { Screen } from '@/components/Shared/Screen';
import { usePeople } from '@/lib/hooks/usePeople';
import type { StackScreenProps } from '@/navigation/types';
import { useReplica } from '@/sync/hooks';

function ItemHistory({ item }: { item: PantryItem }) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const query = useStockEventsQuery(item);

  return (
    <Screen header={<Header title={t('itemDetail.history.screenTitle', { name: item.name })} />}>
      <PagedList
        query={query}
        rows={query.data ?? []}
        renderRow={(event) => (
          <StockEventRow event={event} person={getPerson(event.participantId)} unit={item.unit} />
        )}
        emptyState={<EmptyState illustration="emptyPantry" title={t('itemDetail.history.empty')} />}
        errorTitle={t('itemDetail.history.loadFailed')}
      />
    </Screen>
  );
}

export function ItemHistoryScreen({ route }: StackScreenProps<'ItemHistory'>) {
  const item = useReplica((replica) => replica.pantryItems[route.params.itemId]);
  return item ? <ItemHistory item={item} /> : <DeletedItemScreen />;
}
