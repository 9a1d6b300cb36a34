import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { formatQuantity } from '@/lib/format/quantity';

import { buildStockChange } from './stockOperations';
import { useUndoableWrite } from './useUndoableWrite';

/**
 * Returns a function that records a purchase (positive `requestedDelta`) or a use of at most what
 * is in stock (negative), and offers Undo. It keeps its identity.
 */
export function useChangeStock(): (item: PantryItem, requestedDelta: number) => Promise<void> {
  const { t } = useTranslation();
  const writeWithUndo = useUndoableWrite();

  return useCallback(
    (item, requestedDelta) => {
      const delta = Math.max(requestedDelta, -item.quantity);
      const kind = delta > 0 ? 'purchase' : 'use';
      const { operation, undoOperation, quantityAfter } = buildStockChange(item, { kind, delta });
      return writeWithUndo({
        operations: [operation],
        undoOperations: [undoOperation],
        product: item,
        message: t(`pantry.stockChanged.${kind}`, {
          name: item.name,
          amount: formatQuantity(Math.abs(delta), item.unit),
          remainder: formatQuantity(quantityAfter, item.unit),
        }),
      });
    },
    [t, writeWithUndo],
  );
}
