import { useProductSearch } from '@/api/catalog';
import { searchItems } from '@/lib/domain/itemSearch';
import { mergeProductOptions } from '@/lib/domain/productOptions';
import { useReplica } from '@/sync/hooks';

/** The household's items that match `text`, which need no connection, then catalog products. */
export function useProductOptions(text: string, limit: number) {
  const items = Object.values(useReplica((replica) => replica.pantryItems));
  const searchQuery = useProductSearch(text, limit);
  const options =
    text.trim() === ''
      ? []
      : mergeProductOptions(searchItems(items, text), searchQuery.data ?? [], items);

  return { options: options.slice(0, limit), searchQuery };
}
