import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/api/generated';
import { OldStockCard } from '@/components/Pantry/OldStockCard';
import { buildStockChange } from '@/components/Pantry/stockOperations';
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
    // A count, unlike a delta, has one effect when two members send it.
    const changes = entries
      .filter(({ item }) => itemIds.includes(item.id))
      .map(({ item, boughtQuantity }) =>
        buildStockChange(item, { kind: 'correction', countedQuantity: boughtQuantity }),
      );
    if (changes.length > 0) {
      void writeWithUndo({
        operations: changes.map((change) => change.operation),
        undoOperations: changes.map((change) => change.undoOperation),
        message: t('pantry.oldStock.removed'),
      });
    }
  }

  return <OldStockCard entries={entries} onConfirm={removeOldStock} />;
}
