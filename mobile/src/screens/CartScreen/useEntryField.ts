import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useUndoableWrite } from '@/components/Pantry/useUndoableWrite';
import { buildEntryLine, findDuplicateLine, linkCartEntry } from '@/lib/domain/cart';
import { searchItems } from '@/lib/domain/itemSearch';
import { formatQuantity } from '@/lib/format/quantity';
import { createQuantitySchema } from '@/lib/forms/schemas';
import { playHaptic } from '@/lib/haptics';
import { useReplica } from '@/sync/hooks';

import { buildLineUpdate } from './operations';

const MAX_OPTION_COUNT = 6;
const quantitySchema = createQuantitySchema();

export function useEntryField() {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const writeWithUndo = useUndoableWrite();
  const items = Object.values(useReplica((replica) => replica.pantryItems));
  const lines = Object.values(useReplica((replica) => replica.cartLines));
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const entry = linkCartEntry(text.trim(), items);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function validateEntry(): string | undefined {
    if (entry.name === '') {
      return t('cart.entry.nameRequired');
    }
    return quantitySchema.safeParse(String(entry.amount?.quantity ?? 1)).error?.issues[0]?.message;
  }

  /** A typed amount replaces that of a line that is already in the cart. */
  function saveEntry(item: PantryItem | undefined): Promise<void> {
    const newLine = buildEntryLine({ ...entry, item });
    const line = findDuplicateLine(lines, newLine);
    if (!line || !entry.amount) {
      return addToCart([newLine]);
    }
    const amount = formatQuantity(newLine.quantity, newLine.unit);
    return writeWithUndo({
      operations: [buildLineUpdate(line, entry.amount)],
      undoOperations: [buildLineUpdate(line, { quantity: line.quantity, unit: line.unit })],
      message: t('cart.entry.updated', { name: line.name, amount }),
    });
  }

  function submitEntry(item = entry.item): void {
    const message = validateEntry();
    if (message) {
      playHaptic('error');
      setErrorMessage(message);
    } else {
      changeText('');
      void saveEntry(item);
    }
  }

  return {
    text,
    errorMessage,
    matchingItems: entry.name ? searchItems(items, entry.name).slice(0, MAX_OPTION_COUNT) : [],
    changeText,
    submitEntry,
  };
}
