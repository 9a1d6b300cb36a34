import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { useItemPricesQuery, useStockEventsQuery } from '@/api/pantry';
import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useCartItemIds } from '@/components/Cart/useCartItemIds';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { buildItemLine } from '@/lib/domain/cart';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useEnqueueOperations } from '@/sync/hooks';

export function useItemDetailController(item: PantryItem) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const enqueueOperations = useEnqueueOperations();
  const showSnackbar = useShowSnackbar();
  const addToCart = useAddToCart();
  const deleteSheet = useSheet();
  const itemId = item.id;

  async function deleteItem(): Promise<void> {
    deleteSheet.close();
    navigation.goBack();
    if (await enqueueOperations({ type: 'delete_item', payload: { id: itemId } })) {
      showSnackbar({ message: t('itemDetail.delete.done', { name: item.name }) });
    }
  }

  return {
    today: useToday(),
    eventsQuery: useStockEventsQuery(item),
    pricesQuery: useItemPricesQuery(itemId),
    isInCart: useCartItemIds().has(itemId),
    deleteSheet,
    deleteItem,
    addItemToCart: () => addToCart([buildItemLine(item)]),
    openCart: () => navigation.navigate('Tabs', { screen: 'Cart' }, { pop: true }),
    openEditor: () => navigation.navigate('EditItem', { itemId }),
    openHistory: () => navigation.navigate('ItemHistory', { itemId }),
  };
}
