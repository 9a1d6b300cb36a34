import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';
import { buildSuggestedLine, estimateCart } from '@/lib/domain/cart';
import { getDaysLeft } from '@/lib/domain/forecast';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';
import { useEnqueueOperations, useReplica } from '@/sync/hooks';

import { buildLineSection, buildSuggestionSection, type SuggestedItem } from './entries';
import { formatShoppingList } from './formatShoppingList';
import { buildLineDeletion } from './operations';
import { useLineActions } from './useLineActions';

/** More suggestions would push the list to buy off the screen. */
const COLLAPSED_ROW_COUNT = 4;

export type CartController = ReturnType<typeof useCartController>;

/** Most urgent first. */
function useSuggestedItems(): SuggestedItem[] {
  const suggestionById = useReplica((replica) => replica.suggestions);
  const itemById = useReplica((replica) => replica.pantryItems);
  const suggestedItems = Object.values(suggestionById).flatMap((suggestion) => {
    const item = itemById[suggestion.itemId];
    return item ? [{ suggestion, item }] : [];
  });

  return sortBy(suggestedItems, [
    ({ suggestion }) => suggestion.reason === 'purchase_due',
    ({ item }) => getDaysLeft(item) ?? 0,
    ({ item }) => item.nextPurchaseDate,
    ({ item }) => item.name,
  ]);
}

export function useCartController() {
  const { shareText } = useServices();
  const showError = useShowError();
  const enqueueOperations = useEnqueueOperations();
  const addToCart = useAddToCart();
  const { lineActions, lineSheet } = useLineActions();
  const people = usePeople();
  const orderSheet = useSheet();
  const suggestedItems = useSuggestedItems();
  const lineById = useReplica((replica) => replica.cartLines);
  const itemById = useReplica((replica) => replica.pantryItems);
  const [maxSuggestionRowCount, setMaxSuggestionRowCount] = useState(COLLAPSED_ROW_COUNT);

  const [openLines, boughtLines] = partition(
    sortBy(Object.values(lineById), [(line) => Date.parse(line.createdAt), 'name']),
    (line) => line.status === 'open',
  );

  return {
    entries: [
      ...buildSuggestionSection(suggestedItems, maxSuggestionRowCount),
      ...buildLineSection('open', openLines),
      ...buildLineSection('bought', boughtLines),
    ],
    openLines,
    boughtCount: boughtLines.length,
    estimate: estimateCart(openLines, itemById),
    people,
    lineActions,
    lineSheet,
    orderSheet,
    expandSuggestions: () => setMaxSuggestionRowCount(Infinity),
    addAllSuggestions: () =>
      addToCart(suggestedItems.map(({ item, suggestion }) => buildSuggestedLine(item, suggestion))),
    clearBoughtLines: () => enqueueOperations(...boughtLines.map(buildLineDeletion)),
    shareList: () => shareText(formatShoppingList(openLines)).catch(showError),
  };
}
