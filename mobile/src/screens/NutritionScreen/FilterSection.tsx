import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Aim } from '@/api/generated';
import { DietChips } from '@/components/Nutrition/DietChips';
import { AppText } from '@/components/Shared/AppText';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { RangeSlider } from '@/components/Shared/RangeSlider';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Segmented } from '@/components/Shared/Segmented';
import { Columns, Inline, Stack } from '@/components/Shared/Stack';
import { NUTRIENTS } from '@/lib/domain/nutrition';
import { NUTRIENT_SCALES, type RecipeFilters } from '@/lib/domain/recipeFilters';
import { formatNutrient } from '@/lib/format/nutrition';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { styles } from './styles';

interface FilterProps {
  filters: RecipeFilters;
  onChange: (changes: Partial<RecipeFilters>) => void;
}

function AimFilter({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <>
      <Columns role="radiogroup" aria-label={t('nutrition.goal.aim')} gap="sm">
        {Object.values(Aim).map((aim) => (
          <Chip
            key={aim}
            label={t(`nutrition.aims.${aim}`)}
            isSelected={aim === filters.aim}
            onPress={() => onChange({ aim })}
          />
        ))}
      </Columns>
      <AppText variant="detail" color="secondary">
        {t(`nutrition.search.aimRules.${filters.aim}`)}
      </AppText>
    </>
  );
}

function NutrientFilter({ filters: { nutrient, range }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { limit, step } = NUTRIENT_SCALES[nutrient];
  const [minimum, maximum] = range;
  const formatValue = (value: number) => formatNutrient(value, nutrient);

  return (
    <>
      <ChipRow>
        {NUTRIENTS.map((option) => (
          <Chip
            key={option}
            label={t(`nutrition.nutrients.${option}`)}
            isSelected={option === nutrient}
            onPress={() =>
              onChange({ nutrient: option, range: NUTRIENT_SCALES[option].initialRange })
            }
          />
        ))}
      </ChipRow>
      <View>
        <Inline>
          <AppText color="secondary" style={styles.flexibleText}>
            {t('nutrition.search.rangeTitle', { name: t(`nutrition.nutrients.${nutrient}`) })}
          </AppText>
          <AppText variant="amount">
            {maximum < limit
              ? `${minimum}–${formatValue(maximum)}`
              : t('nutrition.search.openRange', { amount: formatValue(minimum) })}
          </AppText>
        </Inline>
        <RangeSlider
          labels={[t('nutrition.search.minimum'), t('nutrition.search.maximum')]}
          range={range}
          limit={limit}
          step={step}
          formatValue={formatValue}
          onChange={(newRange) => onChange({ range: newRange })}
        />
      </View>
    </>
  );
}

export function FilterSection({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const ModeFilter = filters.mode === 'aim' ? AimFilter : NutrientFilter;

  return (
    <>
      <SectionHeader
        title={t('nutrition.search.title')}
        link={{
          icon: 'search-outline',
          label: t('nutrition.search.byName'),
          onPress: () => navigation.navigate('RecipeList', { fromPantry: false }),
        }}
      />
      <Stack>
        <Segmented
          label={t('nutrition.search.title')}
          options={[
            { value: 'aim', label: t('nutrition.search.byAim') },
            { value: 'nutrient', label: t('nutrition.search.byNutrient') },
          ]}
          value={filters.mode}
          onChange={(mode) => onChange({ mode })}
        />
        <ModeFilter filters={filters} onChange={onChange} />
        <DietChips value={filters.diet} onChange={(diet) => onChange({ diet })} />
      </Stack>
    </>
  );
}
