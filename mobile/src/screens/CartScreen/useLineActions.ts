import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CartLine, PantryItem } from '@/api/generated';
import { useUndoableWrite } from '@/components/Pantry/useUndoableWrite';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { convertToItemUnit } from '@/lib/domain/cart';
import { findItemByName } from '@/lib/domain/itemSearch';
import { formatQuantity } from '@/lib/format/quantity';
import { useSheet } from '@/lib/hooks/useSheet';
import { useEnqueueOperations, useSyncEngine } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

import { buildLineCopy, buildLineDeletion, buildLineStocking, buildLineUpdate } from './operations';

export interface LineEdit {
  line: CartLine;
  item: PantryItem | undefined;
  /** The tick or stocking to queue once the line's unit converts to that of `item`. */
  blockedOperation?: OperationDraft;
}

export type LineActions = Record<
  'editLine' | 'buyLine' | 'reopenLine' | 'stockLine' | 'removeLine',
  (line: CartLine) => void
>;

/** `lineActions` keeps its identity, so that memoised rows can take it as a prop. */
export function useLineActions() {
  const { t } = useTranslation();
  const { getState } = useSyncEngine();
  const enqueueOperations = useEnqueueOperations();
  const showSnackbar = useShowSnackbar();
  const writeWithUndo = useUndoableWrite();
  const lineSheet = useSheet<LineEdit>();
  const openLineSheet = lineSheet.open;

  const lineActions = useMemo((): LineActions => {
    function getLinkedItem({ itemId }: CartLine): PantryItem | undefined {
      return itemId ? getState().replica?.pantryItems[itemId] : undefined;
    }

    function describeStocking({ name, quantity, unit }: CartLine): string {
      return t('cart.bought.stockedNamed', { name, amount: formatQuantity(quantity, unit) });
    }

    async function stockLine(line: CartLine): Promise<void> {
      // An item of this name may have been created since the line was added.
      const item = findItemByName(Object.values(getState().replica?.pantryItems ?? {}), line.name);
      const operation = buildLineStocking(line, item);
      if (item && convertToItemUnit(line, item) === null) {
        openLineSheet({ line, item, blockedOperation: operation });
      } else if (await enqueueOperations(operation)) {
        showSnackbar({ message: describeStocking(line) });
      }
    }

    async function buyLine(line: CartLine): Promise<void> {
      const item = getLinkedItem(line);
      const operation = buildLineUpdate(line, { status: 'bought' });
      if (item && convertToItemUnit(line, item) === null) {
        openLineSheet({ line, item, blockedOperation: operation });
      } else if (item) {
        await writeWithUndo({
          operations: [operation],
          undoOperations: [buildLineUpdate(line, { status: 'open' })],
          message: describeStocking(line),
          product: line,
        });
      } else if (await enqueueOperations(operation)) {
        showSnackbar({
          message: t('cart.bought.notStocked', { name: line.name }),
          action: { label: t('pantry.add.title'), onPress: () => stockLine(line) },
        });
      }
    }

    return {
      buyLine,
      stockLine,
      editLine: (line) => openLineSheet({ line, item: getLinkedItem(line) }),
      reopenLine: (line) => enqueueOperations(buildLineUpdate(line, { status: 'open' })),
      removeLine: (line) =>
        writeWithUndo({
          operations: [buildLineDeletion(line)],
          undoOperations: [buildLineCopy(line)],
          message: t('cart.line.removed', { name: line.name }),
          product: line,
        }),
    };
  }, [enqueueOperations, getState, openLineSheet, showSnackbar, t, writeWithUndo]);

  return { lineActions, lineSheet };
}
