import { t } from 'i18next';
import sortBy from 'lodash/sortBy';

import type { PantryCoverage, RecipeIngredient } from '@/api/generated';
import type { Nutrient } from '@/lib/domain/nutrition';

import { groupDigits } from './decimal';
import { formatQuantity } from './quantity';

const SMALLEST_FRACTION = 1 / 8;
const FRACTIONS = [
  { value: 0, glyph: '' },
  { value: SMALLEST_FRACTION, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 1, glyph: '' },
];

export function formatInteger(value: number): string {
  return groupDigits(String(value));
}

export function getNutrientUnit(nutrient: Nutrient): string {
  return nutrient === 'calories' ? t('nutrition.kcal') : t('nutrition.gram');
}

/** Formats as "1,900 kcal" or "22 g". */
export function formatNutrient(amount: number, nutrient: Nutrient): string {
  return `${formatInteger(amount)} ${getNutrientUnit(nutrient)}`;
}

/** Rounds to a fraction that a cook can measure: 1.5 is "1½". */
export function formatFraction(amount: number): string {
  const remainder = Math.max(amount, SMALLEST_FRACTION) % 1;
  const [nearest] = sortBy(FRACTIONS, ({ value }) => Math.abs(value - remainder));
  return nearest?.glyph
    ? `${Math.floor(amount) || ''}${nearest.glyph}`
    : String(Math.round(amount));
}

/** Formats as "1½ cups · 180 g · sifted". The kitchen measure and the note are optional. */
export function formatIngredientAmount({
  amount,
  measure,
  grams,
  note,
}: Pick<RecipeIngredient, 'amount' | 'measure' | 'grams' | 'note'>): string {
  const kitchenAmount =
    measure &&
    `${formatFraction(amount)} ${t(`nutrition.measures.${measure}`, { count: Math.ceil(amount) })}`;
  const weight = formatQuantity(grams < 10 ? Number(grams.toPrecision(2)) : Math.round(grams), 'g');
  return [kitchenAmount, weight, note].filter(Boolean).join(' · ');
}

export function formatCoverage(coverage: PantryCoverage): string {
  return coverage.inStockCount === coverage.totalCount
    ? t('nutrition.coverage.full')
    : t('nutrition.coverage.partial', coverage);
}
