import { useTranslation } from 'react-i18next';

import { PhotoCredit } from '@/components/Catalog/PhotoCredit';
import { DeletedItemScreen } from '@/components/Pantry/DeletedItemScreen';
import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import type { StackScreenProps } from '@/navigation/types';
import { useRefreshHousehold, useReplica } from '@/sync/hooks';
import type { ReplicaItem } from '@/sync/replica';

import { DetailsSection } from './DetailsSection';
import { ForecastCard } from './ForecastCard';
import { HistorySection } from './HistorySection';
import { ItemSummary } from './ItemSummary';
import { PriceSection } from './PriceSection';
import { StockStepper } from './StockStepper';
import { useStyles } from './styles';
import { useItemDetailController } from './useItemDetailController';

function ItemDetail({ item }: { item: ReplicaItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, eventsQuery, pricesQuery, isInCart, deleteSheet, ...actions } =
    useItemDetailController(item);

  const editButton = (
    <IconButton icon="create-outline" label={t('itemDetail.edit')} onPress={actions.openEditor} />
  );
  const cartButton = isInCart ? (
    <Button variant="neutral" icon="checkmark" label={t('cart.view')} onPress={actions.openCart} />
  ) : (
    <Button icon="cart-outline" label={t('cart.add')} onPress={actions.addItemToCart} />
  );

  return (
    <Screen header={<Header title={item.name} actions={editButton} />} footer={cartButton}>
      <ScrollBody onRefresh={useRefreshHousehold()}>
        <ItemSummary item={item} />
        <PhotoCredit imageUrl={item.imageUrl} />
        {/* The key discards a chosen amount when the unit changes. */}
        <StockStepper key={item.unit} item={item} />
        <ForecastCard item={item} today={today} eventsQuery={eventsQuery} />
        <DetailsSection item={item} today={today} onEdit={actions.openEditor} />
        <PriceSection query={pricesQuery} />
        <HistorySection item={item} query={eventsQuery} onSeeAll={actions.openHistory} />
        <Button
          variant="destructive"
          size="pill"
          icon="trash-outline"
          label={t('itemDetail.delete.button')}
          onPress={deleteSheet.open}
          style={styles.deleteButton}
        />
      </ScrollBody>
      <ConfirmSheet
        icon="trash-outline"
        title={t('itemDetail.delete.title', { name: item.name })}
        message={t('itemDetail.delete.message')}
        confirmLabel={t('itemDetail.delete.confirm')}
        isOpen={deleteSheet.isOpen}
        onConfirm={actions.deleteItem}
        onClose={deleteSheet.close}
      />
    </Screen>
  );
}

export function ItemDetailScreen({ route }: StackScreenProps<'ItemDetail'>) {
  const item = useReplica((replica) => replica.pantryItems[route.params.itemId]);
  return item ? <ItemDetail item={item} /> : <DeletedItemScreen />;
}
