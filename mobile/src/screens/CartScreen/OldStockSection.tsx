import { randomUUID } from 'expo-crypto';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/api/generated';
import { OldStockCard } from '@/components/Pantry/OldStockCard';
import { useUndoableWrite } from '@/components/Pantry/useUndoableWrite';
import { findUnloggedStock } from '@/lib/domain/cart';
import { useReplica } from '@/sync/hooks';

/** Keeps the stock of a household that only ticks the cart from growing with every purchase. */
export function OldStockSection({ boughtLines }: { boughtLines: CartLine[] }) {
  const { t } = useTranslation();
  const writeWithUndo = useUndoableWrite();
  const itemById = useReplica((replica) => replica.pantryItems);
  const entries = uniqBy(
    boughtLines.flatMap((line) => findUnloggedStock(line, itemById) ?? []),
    'item.id',
  );

  function removeOldStock(itemIds: string[]): void {
    const finishedEntries = entries
      .filter(({ item }) => itemIds.includes(item.id))
      .map((entry) => ({ ...entry, eventId: randomUUID() }));
    if (finishedEntries.length > 0) {
      void writeWithUndo({
        operations: finishedEntries.map(({ line, eventId }) => ({
          type: 'finish_old_stock',
          payload: { id: line.id, eventId },
        })),
        undoOperations: finishedEntries.map(({ item, quantity, eventId }) => ({
          type: 'void_stock_event',
          payload: { id: eventId },
          reversal: { itemId: item.id, delta: quantity },
        })),
        message: t('pantry.oldStock.removed'),
      });
    }
  }

  return <OldStockCard entries={entries} onConfirm={removeOldStock} />;
}
