import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/api/generated';
import { useUndoableWrite } from '@/components/Pantry/useUndoableWrite';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { findDuplicateLine, type NewCartLine } from '@/lib/domain/cart';
import { formatQuantity } from '@/lib/format/quantity';
import { useSyncEngine } from '@/sync/hooks';

/** Returns a function that adds the lines that are not in the cart yet. It keeps its identity. */
export function useAddToCart(): (newLines: NewCartLine[]) => Promise<void> {
  const { t } = useTranslation();
  const { getState } = useSyncEngine();
  const showSnackbar = useShowSnackbar();
  const writeWithUndo = useUndoableWrite();

  return useCallback(
    async (newLines) => {
      // The engine's state already has the line of a previous tap that has not rendered yet.
      const currentLines: CartLine[] = Object.values(getState().replica?.cartLines ?? {});
      const payloads = newLines
        .filter((line) => !findDuplicateLine(currentLines, line))
        .map((line) => ({ ...line, id: randomUUID() }));
      const [firstLine] = payloads;
      if (!firstLine) {
        showSnackbar({ message: t('cart.alreadyAdded') });
        return;
      }
      const amount = formatQuantity(firstLine.quantity, firstLine.unit);
      await writeWithUndo({
        operations: payloads.map((payload) => ({ type: 'create_cart_line', payload })),
        undoOperations: payloads.map(({ id }) => ({ type: 'delete_cart_line', payload: { id } })),
        message:
          payloads.length === 1
            ? t('cart.addedLine', { name: firstLine.name, amount })
            : t('cart.addedLines', { lineCount: payloads.length }),
      });
    },
    [getState, showSnackbar, t, writeWithUndo],
  );
}
