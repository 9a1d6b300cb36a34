import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/api/generated';
import { usePreferences } from '@/context/PreferencesContext';
import { buildSearchUrl, type Store } from '@/lib/domain/stores';

import { formatShoppingList } from './formatShoppingList';

/** Steps through `lines` on one store, because a store's search takes one item. */
export function useOrderSteps(lines: CartLine[]) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const store = preferences.orderStore;
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [copiedText, setCopiedText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const listText = formatShoppingList(lines);

  const isOpened = (line: CartLine) => openedIds.includes(line.id);
  const lastOpenedIndex = lines.findIndex((line) => line.id === openedIds.at(-1));
  // Lines that were skipped come after the end of the list.
  const nextLine = [...lines.slice(lastOpenedIndex + 1), ...lines].find((line) => !isOpened(line));

  function resetSteps(): void {
    setOpenedIds([]);
    setErrorMessage(undefined);
  }

  function selectStore(orderStore: Store): void {
    if (orderStore !== store) {
      updatePreferences({ orderStore });
      resetSteps();
    }
  }

  async function openLine(line: CartLine): Promise<void> {
    try {
      await openURL(buildSearchUrl(store, line.name));
      setOpenedIds((ids) => [...ids, line.id]);
      setErrorMessage(undefined);
    } catch {
      setErrorMessage(t('cart.order.openFailed', { store }));
    }
  }

  async function copyList(): Promise<void> {
    if (await setStringAsync(listText)) {
      setCopiedText(listText);
    }
  }

  /** Keeps the progress of an unfinished order, so that reopening the sheet continues it. */
  function handleClosed(): void {
    setCopiedText('');
    if (!nextLine) {
      resetSteps();
    }
  }

  return {
    store,
    nextLine,
    openedCount: lines.filter(isOpened).length,
    errorMessage,
    isCopied: copiedText === listText,
    isOpened,
    selectStore,
    openLine,
    copyList,
    handleClosed,
  };
}
