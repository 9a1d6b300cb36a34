import { useTranslation } from 'react-i18next';

import { DietChips } from '@/components/Nutrition/DietChips';
import { NoRecipesState, RecipeResults } from '@/components/Nutrition/RecipeResults';
import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { Screen } from '@/components/Shared/Screen';
import { SearchField } from '@/components/Shared/SearchField';
import { Stack } from '@/components/Shared/Stack';
import type { StackScreenProps } from '@/navigation/types';

import { useRecipeListController } from './useRecipeListController';

// The server's limit for `q`. The generated schemas omit query parameters.
const MAX_SEARCH_LENGTH = 80;

/** Search by name, over every recipe or over those that the pantry mostly covers. */
export function RecipeListScreen({ route, navigation }: StackScreenProps<'RecipeList'>) {
  const { t } = useTranslation();
  const { fromPantry } = route.params;
  const { search, hasFilters, searchText, setSearchText, diet, setDiet, clearFilters } =
    useRecipeListController(fromPantry);

  const filters = (
    <Stack>
      <SearchField
        label={t('nutrition.search.byName')}
        placeholder={t('nutrition.search.placeholder')}
        autoFocus={!fromPantry}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <DietChips value={diet} onChange={setDiet} />
    </Stack>
  );
  const emptyPantryState = (
    <EmptyState
      illustration="emptyRecipes"
      title={t('nutrition.pantry.emptyTitle')}
      hint={t('nutrition.pantry.emptyHint')}
    >
      <Button
        label={t('nutrition.pantry.browse')}
        onPress={() => navigation.setParams({ fromPantry: false })}
      />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <Header title={t(fromPantry ? 'nutrition.pantry.title' : 'nutrition.search.allRecipes')} />
      }
    >
      <RecipeResults
        search={search}
        header={filters}
        emptyState={
          fromPantry && !hasFilters ? (
            emptyPantryState
          ) : (
            <NoRecipesState onWidenSearch={clearFilters} />
          )
        }
      />
    </Screen>
  );
}
