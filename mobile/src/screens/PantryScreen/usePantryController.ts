import { useMemo, useState } from 'react';

import type { Category } from '@/api/generated';
import { useAddToCart } from '@/components/Cart/useAddToCart';
import { addCardPositions, type CardPosition } from '@/components/Pantry/cardPositions';
import { buildEntryLine } from '@/lib/domain/cart';
import { searchItems } from '@/lib/domain/itemSearch';
import {
  groupItemsByCategory,
  listRunningLowItems,
  type PantrySection,
} from '@/lib/domain/pantrySections';
import { listDueCheckItems } from '@/lib/domain/stockCheck';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useReplica } from '@/sync/hooks';
import type { ReplicaItem } from '@/sync/replica';

/** The strip moves the rows when it appears, so it waits until a series of taps has ended. */
const STRIP_DELAY_MS = 1500;

export type PantryEntry =
  | { type: 'header'; key: string; category: Category; itemCount: number }
  | ({ type: 'item'; key: string; item: ReplicaItem } & CardPosition);

export type PantryController = ReturnType<typeof usePantryController>;

function buildEntries({ category, items }: PantrySection<ReplicaItem>): PantryEntry[] {
  return [
    { type: 'header', key: category, category, itemCount: items.length },
    ...addCardPositions(items.map((item) => ({ type: 'item' as const, key: item.id, item }))),
  ];
}

export function usePantryController() {
  const navigation = useStackNavigation();
  const addToCart = useAddToCart();
  const today = useToday();
  const householdName = useReplica((replica) => replica.household.name);
  const itemById = useReplica((replica) => replica.pantryItems);
  const [searchText, setSearchText] = useState('');
  const [chosenCategory, selectCategory] = useState<Category | null>(null);

  const items = useMemo(() => Object.values(itemById), [itemById]);
  const sections = useMemo(() => groupItemsByCategory(items), [items]);
  const lowItems = useMemo(() => listRunningLowItems(items, today), [items, today]);
  const settledLowItems = useDebouncedValue(lowItems, STRIP_DELAY_MS);
  const searchQuery = searchText.trim();
  const selectedSection = sections.find(({ category }) => category === chosenCategory);

  const entries = useMemo(() => {
    if (searchQuery) {
      return groupItemsByCategory(searchItems(items, searchQuery)).flatMap(buildEntries);
    }
    return (selectedSection ? [selectedSection] : sections).flatMap(buildEntries);
  }, [items, searchQuery, sections, selectedSection]);

  function addSearchToCart(): void {
    void addToCart([buildEntryLine({ name: searchQuery, amount: null, item: undefined })]);
    setSearchText('');
  }

  function addSearchToPantry(): void {
    navigation.navigate('AddItem', { name: searchQuery });
    setSearchText('');
  }

  return {
    householdName,
    today,
    entries,
    isEmpty: items.length === 0,
    inStockCount: items.filter((item) => item.quantity > 0).length,
    dueCheckCount: listDueCheckItems(items).length,
    lowItems,
    isStripVisible: !selectedSection && lowItems.length > 0 && settledLowItems.length > 0,
    categories: sections.map(({ category }) => category),
    selectedCategory: selectedSection?.category ?? null,
    selectCategory,
    searchText,
    searchQuery,
    setSearchText,
    addSearchToCart,
    addSearchToPantry,
    openBarcodeScanner: () => navigation.navigate('ScanBarcode'),
    openStockCheck: () => navigation.navigate('StockCheck'),
  };
}
