import { useState } from 'react';

import type { PantryItem } from '@/api/generated';
import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useCartItemIds } from '@/components/Cart/useCartItemIds';
import { buildStockChange } from '@/components/Pantry/stockOperations';
import { buildItemLine } from '@/lib/domain/cart';
import { listDueCheckItems, listStalestItems } from '@/lib/domain/stockCheck';
import { playHaptic } from '@/lib/haptics';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useEnqueueOperations, useReplica } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

interface Answer {
  itemId: string;
  /** Null for a skipped item. */
  undoOperation: OperationDraft | null;
}

export type StockCheckController = ReturnType<typeof useStockCheckController>;

export function useStockCheckController() {
  const navigation = useStackNavigation();
  const enqueueOperations = useEnqueueOperations();
  const addToCart = useAddToCart();
  const cartItemIds = useCartItemIds();
  const itemById = useReplica((replica) => replica.pantryItems);
  const allItems = Object.values(itemById);
  // The ids are fixed on opening, because an answer makes its item no longer due.
  const [itemIds, setItemIds] = useState(() => listDueCheckItems(allItems).map(({ id }) => id));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [openedAtMs] = useState(Date.now);

  const items = itemIds.flatMap((itemId) => itemById[itemId] ?? []);
  const stalestItems = listStalestItems(allItems, openedAtMs);
  const finishedItems = items.filter((item) => item.quantity === 0 && !cartItemIds.has(item.id));

  async function countItem(item: PantryItem, countedQuantity: number): Promise<void> {
    playHaptic('selection');
    const { operation, undoOperation } = buildStockChange(item, { kind: 'use', countedQuantity });
    setAnswers([...answers, { itemId: item.id, undoOperation }]);
    if (!(await enqueueOperations(operation))) {
      setAnswers(answers);
    }
  }

  function undoLastAnswer(): void {
    const undoOperation = answers.at(-1)?.undoOperation;
    if (undoOperation) {
      void enqueueOperations(undoOperation);
    }
    setAnswers(answers.slice(0, -1));
  }

  function addFinishedToCart(): void {
    void addToCart(finishedItems.map(buildItemLine));
    navigation.goBack();
  }

  return {
    items,
    currentItem: items.find((item) => !answers.some(({ itemId }) => itemId === item.id)),
    countedItemIds: answers.filter((answer) => answer.undoOperation).map(({ itemId }) => itemId),
    finishedCount: finishedItems.length,
    stalestCount: stalestItems.length,
    canUndo: answers.length > 0,
    countItem,
    skipItem: (itemId: string) => setAnswers([...answers, { itemId, undoOperation: null }]),
    undoLastAnswer,
    startExtraCheck: () => setItemIds(stalestItems.map(({ id }) => id)),
    addFinishedToCart,
    closeScreen: navigation.goBack,
  };
}
