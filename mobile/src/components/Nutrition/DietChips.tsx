import { useTranslation } from 'react-i18next';

import { Diet } from '@/api/generated';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Icon } from '@/components/Shared/Icon';
import { DIET_COLORS } from '@/lib/theme';

interface DietChipsProps {
  value: Diet | undefined;
  onChange: (diet: Diet | undefined) => void;
}

export function DietChips({ value, onChange }: DietChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('nutrition.search.anyDiet')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {Object.values(Diet).map((diet) => (
        <Chip
          key={diet}
          label={t(`nutrition.diets.${diet}`)}
          leading={<Icon name="ellipse" size={10} hexColor={DIET_COLORS[diet]} />}
          isSelected={diet === value}
          onPress={() => onChange(diet)}
        />
      ))}
    </ChipRow>
  );
}
