import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';
import { estimateCart } from '@/lib/domain/cart';
import { buildSuggestedLine, listSuggestedItems } from '@/lib/domain/suggestions';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToday } from '@/lib/hooks/useToday';
import { useEnqueueOperations, useReplica } from '@/sync/hooks';

import { buildCartEntries } from './entries';
import { formatShoppingList } from './formatShoppingList';
import { buildLineDeletion } from './operations';
import { useLineActions } from './useLineActions';

export type CartController = ReturnType<typeof useCartController>;

export function useCartController() {
  const { shareText } = useServices();
  const showError = useShowError();
  const enqueueOperations = useEnqueueOperations();
  const addToCart = useAddToCart();
  const { lineActions, lineSheet } = useLineActions();
  const people = usePeople();
  const orderSheet = useSheet();
  const today = useToday();
  const suggestionById = useReplica((replica) => replica.suggestions);
  const lineById = useReplica((replica) => replica.cartLines);
  const itemById = useReplica((replica) => replica.pantryItems);

  const suggestedItems = listSuggestedItems(Object.values(suggestionById), itemById, today);
  const [openLines, boughtLines] = partition(
    sortBy(Object.values(lineById), [(line) => Date.parse(line.createdAt), 'name']),
    (line) => line.status === 'open',
  );

  return {
    entries: buildCartEntries(openLines, suggestedItems, boughtLines),
    openLines,
    boughtLines,
    suggestionCount: suggestedItems.length,
    estimate: estimateCart(openLines, itemById),
    people,
    lineActions,
    lineSheet,
    orderSheet,
    addAllSuggestions: () => addToCart(suggestedItems.map(buildSuggestedLine)),
    clearBoughtLines: () => enqueueOperations(...boughtLines.map(buildLineDeletion)),
    shareList: () => shareText(formatShoppingList(openLines)).catch(showError),
  };
}
