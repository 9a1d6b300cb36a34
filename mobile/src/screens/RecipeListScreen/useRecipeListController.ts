import { useState } from 'react';

import type { Diet } from '@/api/generated';
import { useRecipeSearch } from '@/api/nutrition';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';

export function useRecipeListController(fromPantry: boolean) {
  const [searchText, setSearchText] = useState('');
  const [diet, setDiet] = useState<Diet>();
  const name = useDebouncedValue(searchText.trim());

  return {
    search: useRecipeSearch({ fromPantry, diet, q: name || undefined }),
    hasFilters: name !== '' || diet !== undefined,
    searchText,
    setSearchText,
    diet,
    setDiet,
    clearFilters: () => {
      setSearchText('');
      setDiet(undefined);
    },
  };
}
