import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';

import { type BarcodeLookup, listPhotoCredits, lookUpBarcode, searchProducts } from './generated';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

/** Searches once typing pauses, and keeps the previous results meanwhile. Blank `text` has none. */
export function useProductSearch(text: string, limit: number) {
  const searchText = useDebouncedValue(text.trim());
  const isEnabled = searchText !== '';

  return useQuery({
    queryKey: ['productSearch', searchText, limit],
    queryFn: async ({ signal }) =>
      (await searchProducts({ query: { q: searchText, limit }, signal })).data,
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}

/** It is persisted because a cached photo is shown offline too. */
export function usePhotoCredit(imageUrl: string) {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['photoCredit', imageUrl],
    queryFn: async () => (await listPhotoCredits({ query: { imageUrl } })).data[0] ?? null,
  });
}

/** Finds the catalog product and the household's item that have `barcode`. */
export async function fetchBarcodeLookup(barcode: string): Promise<BarcodeLookup> {
  return (await lookUpBarcode({ query: { barcode } })).data;
}
