import { useTranslation } from 'react-i18next';

import type { RecipeIngredient } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';

import { useStyles } from './styles';

export function SourceNote({ ingredients }: { ingredients: RecipeIngredient[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const substitutions = ingredients.flatMap(({ name, nutrientSubstitute }) =>
    nutrientSubstitute
      ? [t('nutrition.recipe.substitute', { name, substitute: nutrientSubstitute.toLowerCase() })]
      : [],
  );

  return (
    <AppText variant="caption" color="secondary" style={styles.sourceNote}>
      {[t('nutrition.recipe.sources'), ...substitutions].join(' ')}
    </AppText>
  );
}
